import { getBatteryLevel } from 'react-native-device-info'

import { createDevice } from './device'

jest.mock('react-native-device-info', () => ({
  getBatteryLevel: jest.fn(),
  getVersion: () => '1.2.3'
}))

describe('device', () => {
  it("has the native build's version", () => {
    expect(createDevice().appVersion).toBe('1.2.3')
  })

  it.each([
    [0.12, 0.12],
    [-1, null],
    [0, null]
  ])('reports the native battery level %s as %s', async (nativeLevel, expected) => {
    getBatteryLevel.mockResolvedValue(nativeLevel)

    expect(await createDevice().getBatteryLevel()).toBe(expected)
  })
})
