import sharp from 'sharp'

import { selectAllUploads, selectUploadSummary, setContribution } from '../../src/store'
import { createJpeg, PRIVATE_METADATA } from '../support/createJpeg'
import { startTestStore } from '../support/startTestStore'
import { startUploadServer } from '../support/startUploadServer'

let server
let app

const waitUntilUploaded = () => app.waitUntil(state => selectUploadSummary(state).doneCount === 1)

beforeEach(async () => {
  server = await startUploadServer()
  // The camera's encoder is the worst case: it leaves device, time and GPS metadata in the copy.
  const resizedBytes = await createJpeg()
  // The server's multipart parser depends on process.nextTick.
  jest.useFakeTimers({ doNotFake: ['nextTick'] })
  app = await startTestStore({ uploadBaseUrl: server.baseUrl })
  app.services.camera.resizedBytes = resizedBytes
})

afterEach(async () => {
  app.stop()
  jest.useRealTimers()
  jest.restoreAllMocks()
  await server.close()
})

test('check 9: with the opt-in off, three finds make no request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch')
  for (const northM of [0, 100, 200]) await app.captureAt(northM)
  await jest.runAllTimersAsync()

  expect(app.services.disk.libraryPhotos).toHaveLength(3)
  expect(fetchSpy).not.toHaveBeenCalled()
  expect(server.requests).toEqual([])
})

test('check 10: with the opt-in on, the upload has no metadata and no coordinates', async () => {
  await app.dispatch(setContribution(true))
  const find = await app.captureAt(0)
  await waitUntilUploaded()
  jest.useRealTimers()

  expect(server.requests).toHaveLength(1)
  const [{ url, headers, body, parts }] = server.requests
  expect(parts.map(part => part.name)).toEqual(['image'])
  const { format, exif, xmp, icc } = await sharp(parts[0].bytes).metadata()
  expect({ format, exif, xmp, icc }).toEqual({ format: 'jpeg' })

  const requestText = url + JSON.stringify(headers) + body.toString('latin1')
  const privateValues = ['37.81', '81.23', find.id, find.spotId, ...Object.values(PRIVATE_METADATA)]
  expect(privateValues.filter(value => requestText.includes(value))).toEqual([])
})

test('check 11: after a 503 the item is queued with one attempt, and uploads later', async () => {
  server.reply = 503
  await app.dispatch(setContribution(true))
  await app.captureAt(0)
  await app.waitUntil(state => selectAllUploads(state)[0].attempts > 0)
  expect(app.select(selectAllUploads)).toMatchObject([{ state: 'queued', attempts: 1 }])

  server.reply = 201
  await jest.advanceTimersByTimeAsync(60_000)
  await waitUntilUploaded()
  expect(server.requests).toHaveLength(2)
  expect(server.requests[1].headers).not.toHaveProperty('cookie')
})
