import { useCallback, useEffect, useRef, useState } from 'react'
import { useStore } from 'react-redux'

import { useServices } from '../../../hooks'
import { selectSettings } from '../../../store'
import { createDetectionFeed } from '../createDetectionFeed'

/**
 * Returns the detection feed and the camera's `onDetection` handler, which also plays the chime.
 * The feed is cleared when `isScanning` ends, and frames still in flight then are ignored.
 */
export function useDetectionFeed(isScanning) {
  const { chime } = useServices()
  const store = useStore()
  const [feed] = useState(createDetectionFeed)
  const isScanningRef = useRef(false)

  useEffect(() => {
    isScanningRef.current = isScanning
    return () => {
      isScanningRef.current = false
      feed.reset()
    }
  }, [isScanning, feed])

  const handleDetection = useCallback(
    detection => {
      if (!isScanningRef.current) return
      const { threshold, chimeOn, chimeVolume } = selectSettings(store.getState())
      const timestampMs = performance.now()
      const isChimeDue = feed.pushDetection(detection, { threshold, timestampMs })
      if (isChimeDue && chimeOn) chime.playChime(chimeVolume)
    },
    [chime, feed, store]
  )

  return { feed, handleDetection }
}
