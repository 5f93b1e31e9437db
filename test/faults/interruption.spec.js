import * as store from '../../src/store'
import { createFakeServices } from '../support/createFakeServices'
import { setUpFakeTimers } from '../support/fakeTimers'
import { createTestStore, startLoadingTestStore, startTestStore } from '../support/startTestStore'
import { expectConsistentLog, expectNoOrphans, readTables } from './invariants'
import { injectWriteFault } from './writeFaults'

const advanceTime = setUpFakeTimers()

/** Three spots in two clusters, two finds with queued uploads, and a visit. */
async function createScenario() {
  const app = await startTestStore({ isOnline: false })
  await app.dispatch(store.setContribution(true))
  const find = await app.captureAt(0)
  app.services.permissions.statuses.photoLibrary = 'denied'
  const privateFind = await app.captureAt(0)
  app.services.permissions.statuses.photoLibrary = 'granted'
  await app.pinAt(40)
  const loneSpot = await app.pinAt(200)
  const visit = await app.dispatch(store.saveVisit({ spotId: find.spotId }))
  return { app, find, privateFind, loneSpot, visit }
}

/** What the user has entered, without the ids and file names that differ between runs. */
function summarizeLog({ spots, clusters, finds, visits, uploads, settings }) {
  const describeTable = (table, describeRecord) => Object.values(table).map(describeRecord).sort()
  return {
    spots: describeTable(spots, spot => `${spot.lat} in ${clusters[spot.clusterId].number}`),
    finds: describeTable(finds, find => `${find.verdict} at ${spots[find.spotId]?.lat}`),
    privatePhotoCount: Object.values(finds).filter(find => find.localPhotoPath).length,
    visits: describeTable(visits, visit => visit.rootsDug),
    uploadCount: Object.keys(uploads).length,
    settings
  }
}

/**
 * Runs `operate` once for each write that it makes, with a fault at that write, and passes the
 * restarted app to `verify`.
 */
async function interruptEachWrite(isCrash, operate, verify) {
  for (let writeIndex = 0; ; writeIndex++) {
    const scenario = await createScenario()
    const stateBefore = scenario.app.getState()
    const fault = injectWriteFault(scenario.app.services, { writeIndex, isCrash })
    const [outcome] = await Promise.allSettled([operate(scenario)])
    await advanceTime()
    if (!fault.hasOccurred) {
      expect([outcome.status, writeIndex > 0]).toEqual(['fulfilled', true])
      return
    }
    if (outcome.status === 'rejected') expect(store.ERROR_CODES).toContain(outcome.reason.code)
    expectConsistentLog(scenario.app)

    const app = await scenario.app.restart({ isOnline: false })
    expectConsistentLog(app)
    expectNoOrphans(app.services.disk)
    await verify({ app, stateBefore, outcome })
  }
}

const dispatchThunk = createThunk => scenario => scenario.app.dispatch(createThunk(scenario))

const ATOMIC_OPERATIONS = Object.entries({
  'pin in a cluster': ({ app }) => app.pinAt(20),
  'pin in a new cluster': ({ app }) => app.pinAt(900),
  undo: dispatchThunk(({ loneSpot }) => store.undoPin(loneSpot.id)),
  'delete spot': dispatchThunk(({ find }) => store.deleteSpot(find.spotId)),
  'delete find': dispatchThunk(({ privateFind }) => store.deleteFind(privateFind.id)),
  'reject find': dispatchThunk(({ find }) => store.updateFind(find.id, { verdict: 'rejected' })),
  'attach find': dispatchThunk(({ find, loneSpot }) => store.attachFind(find.id, loneSpot.id)),
  'save to library': dispatchThunk(({ privateFind }) => store.saveFindToLibrary(privateFind.id)),
  'log visit': dispatchThunk(({ loneSpot }) => store.saveVisit({ spotId: loneSpot.id })),
  'edit visit': dispatchThunk(({ visit }) => store.saveVisit({ id: visit.id, rootsDug: 2 })),
  'delete visit': dispatchThunk(({ visit }) => store.deleteVisit(visit.id)),
  'merge clusters': dispatchThunk(() => store.changeGroupRadius(200)),
  'split clusters': dispatchThunk(() => store.changeGroupRadius(25)),
  'opt out': dispatchThunk(() => store.setContribution(false)),
  wipe: dispatchThunk(() => store.deleteAllData())
})

describe.each([
  ['a crash', true],
  ['a failed write', false]
])('after %s at each write', (_, isCrash) => {
  test.each(ATOMIC_OPERATIONS)('%s is complete or absent', async (_name, operate) => {
    const referenceScenario = await createScenario()
    const summaryBefore = summarizeLog(referenceScenario.app.getState())
    await operate(referenceScenario)
    const summaryAfter = summarizeLog(referenceScenario.app.getState())
    expect(summaryAfter).not.toEqual(summaryBefore)

    await interruptEachWrite(isCrash, operate, ({ app, outcome }) => {
      const allowedSummaries =
        outcome.status === 'fulfilled' ? [summaryAfter] : [summaryBefore, summaryAfter]
      expect(allowedSummaries).toContainEqual(summarizeLog(app.getState()))
    })
  })

  test.each([
    ['at a spot', 0],
    ['at a new position', 900]
  ])('the shutter %s loses no confirmed record', async (_name, northM) => {
    const operate = ({ app }) => app.captureAt(northM)
    await interruptEachWrite(isCrash, operate, ({ app, stateBefore, outcome }) => {
      const { spots, visits } = stateBefore
      const finds = { ...stateBefore.finds }
      if (outcome.status === 'fulfilled') finds[outcome.value.id] = outcome.value
      expect(app.getState()).toMatchObject({ spots, visits })
      expect(app.getState().finds).toEqual(finds)
    })
  })

  test('every queued upload is still sent', async () => {
    const operate = ({ app }) => {
      app.services.network.setOnline(true)
      return advanceTime()
    }
    await interruptEachWrite(isCrash, operate, async ({ app }) => {
      app.services.network.setOnline(true)
      await advanceTime()
      expect(app.select(store.selectUploadSummary).doneCount).toBe(2)
    })
  })

  test('loading keeps a pin and a find that were taken before it', async () => {
    const loadingApp = await startLoadingTestStore()
    const { disk } = loadingApp.services
    const spot = await loadingApp.pinAt(0)
    const { findId } = await loadingApp.capture()
    await advanceTime()
    loadingApp.stop()

    const interruptedApp = createTestStore(createFakeServices({ disk }))
    const fault = injectWriteFault(interruptedApp.services, { writeIndex: 0, isCrash })
    await interruptedApp.dispatch(store.startApp())
    expect(fault.hasOccurred).toBe(true)

    expectConsistentLog(await interruptedApp.restart())
    expect(readTables(disk).finds[findId].spotId).toBe(spot.id)
  })
})
