import { setUpFakeTimers } from '../../../test/support/fakeTimers'
import { startLoadingTestStore, startTestStore } from '../../../test/support/startTestStore'
import {
  deleteAllData,
  deleteFind,
  deleteSpot,
  retryFailedUploads,
  selectAllUploads,
  selectUploadSummary,
  setContribution,
  updateFind
} from '..'

const MINUTE_MS = 60_000
const advanceTime = setUpFakeTimers()

let app

beforeEach(async () => {
  app = await startTestStore()
  await app.dispatch(setContribution(true))
})

const countRequests = () => app.services.uploader.requests.length

async function captureWithOutcome(outcome) {
  app.services.uploader.outcome = outcome
  const find = await app.captureAt(0)
  await advanceTime()
  return find
}

describe('queueing', () => {
  test('sends a copy of at most 2048 px without metadata, then removes it', async () => {
    await captureWithOutcome('success')
    const [{ name, bytes }] = app.services.uploader.requests
    expect([...bytes]).toEqual([0xff, 0xd8, 0xff, 0xda, 0x00, 0x02, 2, 0xff, 0xd9])
    expect(app.services.camera.photos[0].resizeOptions[2].maxDimension).toBe(2048)
    expect(app.services.disk.files.has(name)).toBe(false)
    expect(app.select(selectUploadSummary)).toMatchObject({ doneCount: 1, lastError: null })
  })

  test('skips a find captured before the opt-in', async () => {
    await app.dispatch(setContribution(false))
    await app.captureAt(0)
    await app.dispatch(setContribution(true))
    await advanceTime(MINUTE_MS)
    expect(countRequests()).toBe(0)
  })

  test('skips a find if the opt-in ends while its copy is written', async () => {
    const resumeCopy = app.services.faults.pauseWhen(operation => operation === 'files.readBytes')
    app.services.permissions.statuses.photoLibrary = 'denied'
    const pendingCapture = app.captureAt(0)
    await advanceTime()
    await app.dispatch(setContribution(false))
    resumeCopy()
    await pendingCapture
    expect([app.select(selectAllUploads), app.services.disk.files.size]).toEqual([[], 3])
  })

  test('skips a copy that is not a valid JPEG, and keeps the find', async () => {
    app.services.camera.resizedBytes = Uint8Array.of(1, 2, 3)
    expect(await captureWithOutcome('success')).toMatchObject({ photoAssetId: 'asset-1' })
    expect([countRequests(), app.services.disk.files.size]).toEqual([0, 2])
  })

  test('cannot be enabled in a build with no upload address', async () => {
    app.services.uploader = null
    await expect(app.dispatch(setContribution(true))).rejects.toMatchObject({
      code: 'invalid-input'
    })
  })
})

describe('retrying', () => {
  test.each(['server-unavailable', 'timeout', 'network', 'unexpected-response'])(
    'after %s, waits 1, 5, 30 and 120 minutes and then fails',
    async errorCode => {
      await captureWithOutcome(errorCode)
      for (const [index, minutes] of [1, 5, 30, 120].entries()) {
        await advanceTime(minutes * MINUTE_MS - 1)
        expect(countRequests()).toBe(index + 1)
        await advanceTime(1)
        expect(countRequests()).toBe(index + 2)
      }
      expect(app.select(selectAllUploads)).toMatchObject([
        { state: 'failed', attempts: 5, lastError: errorCode }
      ])
    }
  )

  test('the summary gives the next attempt and the error', async () => {
    await captureWithOutcome('timeout')
    expect(app.select(selectUploadSummary)).toEqual({
      queuedCount: 1,
      uploadingCount: 0,
      failedCount: 0,
      doneCount: 0,
      nextAttemptAt: '2027-09-01T12:01:00.000Z',
      lastError: 'timeout'
    })
  })

  test('a rejected upload fails at once', async () => {
    await captureWithOutcome('rejected')
    expect(app.select(selectAllUploads)).toMatchObject([{ state: 'failed', attempts: 1 }])
  })

  test('retryFailedUploads sends a failed item again', async () => {
    await captureWithOutcome('rejected')
    app.services.uploader.outcome = 'success'
    await app.dispatch(retryFailedUploads())
    await advanceTime()
    expect(app.select(selectAllUploads)).toMatchObject([{ state: 'done' }])
  })

  test('an item in backoff does not delay a newer one', async () => {
    await captureWithOutcome('server-unavailable')
    await captureWithOutcome('success')
    expect(app.select(selectUploadSummary)).toMatchObject({ queuedCount: 1, doneCount: 1 })
  })

  test('makes no attempt while offline, and resumes when back online', async () => {
    app.services.network.setOnline(false)
    await captureWithOutcome('success')
    await advanceTime(24 * 60 * MINUTE_MS)
    expect(app.select(selectAllUploads)).toMatchObject([{ state: 'queued', attempts: 0 }])
    app.services.network.setOnline(true)
    await advanceTime()
    expect(countRequests()).toBe(1)
  })

  test('an item whose file is missing fails without a request', async () => {
    await captureWithOutcome('network')
    app.services.disk.files.clear()
    await advanceTime(MINUTE_MS)
    expect(app.select(selectUploadSummary)).toMatchObject({
      failedCount: 1,
      lastError: 'file-missing'
    })
    expect(countRequests()).toBe(1)
  })

  test('an item is still sent when the check for its file fails', async () => {
    app.services.faults.failOperations('files.hasFile')
    await captureWithOutcome('success')
    expect(app.select(selectUploadSummary)).toMatchObject({ doneCount: 1 })
  })

  test('the backoff survives a restart', async () => {
    await captureWithOutcome('network')
    app = await app.restart()
    await advanceTime(MINUTE_MS - 1)
    expect(countRequests()).toBe(0)
    await advanceTime(1)
    expect(countRequests()).toBe(1)
  })

  test('an item left uploading is queued again after a restart', async () => {
    await captureWithOutcome('hang')
    app = await app.restart({ isOnline: false })
    expect(app.select(selectAllUploads)).toMatchObject([{ state: 'queued', attempts: 0 }])
  })

  test('setting the clock back does not extend the backoff', async () => {
    await captureWithOutcome('network')
    jest.setSystemTime(new Date('2020-01-01'))
    await advanceTime(MINUTE_MS)
    expect(countRequests()).toBe(2)
  })

  test('sends nothing while writes fail, and resumes afterwards', async () => {
    await captureWithOutcome('network')
    app.services.faults.failOperations('storage.setMany')
    await advanceTime(10 * MINUTE_MS)
    expect(countRequests()).toBe(1)
    app.services.faults.clear()
    await advanceTime(MINUTE_MS)
    expect(countRequests()).toBe(2)
  })
})

describe('withdrawing consent', () => {
  test.each([
    ['rejecting the find', find => updateFind(find.id, { verdict: 'rejected' })],
    ['deleting the find', find => deleteFind(find.id)],
    ['deleting its spot', find => deleteSpot(find.spotId)],
    ['turning the opt-in off', () => setContribution(false)],
    ['deleting all data', () => deleteAllData()]
  ])('%s aborts the request and removes the item and its file', async (_, createThunk) => {
    const find = await captureWithOutcome('hang')
    await app.dispatch(createThunk(find))
    await advanceTime(MINUTE_MS)
    const { requests } = app.services.uploader
    expect(requests.map(request => request.signal.aborted)).toEqual([true])
    expect(app.select(selectAllUploads)).toEqual([])
    expect(app.services.disk.files.has(requests[0].name)).toBe(false)
  })

  test('turning the opt-in off and on before the log loads empties the queue', async () => {
    await captureWithOutcome('network')
    app.stop()
    app = await startLoadingTestStore({ disk: app.services.disk })
    await app.dispatch(setContribution(false))
    await app.dispatch(setContribution(true))
    await app.finishLoading()
    expect(app.select(selectAllUploads)).toEqual([])
  })
})
