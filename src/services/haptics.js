import { trigger } from 'react-native-haptic-feedback'

export const haptics = {
  playTick() {
    // The tick confirms a silent pin, so it must also play in Android's silent mode.
    trigger('impactMedium', { ignoreAndroidSystemSettings: true })
  }
}
