const HALF = Math.SQRT1_2
const IDENTITY = { qx: 0, qy: 0, qz: 0, qw: 1 }

/** Runs the real library over a mocked native module. It caches availability, hence the reset. */
function startWatch({ platform = 'android', isAvailable = true } = {}) {
  jest.resetModules()
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native')
  jest.replaceProperty(Platform, 'OS', platform)
  const sensor = {
    isAvailable: () => (isAvailable ? Promise.resolve() : Promise.reject(new Error('No sensor'))),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn()
  }
  NativeModules.RNSensorsOrientation = sensor
  const onSample = jest.fn()
  const onUnavailable = jest.fn()
  const stopWatch = require('./orientation').orientation.watchOrientation(onSample, onUnavailable)

  async function emitSample(sample) {
    await new Promise(resolve => setImmediate(resolve))
    DeviceEventEmitter.emit('RNSensorsOrientation', sample)
  }
  return { sensor, onSample, onUnavailable, stopWatch, emitSample }
}

describe('watchOrientation', () => {
  it('sets the interval before the sensor starts', () => {
    const { sensor } = startWatch()

    expect(sensor.setUpdateInterval).toHaveBeenCalledWith(66)
    expect(sensor.startUpdates).not.toHaveBeenCalled()
  })

  it("passes Android's quaternion through", async () => {
    const { onSample, emitSample } = startWatch()

    await emitSample({ qx: 0.1, qy: 0.7, qz: -0.5, qw: 0.5 })

    expect(onSample).toHaveBeenCalledWith({ x: 0.1, y: 0.7, z: -0.5, w: 0.5 })
  })

  it.each([
    ['flat with its top to the west', IDENTITY, [0, 0, HALF, HALF]],
    ['flat with its top to the north', { qx: 0, qy: 0, qz: -HALF, qw: HALF }, [0, 0, 0, 1]],
    ['upright, facing north', { qx: 0.5, qy: -0.5, qz: -0.5, qw: 0.5 }, [HALF, 0, 0, HALF]]
  ])('converts an iPhone that is %s', async (_, sample, expected) => {
    const { onSample, emitSample } = startWatch({ platform: 'ios' })

    await emitSample(sample)

    const [x, y, z, w] = expected.map(value => expect.closeTo(value, 9))
    expect(onSample).toHaveBeenCalledWith({ x, y, z, w })
  })

  it('reports a missing sensor', async () => {
    const { onUnavailable, emitSample } = startWatch({ isAvailable: false })

    await emitSample(IDENTITY)

    expect(onUnavailable).toHaveBeenCalledTimes(1)
  })

  it('stops the sensor', async () => {
    const { sensor, stopWatch, emitSample } = startWatch()

    await emitSample(IDENTITY)
    stopWatch()

    expect(sensor.stopUpdates).toHaveBeenCalledTimes(1)
  })

  it('stops the sensor when the watch ends during the availability check', async () => {
    const { sensor, onSample, stopWatch, emitSample } = startWatch()

    stopWatch()
    await emitSample(IDENTITY)

    expect(sensor.stopUpdates).toHaveBeenCalledTimes(1)
    expect(onSample).not.toHaveBeenCalled()
  })
})
