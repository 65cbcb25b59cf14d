// Run by Bun. Prints the script that expo-widgets runs inside the widget, with the stubs that its metro.config.js names.
import path from 'node:path'
import { build } from 'bun'

const folder = path.resolve('node_modules/expo-widgets/bundle')
const STUBS = {
  'expo': 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  'react': 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react/jsx-dev-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
}

const stubs = {
  name: 'stubs',
  setup(bundler) {
    // As CommonJS, because the stubs lack names that the views import.
    bundler.onResolve({ filter: /^(expo|react)/ }, ({ path: name }) => ({ path: name, namespace: 'stub' }))
    bundler.onLoad({ filter: /./, namespace: 'stub' }, ({ path: name }) => ({
      contents: `module.exports = ${name in STUBS ? `{ ...require(${JSON.stringify(path.join(folder, STUBS[name]))}) }` : '{}'}`,
      loader: 'js',
    }))
  },
}

build({ entrypoints: [path.join(folder, 'index.ts')], format: 'iife', plugins: [stubs] })
  .then(({ outputs }) => outputs[0].text())
  .then(script => process.stdout.write(script))
