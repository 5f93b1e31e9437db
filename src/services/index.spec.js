import { readFileSync } from 'node:fs'
import path from 'node:path'

import { createNativeServices } from '.'

jest.mock('../../app.json', () => ({ uploadBaseUrl: null }))
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }))
jest.mock('@react-native-camera-roll/camera-roll', () => ({}))
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }))
jest.mock('@sayem314/react-native-keep-awake', () => ({}))
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }))
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }))
jest.mock('react-native-fast-tflite', () => ({}))
jest.mock('react-native-geolocation-service', () => ({}))
jest.mock('react-native-haptic-feedback', () => ({}))
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))
jest.mock('react-native-sensors', () => ({}))
jest.mock('react-native-sound', () => Object.assign(jest.fn(), { setCategory: jest.fn() }))
jest.mock('react-native-vision-camera', () => ({ CommonResolutions: {} }))

const manual = readFileSync(path.join(__dirname, '../../docs/services.md'), 'utf8')

/** Returns the names in the first column of the table under `heading`. */
function listDocumentedMembers(heading) {
  const section = manual.split(/^## /m).find(text => text.startsWith(`${heading}\n`))
  return [...section.matchAll(/^\| `([\w.]+)/gm)].map(([, name]) => name)
}

describe('createNativeServices', () => {
  it.each([
    'camera.Preview',
    ...['storage', 'files', 'permissions'].flatMap(service =>
      listDocumentedMembers(service).map(name => `${service}.${name}`)
    ),
    ...listDocumentedMembers('Other services')
  ])('provides %s', memberPath => {
    expect(createNativeServices()).toHaveProperty(memberPath)
  })
})
