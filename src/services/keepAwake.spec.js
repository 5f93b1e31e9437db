import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'

import { keepAwake } from './keepAwake'

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn()
}))

beforeEach(() => jest.clearAllMocks())

describe('setKeepAwake', () => {
  it('prevents the screen timeout', () => {
    keepAwake.setKeepAwake(true)

    expect(activateKeepAwake).toHaveBeenCalledTimes(1)
    expect(deactivateKeepAwake).not.toHaveBeenCalled()
  })

  it('allows the screen timeout', () => {
    keepAwake.setKeepAwake(false)

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
    expect(activateKeepAwake).not.toHaveBeenCalled()
  })
})
