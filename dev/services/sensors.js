import { device } from '../device'

const FIX_INTERVAL_MS = 1000
const ORIENTATION_INTERVAL_MS = 200
const APPROXIMATE_ACCURACY_M = 2000

/** Calls `report` soon, whenever one of the device's `keys` changes, and every `intervalMs`. */
function reportContinuously(keys, intervalMs, report) {
  const timeout = setTimeout(report)
  const interval = setInterval(report, intervalMs)
  const unsubscribers = keys.map(key => device.watch(key, report))
  return () => {
    clearTimeout(timeout)
    clearInterval(interval)
    unsubscribers.forEach(unsubscribe => unsubscribe())
  }
}

export const location = {
  watchPosition: onFix =>
    reportContinuously(['hasFix', 'lat', 'lon', 'accuracyM'], FIX_INTERVAL_MS, () => {
      const { hasFix, lat, lon, accuracyM, location: permission } = device.getState()
      if (!hasFix) return
      onFix({
        lat,
        lon,
        accuracyM: permission === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
        altitudeM: 812,
        timestampMs: Date.now()
      })
    })
}

/** Returns the rotation of a phone whose top edge points to a magnetic heading and is raised. */
function createQuaternion({ headingDegrees, pitchDegrees }) {
  const halfYaw = (-headingDegrees * Math.PI) / 360
  const halfPitch = (pitchDegrees * Math.PI) / 360
  return {
    x: Math.cos(halfYaw) * Math.sin(halfPitch),
    y: Math.sin(halfYaw) * Math.sin(halfPitch),
    z: Math.sin(halfYaw) * Math.cos(halfPitch),
    w: Math.cos(halfYaw) * Math.cos(halfPitch)
  }
}

export const orientation = {
  watchOrientation: (onSample, onUnavailable) =>
    reportContinuously(
      ['hasCompass', 'headingDegrees', 'pitchDegrees'],
      ORIENTATION_INTERVAL_MS,
      () => {
        const state = device.getState()
        if (state.hasCompass) onSample(createQuaternion(state))
        else onUnavailable()
      }
    )
}
