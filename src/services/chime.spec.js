import { Platform } from 'react-native'
import Sound from 'react-native-sound'

import { createChime } from './chime'

jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => ({ setVolume: jest.fn(), play: jest.fn() })),
    { MAIN_BUNDLE: '/bundle', setCategory: jest.fn() }
  )
)

const getCallOrder = mockFunction => mockFunction.mock.invocationCallOrder[0]

beforeEach(() => jest.clearAllMocks())

describe('chime', () => {
  it.each([
    ['android', true],
    ['ios', false]
  ])('uses the Ambient category on %s with mixWithOthers %s', (platform, mixWithOthers) => {
    jest.replaceProperty(Platform, 'OS', platform)

    createChime()

    expect(Sound.setCategory).toHaveBeenCalledWith('Ambient', mixWithOthers)
  })

  it('loads the bundled file after setting the category', () => {
    createChime()

    expect(Sound).toHaveBeenCalledWith('chime.wav', '/bundle')
    expect(getCallOrder(Sound)).toBeGreaterThan(getCallOrder(Sound.setCategory))
  })

  it('sets the volume before playing', () => {
    createChime().playChime(0.4)

    const sound = Sound.mock.results[0].value
    expect(sound.setVolume).toHaveBeenCalledWith(0.4)
    expect(getCallOrder(sound.play)).toBeGreaterThan(getCallOrder(sound.setVolume))
  })
})
