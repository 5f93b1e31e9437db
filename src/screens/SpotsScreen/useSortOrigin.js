import { useIsFocused } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useSelector, useStore } from 'react-redux'

import { getDistanceM } from '../../geo'
import { selectFix } from '../../store'

const OUTDATED_DISTANCE_M = 30

/**
 * The position that the list is sorted from. So that rows never move under a finger, it follows
 * GPS only once each time the screen gains focus, and not at all after `lockOrigin`. From then on
 * `isOutdated` tells the screen to offer `refreshOrigin`.
 */
export function useSortOrigin() {
  const store = useStore()
  const isFocused = useIsFocused()
  const [origin, setOrigin] = useState(() => selectFix(store.getState()))
  const isLocked = useRef(false)
  const hasFix = useSelector(state => isFocused && selectFix(state) !== null)
  const isOutdated = useSelector(state => {
    const fix = selectFix(state)
    if (!isFocused || !fix) return false
    return !origin || getDistanceM(origin, fix) > Math.max(OUTDATED_DISTANCE_M, fix.accuracyM)
  })

  const refreshOrigin = useCallback(() => setOrigin(selectFix(store.getState())), [store])
  const lockOrigin = useCallback(() => {
    isLocked.current = true
  }, [])

  useEffect(() => {
    if (!isFocused) isLocked.current = false
    if (!hasFix || isLocked.current) return
    refreshOrigin()
    lockOrigin()
  }, [isFocused, hasFix, refreshOrigin, lockOrigin])

  return { origin, isOutdated, refreshOrigin, lockOrigin }
}
