// Packages that are published as ES modules or untranspiled React Native source.
const UNTRANSPILED_PACKAGES = [
  '@litertjs',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sayem314',
  '@shopify/flash-list',
  'immer',
  'magvar',
  'p-limit',
  'p-timeout',
  'plist',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'unicode-segmenter',
  'yocto-queue'
]

const NODE_TEST_DIRECTORIES = ['<rootDir>/test/(detector|native|project)/', '<rootDir>/scripts/']
const BROWSER_TEST_DIRECTORY = '<rootDir>/test/browser/'

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.(png|jpg|ttf|tflite|wav)$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`]
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testRegex: '\\.spec\\.jsx?$',
      testPathIgnorePatterns: [...NODE_TEST_DIRECTORIES, BROWSER_TEST_DIRECTORY],
      setupFiles: ['<rootDir>/test/support/setupRendering.js'],
      moduleNameMapper: { '^react-native-worklets$': 'react-native-worklets/lib/module/mock' }
    },
    {
      ...sharedOptions,
      displayName: 'node',
      testRegex: NODE_TEST_DIRECTORIES.map(
        path => `${path.replace('<rootDir>', '')}.*\\.spec\\.js$`
      )
    },
    {
      ...sharedOptions,
      displayName: 'browser',
      globalSetup: '<rootDir>/test/browser/buildOnce.js',
      testMatch: [`${BROWSER_TEST_DIRECTORY}**/*.spec.js`]
    }
  ]
}
