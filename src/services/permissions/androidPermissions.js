import { Platform } from 'react-native'
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions'

const SCOPED_STORAGE_API_LEVEL = 29

function getSystemPermissions(name) {
  const { ANDROID } = PERMISSIONS
  return {
    camera: [ANDROID.CAMERA],
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    // Scoped storage lets an app add photos with no permission.
    photoLibrary:
      Platform.Version >= SCOPED_STORAGE_API_LEVEL
        ? []
        : [ANDROID.WRITE_EXTERNAL_STORAGE, ANDROID.READ_EXTERNAL_STORAGE]
  }[name]
}

function convertResults(results) {
  const values = Object.values(results)
  if (values.every(result => result === RESULTS.GRANTED)) return 'granted'
  if (results[PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION] === RESULTS.GRANTED) return 'approximate'
  // The library's DENIED means that the prompt can still be shown.
  return values.includes(RESULTS.DENIED) ? 'undetermined' : 'denied'
}

export function createAndroidPermissions() {
  // Only a request reveals that Android no longer shows the prompt. This is not persisted, because
  // Android resets the permissions of an app that is unused between seasons.
  const blockedNames = new Set()

  return {
    async checkPermission(name) {
      const status = convertResults(await checkMultiple(getSystemPermissions(name)))
      return status === 'undetermined' && blockedNames.has(name) ? 'denied' : status
    },

    async requestPermission(name) {
      const status = convertResults(await requestMultiple(getSystemPermissions(name)))
      if (status === 'denied') blockedNames.add(name)
      else blockedNames.delete(name)
      return status
    }
  }
}
