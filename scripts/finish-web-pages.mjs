// Has the page fetch its fonts beside its script, and gives each route its own copy, so that a reload works on a static server with no rewrite rules.
import { cpSync, globSync, readFileSync, writeFileSync } from 'node:fs'
import { basename } from 'node:path'

const preloads = globSync('assets/**/*.ttf', { cwd: 'dist' }).map(font => `<link rel="preload" href="/${font.replaceAll('\\', '/')}" as="font" crossorigin>`)
writeFileSync('dist/index.html', readFileSync('dist/index.html', 'utf8').replace('</head>', `${preloads.join('')}</head>`))

const routes = globSync('src/app/*/**/[a-z]*.tsx').map(file => basename(file, '.tsx'))
for (const page of ['404.html', ...routes.map(route => `${route}/index.html`)]) cpSync('dist/index.html', `dist/${page}`)
