import { trigger } from 'react-native-haptic-feedback'

import { haptics } from './haptics'

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))

describe('playTick', () => {
  it("plays one impact, also in Android's silent mode", () => {
    haptics.playTick()

    expect(trigger.mock.calls).toEqual([['impactMedium', { ignoreAndroidSystemSettings: true }]])
  })
})
