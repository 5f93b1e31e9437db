import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  RESULTS
} from 'react-native-permissions'

const SYSTEM_PERMISSIONS = {
  camera: PERMISSIONS.IOS.CAMERA,
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  photoLibrary: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
}

// The library's DENIED means that the prompt can still be shown.
const STATUSES = {
  [RESULTS.DENIED]: 'undetermined',
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.BLOCKED]: 'denied',
  [RESULTS.UNAVAILABLE]: 'denied'
}

async function convertResult(name, result) {
  const status = STATUSES[result]
  if (name !== 'location' || status !== 'granted') return status
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate'
}

export const iosPermissions = {
  checkPermission: async name => convertResult(name, await check(SYSTEM_PERMISSIONS[name])),
  requestPermission: async name => convertResult(name, await request(SYSTEM_PERMISSIONS[name]))
}
