import { Platform } from 'react-native'
import {
  orientation as orientationStream,
  SensorTypes,
  setUpdateIntervalForType
} from 'react-native-sensors'

const UPDATE_INTERVAL_MS = 66

function convertSample({ qx, qy, qz, qw }) {
  if (Platform.OS === 'android') return { x: qx, y: qy, z: qz, w: qw }
  // The iOS world axes are north, west, up. A quarter turn about z makes them east, north, up.
  return {
    x: Math.SQRT1_2 * (qx - qy),
    y: Math.SQRT1_2 * (qy + qx),
    z: Math.SQRT1_2 * (qz + qw),
    w: Math.SQRT1_2 * (qw - qz)
  }
}

export const orientation = {
  watchOrientation(onSample, onUnavailable) {
    let isWatching = true
    let hasStarted = false

    setUpdateIntervalForType(SensorTypes.orientation, UPDATE_INTERVAL_MS)
    const subscription = orientationStream.subscribe({
      next(sample) {
        hasStarted = true
        if (isWatching) onSample(convertSample(sample))
        else subscription.unsubscribe()
      },
      error() {
        if (isWatching) onUnavailable()
      }
    })

    return () => {
      isWatching = false
      // Unsubscribing during the library's availability check would leave the sensor on, so a
      // watch that has had no sample unsubscribes on its first one.
      if (hasStarted) subscription.unsubscribe()
    }
  }
}
