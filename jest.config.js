const UNBUILT_PACKAGES = '(jest-)?react-native|@react-native|expo|@expo|@gorhom|@shopify|standard-navigation'

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.js?(x)'],
    // These run no platform code, so one preset is enough.
    testPathIgnorePatterns: platform === 'ios'
      ? []
      : ['/tests/(domain|stores|project)/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/like-hermes.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/native-doubles.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES})`],
  }
}

module.exports = {
  projects: [
    project('ios'),
    project('android'),
  ],
  testTimeout: 120_000,
}
