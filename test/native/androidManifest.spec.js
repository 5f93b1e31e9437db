import { existsSync } from 'node:fs'

import { listNativePackages } from '../../scripts/release/autolinking'
import { readXml, resolvePath } from './projectFiles'

const { manifest } = readXml('android/app/src/main/AndroidManifest.xml')
const { application, 'uses-permission': permissions } = manifest
const requestedPermissions = permissions.filter(({ node }) => node !== 'remove')

function listLibraryPermissions() {
  return listNativePackages(resolvePath())
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolvePath(manifestPath)))
    .flatMap(manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? [])
    .map(({ name }) => name)
}

describe('the Android manifest', () => {
  it('requests only the permissions that the app uses', () => {
    expect(requestedPermissions.map(({ name }) => name.split('.').pop()).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE'
    ])
  })

  it('keeps or removes each permission that a library declares', () => {
    const libraryPermissions = listLibraryPermissions()

    expect(libraryPermissions).toContain('android.permission.WAKE_LOCK')
    expect(permissions.map(({ name }) => name)).toEqual(expect.arrayContaining(libraryPermissions))
  })

  it('limits the storage permissions to API level 28', () => {
    const storagePermissions = requestedPermissions.filter(({ name }) => name.endsWith('_STORAGE'))
    const expected = { maxSdkVersion: '28', node: 'replace' }

    expect(storagePermissions).toMatchObject([expected, expected])
  })

  it('disables backups', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      fullBackupContent: 'false',
      dataExtractionRules: '@xml/data_extraction_rules'
    })
  })

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', section => {
    const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml')
    const domains = ['root', 'file', 'database', 'sharedpref', 'external']

    expect(rules['data-extraction-rules'][section]).toEqual({
      exclude: expect.arrayContaining(domains.map(domain => ({ domain, path: '.' })))
    })
  })

  it('locks portrait', () => {
    expect(application.activity.screenOrientation).toBe('portrait')
  })

  it('resizes for the keyboard', () => {
    expect(application.activity.windowSoftInputMode).toBe('adjustResize')
  })

  it('leaves cleartext traffic to the Gradle plugin, which disables it in release builds', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}')
  })

  it('queries for a map app', () => {
    expect(manifest.queries.intent.data.scheme).toBe('geo')
  })
})
