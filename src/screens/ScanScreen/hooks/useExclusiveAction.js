import { useRef, useState } from 'react'

/** Returns `[runAction, isPending]`. `runAction` does nothing while an earlier `action` is pending. */
export function useExclusiveAction(action) {
  const [isPending, setIsPending] = useState(false)
  // A second tap can arrive before the state update has rendered.
  const isPendingRef = useRef(false)

  async function runAction() {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setIsPending(true)
    try {
      await action()
    } finally {
      isPendingRef.current = false
      setIsPending(false)
    }
  }

  return [runAction, isPending]
}
