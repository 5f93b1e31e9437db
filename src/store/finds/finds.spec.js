import { setUpFakeTimers } from '../../../test/support/fakeTimers'
import { getPositionAt, startTestStore } from '../../../test/support/startTestStore'
import { MODEL_VERSION } from '../../detection'
import {
  attachFind,
  captureFind,
  deleteFind,
  dismissUnlocatedFindNotice,
  saveFindToLibrary,
  selectFindById,
  selectFindsBySpotId,
  selectFindsByTime,
  selectSpotCount,
  selectUnlocatedFindNoticeId,
  updateFind
} from '..'

const advanceTime = setUpFakeTimers()

let app

beforeEach(async () => {
  app = await startTestStore()
})

const countFinds = () => app.select(selectFindsByTime).length

/** Starts a capture, and resolves once it is paused at the write of its thumbnail. */
async function startPausedCapture() {
  const resumeCapture = app.services.faults.pauseWhen(
    (operation, name) => operation === 'files.writeBytes' && name.includes('thumb')
  )
  const pendingCapture = app.capture()
  await advanceTime()
  return function finishCapture() {
    resumeCapture()
    return pendingCapture
  }
}

const listFileNames = () => [...app.services.disk.files.keys()]

describe('captureFind', () => {
  test('stores the find and moves the original to the photo library', async () => {
    const find = await app.captureAt(0)
    expect(find).toMatchObject({
      capturedAt: '2027-09-01T12:00:00.000Z',
      peakConfidence: 0.9,
      modelVersion: MODEL_VERSION,
      verdict: 'unverified',
      localPhotoPath: null
    })
    expect(app.services.disk.libraryPhotos).toEqual([
      { assetId: find.photoAssetId, bytes: app.services.camera.originalBytes }
    ])
    expect(listFileNames()).toEqual([find.localThumbPath, find.localPreviewPath])
    expect(app.services.camera.photos).toMatchObject([{ isDisposed: true }])
  })

  test('keeps the original privately when the library is denied', async () => {
    app.services.permissions.statuses.photoLibrary = 'denied'
    const { findId, libraryResult } = await app.capture()
    expect(libraryResult).toBe('denied')
    expect(listFileNames()).toContain(app.select(selectFindById, findId).localPhotoPath)
  })

  test('keeps the original privately when the library is full', async () => {
    app.services.faults.failOperations('photoLibrary.savePhoto')
    const { findId, libraryResult } = await app.capture()
    expect(libraryResult).toBe('failed')
    expect(listFileNames()).toContain(app.select(selectFindById, findId).localPhotoPath)
  })

  test('keeps the find when only its thumbnail cannot be written', async () => {
    app.services.faults.setInterceptor((operation, name) => {
      if (operation === 'files.writeBytes' && name.includes('thumb')) throw new Error('Disk full')
    })
    const find = await app.captureAt(0)
    expect(find).toMatchObject({ localThumbPath: null, photoAssetId: 'asset-1' })
  })

  test('keeps the find and its original if the process ends before the copies', async () => {
    await startPausedCapture()
    app = await app.restart()
    const [find] = app.select(selectFindsByTime)
    expect(listFileNames()).toEqual([find.localPhotoPath])
  })

  test('leaves no file if the find is deleted while its copies are written', async () => {
    const finishCapture = await startPausedCapture()
    await app.dispatch(deleteFind(app.select(selectFindsByTime)[0].id))
    await finishCapture()
    expect([countFinds(), listFileNames()]).toEqual([0, []])
  })

  test('keeps the original as the preview when no preview can be written', async () => {
    app.services.faults.setInterceptor((operation, name) => {
      if (operation === 'files.writeBytes' && name.includes('preview')) throw new Error('Disk full')
    })
    const find = await app.captureAt(0)
    expect(find).toMatchObject({ localPhotoPath: null, photoAssetId: 'asset-1' })
    expect(app.services.disk.files.get(find.localPreviewPath)).toBe(
      app.services.camera.originalBytes
    )
  })

  test.each([
    ['files.writeBytes', 'storage-full'],
    ['storage.setMany', 'write-failed']
  ])('when %s fails, rejects with %s and leaves nothing', async (operation, code) => {
    app.services.faults.failOperations(operation)
    await expect(app.capture()).rejects.toMatchObject({ code })
    expect([countFinds(), listFileNames()]).toEqual([0, []])
    expect(app.services.camera.photos).toMatchObject([{ isDisposed: true }])
  })

  test('rejects with capture-failed when the camera throws', async () => {
    const capturePhoto = () => {
      throw new Error('The camera is closed')
    }
    await expect(app.dispatch(captureFind({ capturePhoto }))).rejects.toMatchObject({
      code: 'capture-failed'
    })
  })

  test('rejects with capture-failed after 3 s, and disposes the late photo', async () => {
    const { camera } = app.services
    const capturePhoto = () =>
      new Promise(resolve => setTimeout(resolve, 3001)).then(camera.capturePhoto)
    const pendingError = app.dispatch(captureFind({ capturePhoto })).catch(error => error)
    await advanceTime(3001)
    expect(await pendingError).toMatchObject({ code: 'capture-failed' })
    expect(camera.photos).toMatchObject([{ isDisposed: true }])
  })
})

describe('the location of a find', () => {
  test('is the nearest spot within the radius', async () => {
    await app.pinAt(0)
    const nearestSpot = await app.pinAt(40)
    app.moveTo(25)
    const { locationResult } = await app.capture()
    expect(await locationResult).toEqual({ spotId: nearestSpot.id, isNewSpot: false })
  })

  test('is a new spot when none is within the radius', async () => {
    await app.pinAt(0)
    app.moveTo(51)
    const { spotId, isNewSpot } = await (await app.capture()).locationResult
    expect(isNewSpot).toBe(true)
    expect(app.getState().spots[spotId]).toMatchObject({ ...getPositionAt(51), number: 2 })
  })

  test('comes from a fix that arrives after the find is stored', async () => {
    const { findId, locationResult } = await app.capture()
    expect(app.select(selectFindById, findId).spotId).toBeNull()
    app.services.location.emitFix()
    const { spotId } = await locationResult
    expect(app.select(selectFindsBySpotId, spotId)).toMatchObject([{ id: findId }])
  })

  test('is null after 8 s without a fix', async () => {
    const { locationResult } = await app.capture()
    await advanceTime(8000)
    expect(await locationResult).toEqual({ spotId: null, isNewSpot: false })
    expect([countFinds(), app.select(selectUnlocatedFindNoticeId)]).toEqual([1, null])
  })

  test('is null at once when location is denied, and the find is kept', async () => {
    app = await startTestStore({ permissions: { location: 'denied' } })
    const { findId, locationResult } = await app.capture()
    expect(await locationResult).toEqual({ spotId: null, isNewSpot: false })
    expect(app.select(selectFindById, findId)).toMatchObject({
      spotId: null,
      photoAssetId: 'asset-1'
    })
  })

  test('is null when the app is suspended first, with a notice until dismissed', async () => {
    const { findId, locationResult } = await app.capture()
    app.services.appState.setForeground(false)
    expect(await locationResult).toMatchObject({ spotId: null })
    expect(app.select(selectUnlocatedFindNoticeId)).toBe(findId)
    app.dispatch(dismissUnlocatedFindNotice())
    expect(app.select(selectUnlocatedFindNoticeId)).toBeNull()
  })

  test('creates no spot if the find is deleted during the wait', async () => {
    const { findId, locationResult } = await app.capture()
    await app.dispatch(deleteFind(findId))
    app.services.location.emitFix()
    await locationResult
    expect([countFinds(), app.select(selectSpotCount)]).toEqual([0, 0])
  })

  test('stays the spot that the user attached during the wait', async () => {
    const spot = await app.pinAt(500)
    await advanceTime(10_001)
    const { findId, locationResult } = await app.capture()
    await app.dispatch(attachFind(findId, spot.id))
    app.services.location.emitFix()
    expect(await locationResult).toEqual({ spotId: spot.id, isNewSpot: false })
  })
})

describe('saveFindToLibrary', () => {
  let find

  beforeEach(async () => {
    app.services.permissions.statuses.photoLibrary = 'undetermined'
    find = await app.captureAt(0)
  })

  test('prompts, saves the photo and removes the private original', async () => {
    await app.dispatch(saveFindToLibrary(find.id))
    expect(app.select(selectFindById, find.id)).toMatchObject({
      photoAssetId: 'asset-1',
      localPhotoPath: null
    })
    expect(listFileNames()).not.toContain(find.localPhotoPath)
  })

  test('saves one copy for concurrent calls', async () => {
    await Promise.all([1, 2].map(() => app.dispatch(saveFindToLibrary(find.id))))
    expect(app.services.disk.libraryPhotos).toHaveLength(1)
  })

  test('rejects with library-denied when the prompt is declined', async () => {
    app.services.permissions.promptAnswers.photoLibrary = 'denied'
    await expect(app.dispatch(saveFindToLibrary(find.id))).rejects.toMatchObject({
      code: 'library-denied'
    })
  })

  test('rejects with storage-full when the library fails', async () => {
    app.services.faults.failOperations('photoLibrary.savePhoto')
    await expect(app.dispatch(saveFindToLibrary(find.id))).rejects.toMatchObject({
      code: 'storage-full'
    })
  })
})

test('updateFind stores the verdict and note', async () => {
  const { id } = await app.captureAt(0)
  const changes = { verdict: 'lookalike', note: 'Virginia creeper' }
  await app.dispatch(updateFind(id, changes))
  app = await app.restart()
  expect(app.select(selectFindById, id)).toMatchObject(changes)
})

test('attachFind rejects an unknown spot', async () => {
  const { id } = await app.captureAt(0)
  await expect(app.dispatch(attachFind(id, 'unknown'))).rejects.toMatchObject({ code: 'not-found' })
})

test('deleteFind removes its files and keeps its spot', async () => {
  const { id } = await app.captureAt(0)
  await app.dispatch(deleteFind(id))
  expect([listFileNames(), app.select(selectSpotCount)]).toEqual([[], 1])
})

test('finds are listed newest first', async () => {
  const olderFind = await app.captureAt(0)
  await advanceTime(1000)
  const newerFind = await app.captureAt(0)
  expect(app.select(selectFindsByTime)).toEqual([newerFind, olderFind])
  expect(app.select(selectFindsBySpotId, olderFind.spotId)).toEqual([newerFind, olderFind])
})

test('a GPS update does not recompute the finds of a spot', async () => {
  const { spotId } = await app.captureAt(0)
  const finds = app.select(selectFindsBySpotId, spotId)
  app.moveTo(10)
  expect(app.select(selectFindsBySpotId, spotId)).toBe(finds)
})
