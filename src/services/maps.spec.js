import { Linking, Platform } from 'react-native'

import { maps } from './maps'

const SPOT = { lat: 38.12345678, lon: -80.5, label: 'Below the big poplar' }

describe('openCoordinates', () => {
  it.each([
    ['android', 'geo:38.123457,-80.500000?q=38.123457,-80.500000'],
    ['ios', 'maps://?ll=38.123457,-80.500000&q=38.123457,-80.500000']
  ])('hands over only the coordinates on %s', async (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform)

    await maps.openCoordinates(SPOT)

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl)
  })

  it('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'))

    await expect(maps.openCoordinates(SPOT)).rejects.toThrow('No Activity found')
  })
})
