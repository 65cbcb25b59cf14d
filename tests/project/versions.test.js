import fs from 'node:fs'
import path from 'node:path'
import expected from 'expo/bundledNativeModules.json'
import { satisfies } from 'semver'
import manifest from '../../package.json'

const EXCEPTIONS = {
  // Expo's 4.5.1 drops settled values after a pause, so an open sheet jumps off screen.
  'react-native-reanimated': '4.5.5',
}

function installedVersion(name) {
  return JSON.parse(fs.readFileSync(path.resolve(__dirname, '../../node_modules', name, 'package.json'), 'utf8')).version
}

it('installs the versions that the Expo SDK expects, but for the named exceptions', () => {
  const differing = Object.keys({ ...manifest.dependencies, ...manifest.devDependencies })
    .filter(name => name in expected)
    .map(name => [name, installedVersion(name)])
    .filter(([name, version]) => !satisfies(version, expected[name]))
  expect(Object.fromEntries(differing)).toEqual(EXCEPTIONS)
})
