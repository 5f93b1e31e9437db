import { getBatteryLevel, getVersion } from 'react-native-device-info'

export function createDevice() {
  return {
    appVersion: getVersion(),

    async getBatteryLevel() {
      // An unknown level is -1, or 0 on an Android device that reports no battery.
      const level = await getBatteryLevel()
      return level > 0 ? level : null
    }
  }
}
