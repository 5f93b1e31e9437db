import { Platform } from 'react-native'
import Sound from 'react-native-sound'

export function createChime() {
  // Ambient follows the silent switch, and applies only to sounds that are created afterwards.
  // Android needs mixWithOthers to leave music playing. On iOS, Ambient mixes by itself, and the
  // flag adds a Bluetooth option that is invalid for this category.
  Sound.setCategory('Ambient', Platform.OS === 'android')
  const sound = new Sound('chime.wav', Sound.MAIN_BUNDLE)

  return {
    playChime(volume) {
      sound.setVolume(volume)
      sound.play()
    }
  }
}
