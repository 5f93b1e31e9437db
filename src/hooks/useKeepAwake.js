import { useEffect } from 'react'

import { useServices } from './useServices'

// One screen can acquire the wake lock before the previous screen has released it.
let holderCount = 0

/** Prevents the screen timeout while `isEnabled`. */
export function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices()
  useEffect(() => {
    if (!isEnabled) return
    holderCount += 1
    keepAwake.setKeepAwake(true)
    return () => {
      holderCount -= 1
      keepAwake.setKeepAwake(holderCount > 0)
    }
  }, [isEnabled, keepAwake])
}
