import { setUpFakeTimers } from '../../../test/support/fakeTimers'
import { getPositionAt, startTestStore } from '../../../test/support/startTestStore'
import {
  deleteSpot,
  hasLowAccuracy,
  pinSpot,
  saveVisit,
  selectAllClusters,
  selectAllSpots,
  selectClusterCount,
  selectSpotById,
  selectSpotCount,
  setContribution,
  undoPin,
  updateSpot
} from '..'

const advanceTime = setUpFakeTimers()

let app

beforeEach(async () => {
  app = await startTestStore()
})

describe('pinSpot', () => {
  test('saves the current fix as spot 1 with a haptic tick and no sound', async () => {
    const spot = await app.pinAt(0)
    expect(spot).toMatchObject({ ...getPositionAt(0), number: 1, status: 'seen', label: '' })
    expect(app.select(selectAllSpots)).toEqual([spot])
    expect([app.services.haptics.tickCount, app.services.chime.playedVolumes]).toEqual([1, []])
  })

  test('does not show the spot until it is on disk', async () => {
    const resumeWrite = app.services.faults.pauseWhen(operation => operation === 'storage.setMany')
    const pendingPin = app.pinAt(0)
    await advanceTime()
    expect([app.select(selectSpotCount), app.services.haptics.tickCount]).toEqual([0, 0])
    resumeWrite()
    await pendingPin
    expect(app.select(selectSpotCount)).toBe(1)
  })

  test('waits for a new fix when the last one is stale', async () => {
    app.moveTo(0)
    await advanceTime(10_001)
    const pendingPin = app.dispatch(pinSpot())
    await advanceTime(7999)
    app.services.location.emitFix(getPositionAt(30))
    expect(await pendingPin).toMatchObject(getPositionAt(30))
    expect(app.services.location.isWatching()).toBe(false)
  })

  test('rejects with no-fix after 8 s', async () => {
    const pendingError = app.dispatch(pinSpot()).catch(error => error)
    await advanceTime(8000)
    expect(await pendingError).toMatchObject({ code: 'no-fix' })
    expect(app.select(selectSpotCount)).toBe(0)
  })

  test('rejects with no-fix at once when location is denied', async () => {
    app = await startTestStore({ permissions: { location: 'denied' } })
    await expect(app.dispatch(pinSpot())).rejects.toMatchObject({ code: 'no-fix' })
  })

  test('saves one spot for concurrent calls', async () => {
    const pendingPins = [app.dispatch(pinSpot()), app.dispatch(pinSpot())]
    app.services.location.emitFix()
    const [spot, secondSpot] = await Promise.all(pendingPins)
    expect(app.select(selectAllSpots)).toEqual([spot])
    expect(secondSpot).toEqual(spot)
  })

  test.each([
    [1, 200],
    [2, 500]
  ])('saves %i spots for two taps %i ms apart', async (expectedCount, intervalMs) => {
    await app.pinAt(0)
    await advanceTime(intervalMs)
    await app.pinAt(0)
    expect(app.select(selectSpotCount)).toBe(expectedCount)
  })

  test.each([
    [50, false],
    [51, true]
  ])('with an accuracy of %i m, hasLowAccuracy is %s', async (accuracyM, isExpected) => {
    expect(hasLowAccuracy(await app.pinAt(0, { accuracyM }))).toBe(isExpected)
  })

  test('writes only the spot and its cluster', async () => {
    for (const northM of [0, 10, 20]) await app.pinAt(northM)
    const setMany = jest.spyOn(app.services.storage, 'setMany')
    const spot = await app.pinAt(30)
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      [`spots/${spot.id}`, `clusters/${spot.clusterId}`]
    ])
  })

  test('rejects with write-failed and saves nothing when the write fails', async () => {
    app.services.faults.failOperations('storage.setMany')
    await expect(app.pinAt(0)).rejects.toMatchObject({ code: 'write-failed' })
    expect([app.select(selectSpotCount), app.services.haptics.tickCount]).toEqual([0, 0])
  })
})

describe('undoPin', () => {
  test('removes the spot and its empty cluster', async () => {
    const spot = await app.pinAt(0)
    expect(await app.dispatch(undoPin(spot.id))).toBe(true)
    expect([app.select(selectSpotCount), app.select(selectClusterCount)]).toEqual([0, 0])
  })

  test('keeps other spots and recomputes their centroid', async () => {
    const firstSpot = await app.pinAt(0)
    const secondSpot = await app.pinAt(20)
    await app.dispatch(undoPin(firstSpot.id))
    expect(app.select(selectAllSpots)).toEqual([secondSpot])
    expect(app.select(selectAllClusters)).toMatchObject([
      { centroidLat: secondSpot.lat, spotCount: 1 }
    ])
  })

  test('keeps a spot that a find links to', async () => {
    const spot = await app.pinAt(0)
    await app.captureAt(0)
    expect(await app.dispatch(undoPin(spot.id))).toBe(false)
    expect(app.select(selectAllSpots)).toEqual([spot])
  })
})

describe('updateSpot', () => {
  test('keeps concurrent edits across a restart', async () => {
    const { id } = await app.pinAt(0)
    await Promise.all([
      app.dispatch(updateSpot(id, { label: ' Poplar cove ' })),
      app.dispatch(updateSpot(id, { status: 'producer' }))
    ])
    app = await app.restart()
    expect(app.select(selectSpotById, id)).toMatchObject({
      label: 'Poplar cove',
      status: 'producer'
    })
  })

  test('accepts a label of 60 emoji', async () => {
    const { id } = await app.pinAt(0)
    const label = '👩‍🌾'.repeat(60)
    expect(await app.dispatch(updateSpot(id, { label }))).toMatchObject({ label })
  })

  test.each([
    ['a label of 61 characters', { label: 'a'.repeat(61) }],
    ['notes of 1001 characters', { notes: 'a'.repeat(1001) }],
    ['an unknown status', { status: 'gone' }],
    ['a field that is not editable', { lat: 1 }]
  ])('rejects %s', async (_, changes) => {
    const spot = await app.pinAt(0)
    await expect(app.dispatch(updateSpot(spot.id, changes))).rejects.toMatchObject({
      code: 'invalid-input'
    })
    expect(app.select(selectAllSpots)).toEqual([spot])
  })

  test('rejects an unknown id', async () => {
    await expect(app.dispatch(updateSpot('unknown', { label: 'a' }))).rejects.toMatchObject({
      code: 'not-found'
    })
  })
})

test('deleteSpot removes its finds, visits, uploads and files, but no library photo', async () => {
  app.services.network.setOnline(false)
  await app.dispatch(setContribution(true))
  const { spotId } = await app.captureAt(0)
  await app.dispatch(saveVisit({ spotId }))
  await app.dispatch(deleteSpot(spotId))

  const { entries, files, libraryPhotos } = app.services.disk
  expect([...entries.keys()]).toEqual(['schemaVersion', 'settings'])
  expect([files.size, libraryPhotos.length]).toEqual([0, 1])
})
