import js from '@eslint/js'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import reactNative from 'eslint-plugin-react-native'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

const SPEC_FILES = ['**/*.spec.{js,jsx}']

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-camera-roll/*',
  '@react-native-community/netinfo',
  '@sayem314/*',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-fast-tflite',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-sound',
  'react-native-vision-camera*',
  'react-native-worklets'
]

/** Forbids `files` to import from `directories`, dev/, test/ and, by default, device libraries. */
function restrictImports(files, directories, libraries = DEVICE_LIBRARIES) {
  const patterns = [
    {
      regex: `^(\\.\\.?/)+(${['dev', 'test', ...directories].join('|')})(/|$)`,
      message: 'This import violates the dependency direction in docs/architecture.md.'
    },
    ...libraries.map(library => ({
      group: [library],
      message: 'Only src/services/ may import a device library.'
    }))
  ]
  return { files, ignores: SPEC_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

export default defineConfig([
  globalIgnores(['android/', 'ios/', 'server/', 'training/', '**/build/', 'dev/.data/']),
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    languageOptions: {
      globals: {
        ...reactNative.environments['react-native'].globals,
        ...globals['shared-node-browser']
      }
    },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error'
    }
  },
  {
    files: ['dev/**', 'scripts/**', 'test/**', '*.{js,mjs}', ...SPEC_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.browser } }
  },
  { files: ['test/**', ...SPEC_FILES], languageOptions: { globals: globals.jest } },

  restrictImports(['src/**'], ['services']),
  restrictImports(['src/{ui,styles}/**'], ['services', 'screens', 'store', 'upload', 'storage']),
  restrictImports(['src/{store,upload}/**'], ['services', 'screens', 'ui']),
  restrictImports(
    ['src/{storage,detection,geo}/**'],
    ['services', 'screens', 'ui', 'store', 'upload']
  ),
  restrictImports(['src/services/**'], ['screens', 'store'], []),
  restrictImports(['index.js'], [], [])
])
