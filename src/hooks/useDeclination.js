import { useRef } from 'react'
import { useSelector } from 'react-redux'

import { getDeclinationDegrees } from '../geo'
import { selectFix } from '../store'

// Declination changes by less than 0.1° over this distance in the plant's range.
const REUSE_DISTANCE_DEGREES = 0.05

function isNear(a, b) {
  return Math.abs(a.lat - b.lat) + Math.abs(a.lon - b.lon) < REUSE_DISTANCE_DEGREES
}

/** Returns the magnetic declination in degrees at the latest fix, or null before the first one. */
export function useDeclination() {
  const cache = useRef(null)
  return useSelector(state => {
    const fix = selectFix(state)
    if (fix && !(cache.current && isNear(fix, cache.current.fix))) {
      cache.current = { fix, degrees: getDeclinationDegrees(fix, fix.timestampMs) }
    }
    return cache.current?.degrees ?? null
  })
}
