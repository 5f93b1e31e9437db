import { Platform } from 'react-native'
import ReactNativeBlobUtil from 'react-native-blob-util'

import { createFiles } from './files'

jest.mock('react-native-blob-util', () => ({}))

const BYTES = Uint8Array.of(0xff, 0xd8, 0x00)

describe('files', () => {
  let fs
  let ios
  let files

  beforeEach(() => {
    const existingPaths = new Set(['/documents/photos/a.jpg'])
    fs = {
      dirs: { DocumentDir: '/documents' },
      exists: async path => existingPaths.has(path),
      mkdir: jest.fn(async path => existingPaths.add(path)),
      ls: jest.fn(async () => ['a.jpg']),
      readFile: jest.fn(async () => '/9gA'),
      writeFile: jest.fn(),
      unlink: jest.fn()
    }
    ios = { excludeFromBackupKey: jest.fn() }
    Object.assign(ReactNativeBlobUtil, { fs, ios })
    files = createFiles()
  })

  it('writes bytes as base64', async () => {
    await files.writeBytes('a.jpg', BYTES)

    expect(fs.writeFile).toHaveBeenCalledWith('/documents/photos/a.jpg', '/9gA', 'base64')
  })

  it('reads bytes as base64', async () => {
    expect(await files.readBytes('a.jpg')).toEqual(BYTES)
    expect(fs.readFile).toHaveBeenCalledWith('/documents/photos/a.jpg', 'base64')
  })

  it('creates the directory once for concurrent writes', async () => {
    await Promise.all([files.writeBytes('a.jpg', BYTES), files.prepareWritePath('b.jpg')])

    expect(fs.mkdir.mock.calls).toEqual([['/documents/photos']])
  })

  it('creates the directory after an earlier attempt failed', async () => {
    fs.mkdir.mockRejectedValueOnce(new Error('ENOSPC'))

    await expect(files.prepareWritePath('a.jpg')).rejects.toThrow('ENOSPC')
    await expect(files.prepareWritePath('a.jpg')).resolves.toBe('/documents/photos/a.jpg')
  })

  it.each([
    ['ios', [['/documents/photos']]],
    ['android', []]
  ])('sets the iCloud exclusion only on iOS (%s)', async (platform, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', platform)

    await files.prepareWritePath('a.jpg')

    expect(ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls)
  })

  it.each([
    ['a.jpg', true],
    ['missing.jpg', false]
  ])('resolves hasFile(%s) to %s', async (name, expected) => {
    expect(await files.hasFile(name)).toBe(expected)
  })

  it('lists no names before the first write', async () => {
    expect(await files.listNames()).toEqual([])
  })

  it('lists the directory after a write', async () => {
    await files.writeBytes('a.jpg', BYTES)

    expect(await files.listNames()).toEqual(['a.jpg'])
    expect(fs.ls).toHaveBeenCalledWith('/documents/photos')
  })

  it('accepts the removal of a missing file', async () => {
    fs.unlink.mockRejectedValue(new Error('Failed to delete'))

    await expect(files.removeFile('missing.jpg')).resolves.toBeUndefined()
  })

  it('rejects when a file survives its removal', async () => {
    fs.unlink.mockRejectedValue(new Error('Failed to delete'))

    await expect(files.removeFile('a.jpg')).rejects.toThrow('Failed to delete')
    expect(fs.unlink).toHaveBeenCalledWith('/documents/photos/a.jpg')
  })

  it("describes a file for React Native's FormData", async () => {
    expect(await files.createFormPart('a.jpg')).toEqual({
      uri: 'file:///documents/photos/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg'
    })
  })
})
