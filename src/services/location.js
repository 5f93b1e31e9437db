import { Platform } from 'react-native'
import Geolocation from 'react-native-geolocation-service'

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // Google's fused provider requires Play services and can open a settings dialog.
  forceLocationManager: true
}

function convertPosition({ coords, timestamp }) {
  // A missing altitude is 0 on Android and has a negative accuracy on iOS.
  const hasAltitude = coords.altitude !== 0 && coords.altitudeAccuracy >= 0
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: hasAltitude ? coords.altitude : null,
    // A fix's age is measured against the phone's clock. Android delivers only new fixes, stamped
    // with satellite time. iOS uses the phone's clock, and can start with an old, cached fix.
    timestampMs: Platform.OS === 'android' ? Date.now() : timestamp
  }
}

export const location = {
  watchPosition(onFix, onError) {
    function handlePosition(position) {
      // iOS marks invalid coordinates with a negative accuracy.
      if (position.coords.accuracy >= 0) onFix(convertPosition(position))
    }

    // The store restarts the watch after an error. Android needs that: a watch that starts while
    // location is off stays silent after it is turned on.
    function handleError({ code, message }) {
      onError(new Error(`Position watch failed with code ${code}: ${message}`))
    }

    const watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS)
    return () => Geolocation.clearWatch(watchId)
  }
}
