import { createHttpUploader } from '../upload'
import { createUploader } from './uploader'

jest.mock('../upload', () => ({ createHttpUploader: jest.fn(() => 'uploader') }))

const files = { createFormPart: jest.fn() }

describe('createUploader', () => {
  it('returns null with no address', () => {
    expect(createUploader({ baseUrl: null, files, isRelease: true })).toBeNull()
  })

  it.each([
    ['https://upload.example', true],
    ['http://localhost:8080', false]
  ])('accepts %s when isRelease is %s', (baseUrl, isRelease) => {
    expect(createUploader({ baseUrl, files, isRelease })).toBe('uploader')
    expect(createHttpUploader).toHaveBeenLastCalledWith({ baseUrl, files })
  })

  it.each([
    ['http://upload.example', true],
    ['upload.example', false],
    ['', false],
    [undefined, false]
  ])('rejects %j when isRelease is %s', (baseUrl, isRelease) => {
    expect(() => createUploader({ baseUrl, files, isRelease })).toThrow('Invalid uploadBaseUrl')
  })
})
