import { createFakeServices } from '../../test/support/createFakeServices'
import { startUploadServer } from '../../test/support/startUploadServer'
import { createHttpUploader } from './httpUploader'

const NAME = 'image.jpg'
const BYTES = [0xff, 0xd8, 0xff, 0xd9]

let server
let uploader

beforeEach(async () => {
  server = await startUploadServer()
  const { files } = createFakeServices()
  await files.writeBytes(NAME, Uint8Array.from(BYTES))
  uploader = createHttpUploader({ baseUrl: `${server.baseUrl}/`, files })
})

afterEach(async () => {
  jest.useRealTimers()
  jest.restoreAllMocks()
  await server.close()
})

test('posts the file as the only part, named image', async () => {
  await uploader.uploadImage(NAME)
  const [{ method, url, parts }] = server.requests
  expect([method, url]).toEqual(['POST', '/contributions'])
  expect(parts).toEqual([
    { name: 'image', fileName: NAME, mimeType: 'image/jpeg', bytes: Buffer.from(BYTES) }
  ])
})

test('sends a fixed User-Agent and Accept-Language', async () => {
  await uploader.uploadImage(NAME)
  expect(server.requests[0].headers).toMatchObject({
    'user-agent': 'Threeprong',
    'accept-language': 'en'
  })
})

test('disables cookies', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch')
  await uploader.uploadImage(NAME)
  expect(fetchSpy.mock.calls[0][1].credentials).toBe('omit')
})

test.each([
  [503, 'server-unavailable'],
  [500, 'server-unavailable'],
  [400, 'rejected'],
  [422, 'rejected'],
  [200, 'unexpected-response'],
  [307, 'unexpected-response']
])('status %i rejects with %s', async (status, code) => {
  server.reply = status
  await expect(uploader.uploadImage(NAME)).rejects.toMatchObject({ code })
})

test('a 201 after a followed redirect is not success', async () => {
  // React Native follows redirects whatever the option says.
  const { fetch } = globalThis
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) => fetch(url, { ...options, redirect: 'follow' }))
  server.reply = 303
  await expect(uploader.uploadImage(NAME)).rejects.toMatchObject({ code: 'unexpected-response' })
  expect(server.requests).toHaveLength(2)
})

test('a refused connection rejects with network', async () => {
  await server.close()
  await expect(uploader.uploadImage(NAME)).rejects.toMatchObject({ code: 'network' })
})

test('a server that hangs rejects with timeout and is disconnected', async () => {
  // The server's multipart parser depends on process.nextTick.
  jest.useFakeTimers({ doNotFake: ['nextTick'] })
  server.reply = 'hang'
  const pendingError = uploader.uploadImage(NAME).catch(error => error)
  await server.waitForRequestCount(1)
  jest.advanceTimersByTime(120_000)
  expect(await pendingError).toMatchObject({ code: 'timeout' })
  await server.requests[0].closed
})

test('aborting disconnects a request in progress', async () => {
  server.reply = 'hang'
  const controller = new AbortController()
  const pendingError = uploader.uploadImage(NAME, controller).catch(error => error)
  await server.waitForRequestCount(1)
  controller.abort()
  expect(await pendingError).toMatchObject({ code: 'network' })
  await server.requests[0].closed
})

test('sends nothing when already aborted', async () => {
  const controller = new AbortController()
  controller.abort()
  await expect(uploader.uploadImage(NAME, controller)).rejects.toMatchObject({ code: 'network' })
  expect(server.requests).toEqual([])
})
