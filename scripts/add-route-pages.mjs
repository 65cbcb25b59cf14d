// Gives each route its own copy of the page, so that a reload works on a static server with no rewrite rules.
import { cpSync, globSync } from 'node:fs'
import { basename } from 'node:path'

const routes = globSync('src/app/*/**/[a-z]*.tsx').map(file => basename(file, '.tsx'))
for (const page of ['404.html', ...routes.map(route => `${route}/index.html`)]) cpSync('dist/index.html', `dist/${page}`)
