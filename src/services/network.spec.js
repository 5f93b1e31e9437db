import { DeviceEventEmitter, NativeModules } from 'react-native'

// The library's JavaScript is real, because it is what would make the reachability request.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  addListener: jest.fn(),
  removeListeners: jest.fn()
}
const { createNetwork } = require('./network')

const emitOffline = () =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false })

describe('watchConnection', () => {
  let onChange
  let stopWatch

  beforeEach(async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'))
    onChange = jest.fn()
    stopWatch = createNetwork().watchConnection(onChange)
    await new Promise(resolve => setImmediate(resolve))
  })

  afterEach(() => stopWatch())

  it('reports the current state first', () => {
    expect(onChange).toHaveBeenNthCalledWith(1, true)
  })

  it('reports a lost connection', () => {
    emitOffline()

    expect(onChange).toHaveBeenLastCalledWith(false)
  })

  it('makes no reachability request', () => {
    expect(fetch).not.toHaveBeenCalled()
  })

  it('stops reporting after unsubscribing', () => {
    stopWatch()
    emitOffline()

    expect(onChange).not.toHaveBeenCalledWith(false)
  })
})
