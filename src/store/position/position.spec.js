import { setUpFakeTimers } from '../../../test/support/fakeTimers'
import { startTestStore } from '../../../test/support/startTestStore'
import { requestPermission, selectFix, selectPermissions, watchPosition } from '..'

const HOUR_MS = 3_600_000
const advanceTime = setUpFakeTimers()

let app
let location
let releaseWatch

async function startWatching(options) {
  app = await startTestStore(options)
  location = app.services.location
  releaseWatch = app.dispatch(watchPosition())
}

beforeEach(() => startWatching())

describe('the native watch', () => {
  test('runs until its last consumer releases it', () => {
    const releaseSecondWatch = app.dispatch(watchPosition())
    releaseWatch()
    releaseWatch()
    expect(location.isWatching()).toBe(true)
    releaseSecondWatch()
    expect(location.isWatching()).toBe(false)
  })

  test('runs only in the foreground', () => {
    app.services.appState.setForeground(false)
    expect(location.isWatching()).toBe(false)
    app.services.appState.setForeground(true)
    expect(location.isWatching()).toBe(true)
  })

  test('starts when the prompt grants permission', async () => {
    await startWatching({ permissions: { location: 'undetermined' } })
    expect(location.isWatching()).toBe(false)
    await app.dispatch(requestPermission('location'))
    expect(location.isWatching()).toBe(true)
  })

  test('starts on return from system settings with approximate permission', async () => {
    await startWatching({ permissions: { location: 'denied' } })
    app.services.appState.setForeground(false)
    app.services.permissions.statuses.location = 'approximate'
    app.services.appState.setForeground(true)
    await advanceTime()
    expect(app.select(selectPermissions).location).toBe('approximate')
    expect(location.isWatching()).toBe(true)
  })

  test('restarts once after errors', async () => {
    const startWatch = jest.spyOn(location, 'watchPosition')
    location.emitError(new Error('Position unavailable'))
    location.emitError(new Error('Position unavailable'))
    await advanceTime(10_000)
    expect(startWatch).toHaveBeenCalledTimes(1)
    expect(location.isWatching()).toBe(true)
  })

  test('ends with stopApp, which leaves no timer', () => {
    location.emitFix()
    location.emitError(new Error('Position unavailable'))
    app.stop()
    jest.runAllTicks()
    expect([location.isWatching(), jest.getTimerCount()]).toEqual([false, 0])
  })
})

describe('selectFix', () => {
  test('holds a fix until it is more than 10 s old', async () => {
    location.emitFix({ timestampMs: Date.now() - 4000 })
    await advanceTime(6000)
    expect(app.select(selectFix)).toMatchObject({ accuracyM: 12 })
    await advanceTime(1)
    expect(app.select(selectFix)).toBeNull()
  })

  test.each([
    ['0, 0', { lat: 0, lon: 0 }],
    ['a latitude of NaN', { lat: NaN }],
    ['a negative accuracy', { accuracyM: -1 }],
    ['a cached position', { timestampMs: Date.parse('2027-09-01T11:00:00.000Z') }],
    ['a timestamp in the future', { timestampMs: Date.parse('2027-09-01T13:00:00.000Z') }]
  ])('ignores %s', (_, fields) => {
    location.emitFix(fields)
    expect(app.select(selectFix)).toBeNull()
  })

  test('expires a fix on time after the clock is set back', async () => {
    location.emitFix()
    jest.setSystemTime(Date.now() - HOUR_MS)
    await advanceTime(10_001)
    expect(app.select(selectFix)).toBeNull()
  })

  test('drops the fix in the background', () => {
    location.emitFix()
    app.services.appState.setForeground(false)
    expect(app.select(selectFix)).toBeNull()
  })
})
