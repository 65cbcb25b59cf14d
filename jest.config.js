const UNBUILT_PACKAGES = '(jest-)?react-native|@react-native|expo|@expo|@gorhom|@shopify|standard-navigation|country-to-currency'

function project(platform, folders, doubles = []) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: folders.map(folder => `<rootDir>/tests/${folder}/**/*.test.js`),
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/like-hermes.js'],
    setupFilesAfterEnv: ['native-doubles', ...doubles].map(name => `<rootDir>/tests/support/${name}.js`),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES})`],
  }
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    // These run no platform code, so one preset is enough.
    project('ios', ['domain', 'stores', 'project', 'widget']),
    ...['ios', 'android'].flatMap(platform => [project(platform, ['lib']), project(platform, ['screens'], ['screen-doubles'])]),
  ],
}
