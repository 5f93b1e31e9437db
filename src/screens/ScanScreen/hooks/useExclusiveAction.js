import { useRef, useState } from 'react'

/** Returns `[run, isPending]`. `run` does nothing while an earlier `action` is pending. */
export function useExclusiveAction(action) {
  const [isPending, setIsPending] = useState(false)
  // A second tap can arrive before the state update has rendered.
  const isPendingRef = useRef(false)

  async function run() {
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

  return [run, isPending]
}
