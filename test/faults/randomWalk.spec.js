import { ERROR_CODES, selectAllUploads } from '../../src/store'
import { createJpeg } from '../support/createJpeg'
import { setUpFakeTimers } from '../support/fakeTimers'
import { createRandom } from '../support/positions'
import { startLoadingTestStore } from '../support/startTestStore'
import { expectConsistentLog, expectNoOrphans } from './invariants'
import { createModel, SCAN_ACTIONS, USER_ACTIONS } from './userActions'
import { injectWriteFault } from './writeFaults'

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8]
const STEP_COUNT = 300
const HOUR_MS = 3_600_000
// Matches every position of the walk, and the metadata of createJpeg's output.
const COORDINATE_PATTERN = /37\.8\d|81\.23|Exif/

let jpegWithCoordinates

beforeAll(async () => {
  jpegWithCoordinates = await createJpeg({ width: 8, height: 8 })
})

const advanceTime = setUpFakeTimers()

afterEach(() => jest.restoreAllMocks())

/** Records, for each request, whether consent covered it and what it sent. */
function recordRequests({ app, model, requests }) {
  const { uploader, disk } = app.services
  const { uploadImage } = uploader
  uploader.uploadImage = (name, options) => {
    const { findId } = app.select(selectAllUploads).find(item => item.strippedPath === name)
    requests.push({
      hasConsent: model.consentedFindIds.has(findId) || Boolean(model.isCapturingWithConsent),
      text: name + Buffer.from(disk.files.get(name)).toString('latin1')
    })
    return uploadImage(name, options)
  }
}

async function runAction(walk, action) {
  await action(walk).catch(error => {
    if (!ERROR_CODES.includes(error.code)) throw error
    walk.errorMessages.push(error.message)
  })
}

/** Starts the app, sometimes with a pin or a capture before the log has loaded. */
async function restartApp(walk) {
  const services = walk.app?.services
  walk.app?.stop()
  walk.app = await startLoadingTestStore({
    disk: services?.disk,
    permissions: services?.permissions.statuses,
    isOnline: false
  })
  walk.app.services.camera.resizedBytes = jpegWithCoordinates
  recordRequests(walk)
  for (let count = walk.pick([0, 0, 1, 2]); count > 0; count--) {
    await runAction(walk, walk.pick(SCAN_ACTIONS))
    await advanceTime(1000)
  }
  await walk.app.finishLoading()
  await Promise.all(walk.pendingTasks.splice(0))
  expectNoOrphans(walk.app.services.disk)
}

async function actWithoutFault(walk) {
  await runAction(walk, walk.pick(USER_ACTIONS))
  await Promise.all(walk.pendingTasks.splice(0))
}

async function actWithFault(walk) {
  const isCrash = walk.pick([true, false])
  injectWriteFault(walk.app.services, {
    writeIndex: walk.pick([0, 0, 1, 2, 3, 4, 5, 6, 8]),
    isCrash
  })
  await actWithoutFault(walk)
  await advanceTime()
  if (isCrash) await restartApp(walk)
  else walk.app.services.faults.clear()
}

function changePermission({ app: { services }, pick }) {
  services.appState.setForeground(false)
  const name = pick(['location', 'photoLibrary'])
  services.permissions.statuses[name] = pick([
    'granted',
    'granted',
    'granted',
    'denied',
    'undetermined'
  ])
  services.appState.setForeground(true)
}

function changeNetwork({ app: { services }, pick }) {
  services.uploader.outcome = pick(['success', 'success', 'server-unavailable', 'rejected', 'hang'])
  services.network.setOnline(pick([true, true, false]))
}

const changeClock = ({ pick }) => jest.setSystemTime(Date.now() + pick([-72, -1, 1, 72]) * HOUR_MS)

const STEPS = [
  ...Array(10).fill(actWithoutFault),
  ...Array(4).fill(actWithFault),
  ...Array(3).fill(changeNetwork),
  changePermission,
  changeClock,
  restartApp
]

function expectConfirmedRecords({ app, model }) {
  for (const table of ['spots', 'finds', 'visits']) {
    const records = app.getState()[table]
    expect(Object.keys(records).sort()).toEqual(Object.keys(model[table]).sort())
    expect(records).toMatchObject(model[table])
  }
}

test.each(SEEDS)('a random walk with seed %i keeps every invariant', async seed => {
  const consoleSpies = ['log', 'info', 'warn', 'error'].map(method => jest.spyOn(console, method))
  const random = createRandom(seed)
  const walk = {
    app: null,
    model: createModel(),
    pick: values => values[Math.floor(random() * values.length)],
    pendingTasks: [],
    requests: [],
    errorMessages: []
  }

  await restartApp(walk)
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await walk.pick(STEPS)(walk)
    await advanceTime(walk.pick([0, 1000, 20_000, HOUR_MS]))
    expectConfirmedRecords(walk)
    expectConsistentLog(walk.app)
  }

  expect(walk.requests.length).toBeGreaterThan(0)
  expect(walk.requests.filter(request => !request.hasConsent)).toEqual([])
  const emittedTexts = [
    ...walk.requests.map(request => request.text),
    ...walk.errorMessages,
    JSON.stringify(consoleSpies.map(spy => spy.mock.calls))
  ]
  expect(emittedTexts.filter(text => COORDINATE_PATTERN.test(text))).toEqual([])
})
