import { useEffect, useState } from 'react'

import { useIsScreenActive } from './useIsScreenActive'
import { useServices } from './useServices'

/**
 * Watches the orientation sensor while the enclosing screen is active. `quaternion` is null until
 * the first sample. Every sample re-renders the caller, so call this in a leaf component.
 */
export function useOrientation() {
  const { orientation } = useServices()
  const isActive = useIsScreenActive()
  const [reading, setReading] = useState({ quaternion: null, isAvailable: true })

  useEffect(() => {
    if (!isActive) return
    return orientation.watchOrientation(
      quaternion => setReading({ quaternion, isAvailable: true }),
      () => setReading({ quaternion: null, isAvailable: false })
    )
  }, [isActive, orientation])

  return reading
}
