import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

const nativeModule = {
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn()
}
NativeModules.RNFusedLocation = nativeModule
const { location } = require('./location')

const NOW_MS = 1_800_000_000_000
const COORDS = { latitude: 38, longitude: -80, accuracy: 12, altitude: 640, altitudeAccuracy: 9 }

const emitPosition = coords =>
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { ...COORDS, ...coords },
    timestamp: 5
  })
const emitUnavailable = () =>
  DeviceEventEmitter.emit('geolocationError', { code: 2, message: 'No location provider' })

describe('watchPosition', () => {
  const onFix = jest.fn()
  const onError = jest.fn()
  let stopWatch

  beforeEach(() => {
    jest.clearAllMocks()
    jest.useFakeTimers({ now: NOW_MS })
    jest.replaceProperty(Platform, 'OS', 'ios')
    stopWatch = location.watchPosition(onFix, onError)
  })

  afterEach(() => stopWatch())

  it("requests a precise fix every second from the platform's provider", () => {
    expect(nativeModule.startObserving).toHaveBeenCalledWith({
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
      fastestInterval: 1000,
      forceLocationManager: true
    })
  })

  it("converts a position and keeps iOS's timestamp", () => {
    emitPosition()

    expect(onFix.mock.calls).toEqual([
      [{ lat: 38, lon: -80, accuracyM: 12, altitudeM: 640, timestampMs: 5 }]
    ])
  })

  it("stamps a fix with the phone's clock on Android", () => {
    jest.replaceProperty(Platform, 'OS', 'android')

    emitPosition()

    expect(onFix.mock.lastCall[0].timestampMs).toBe(NOW_MS)
  })

  it.each([{ altitude: 0 }, { altitudeAccuracy: -1 }])('reports no altitude for %j', coords => {
    emitPosition(coords)

    expect(onFix.mock.lastCall[0].altitudeM).toBeNull()
  })

  it('skips invalid coordinates', () => {
    emitPosition({ accuracy: -1 })

    expect(onFix).not.toHaveBeenCalled()
  })

  it('reports an error', () => {
    emitUnavailable()

    expect(onError.mock.lastCall[0].message).toContain('No location provider')
  })

  it('stops the native watch when unsubscribed', () => {
    stopWatch()

    expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1)
  })
})
