import { createFakeServices } from '../../../test/support/createFakeServices'
import { setUpFakeTimers } from '../../../test/support/fakeTimers'
import {
  createTestStore,
  startLoadingTestStore,
  startTestStore
} from '../../../test/support/startTestStore'
import {
  acceptDisclaimer,
  changeGroupRadius,
  loadLog,
  renameCluster,
  saveVisit,
  selectAllClusters,
  selectAllSpots,
  selectFindById,
  selectIsReadOnly,
  selectLogStatus,
  selectNeedsDisclaimer,
  selectSettingsStatus,
  selectSpotCount,
  selectUnreadableCount,
  startApp,
  undoPin
} from '..'

const advanceTime = setUpFakeTimers()

let app
let disk
let storedFind
let storedSpot

beforeEach(async () => {
  app = await startTestStore()
  disk = app.services.disk
  storedFind = await app.captureAt(0)
  storedSpot = app.select(selectAllSpots)[0]
  await advanceTime(1000)
})

const getStatuses = () => [app.select(selectSettingsStatus), app.select(selectLogStatus)]

async function startWithFailure(operation) {
  app = createTestStore(createFakeServices({ disk }))
  app.services.faults.failOperations(operation)
  await app.dispatch(startApp())
}

describe('before the log has loaded', () => {
  beforeEach(async () => {
    app = await startLoadingTestStore({ disk })
  })

  test('the settings are ready', () => {
    expect(getStatuses()).toEqual(['ready', 'loading'])
  })

  test('a pin is written at once, and clustered after loading', async () => {
    const { id } = await app.pinAt(20)
    expect(disk.entries.has(`spots/${id}`)).toBe(true)
    await app.finishLoading()
    expect(app.select(selectAllSpots)).toMatchObject([
      storedSpot,
      { id, number: 2, clusterId: storedSpot.clusterId }
    ])
  })

  test('a pin can be undone', async () => {
    const { id } = await app.pinAt(20)
    await app.dispatch(undoPin(id))
    await app.finishLoading()
    expect(app.select(selectAllSpots)).toEqual([storedSpot])
  })

  test('a find links to a stored spot after loading', async () => {
    app.moveTo(20)
    const { locationResult } = await app.capture()
    await advanceTime()
    await app.finishLoading()
    expect(await locationResult).toEqual({ spotId: storedSpot.id, isNewSpot: false })
  })

  test("a find's position survives a restart", async () => {
    app.moveTo(20)
    const { findId } = await app.capture()
    await advanceTime()
    app = await app.restart()
    expect(app.select(selectFindById, findId).spotId).toBe(storedSpot.id)
  })

  test('a radius change waits for every spot', async () => {
    await app.pinAt(150)
    const pendingChange = app.dispatch(changeGroupRadius(200))
    await app.finishLoading()
    await pendingChange
    expect(app.select(selectAllClusters)).toMatchObject([{ spotCount: 2 }])
  })
})

describe('a failed load', () => {
  test.each([
    ['storage.getMany', ['failed', 'failed']],
    ['storage.getAllKeys', ['ready', 'failed']]
  ])('at %s can be retried', async (operation, expectedStatuses) => {
    await startWithFailure(operation)
    expect(getStatuses()).toEqual(expectedStatuses)
    app.services.faults.clear()
    await app.dispatch(loadLog())
    expect([...getStatuses(), app.select(selectSpotCount)]).toEqual(['ready', 'ready', 1])
  })

  test('removes no file', async () => {
    await startWithFailure('storage.getAllKeys')
    expect(disk.files.size).toBe(2)
  })

  test('of the settings refuses to overwrite them', async () => {
    await startWithFailure('storage.getMany')
    await expect(app.dispatch(acceptDisclaimer())).rejects.toMatchObject({ code: 'write-failed' })
  })
})

test('repairs that cannot be written are shown, and join the next write', async () => {
  await startWithFailure('storage.getAllKeys')
  await app.pinAt(500)
  await startWithFailure('storage.setMany')
  const spots = app.select(selectAllSpots)
  app.services.faults.clear()
  await app.dispatch(renameCluster(spots[1].clusterId, 'Ridge'))
  app = await app.restart()
  expect(app.select(selectAllSpots)).toEqual(spots)
})

test('loading removes orphan files only', async () => {
  disk.files.set('orphan.jpg', new Uint8Array())
  app = await app.restart()
  expect([...disk.files.keys()]).toEqual([storedFind.localThumbPath, storedFind.localPreviewPath])
})

describe('an unreadable', () => {
  test('find is counted, and keeps its files', async () => {
    disk.entries.set(`finds/${storedFind.id}`, '{')
    app = await app.restart()
    expect([app.select(selectUnreadableCount), disk.files.size]).toEqual([1, 2])
  })

  test('spot leaves its cluster, find and visit unchanged on disk', async () => {
    await app.dispatch(saveVisit({ spotId: storedSpot.id }))
    disk.entries.set(`spots/${storedSpot.id}`, '{')
    const entriesBefore = new Map(disk.entries)
    app = await app.restart()
    expect(disk.entries).toEqual(entriesBefore)
  })

  test('spot leaves no dangling reference in the store', async () => {
    await app.dispatch(saveVisit({ spotId: storedSpot.id }))
    disk.entries.set(`spots/${storedSpot.id}`, '{')
    app = await app.restart()
    const { clusters, finds, visits } = app.getState()
    expect([clusters, visits, finds[storedFind.id].spotId]).toEqual([{}, {}, null])
  })

  test('cluster keeps its bytes, and its spots get a new cluster', async () => {
    const key = `clusters/${storedSpot.clusterId}`
    disk.entries.set(key, '{')
    app = await app.restart()
    const [{ clusterId }] = app.select(selectAllSpots)
    expect(app.select(selectAllClusters)).toMatchObject([{ id: clusterId, spotCount: 1 }])
    expect(disk.entries.get(key)).toBe('{')
  })

  test('settings record is counted, and keeps its bytes when settings are saved', async () => {
    disk.entries.set('settings', '{"chimeOn')
    app = await app.restart()
    await app.dispatch(acceptDisclaimer())
    expect(app.select(selectUnreadableCount)).toBe(1)
    expect([...disk.entries.values()]).toContain('{"chimeOn')
  })
})

describe('data from a newer schema version', () => {
  let contentsBefore
  const copyContents = () => [new Map(disk.entries), new Map(disk.files)]

  beforeEach(async () => {
    disk.entries.set('schemaVersion', '99').set('spots/removed', 'null')
    disk.files.set('unknown.bin', new Uint8Array())
    contentsBefore = copyContents()
    app = await app.restart()
  })

  test('opens read-only and unchanged', () => {
    expect([app.select(selectIsReadOnly), app.select(selectSpotCount)]).toEqual([true, 1])
    expect(copyContents()).toEqual(contentsBefore)
  })

  test('rejects a pin and a capture', async () => {
    await expect(app.pinAt(0)).rejects.toMatchObject({ code: 'read-only' })
    await expect(app.capture()).rejects.toMatchObject({ code: 'read-only' })
  })

  test('lets the user pass the notice without a write', async () => {
    await app.dispatch(acceptDisclaimer())
    expect(app.select(selectNeedsDisclaimer)).toBe(false)
    expect(copyContents()).toEqual(contentsBefore)
  })
})
