import { useRef, useState } from 'react'

/**
 * Returns `[runAction, isPending]`. `runAction` does nothing while an earlier `action` is running.
 * `isPending` turns true after `pendingDelayMs`, so a quicker action shows no progress indicator.
 */
export function useExclusiveAction(action, { pendingDelayMs = 0 } = {}) {
  const [isPending, setIsPending] = useState(false)
  const isRunning = useRef(false)

  async function runAction() {
    if (isRunning.current) return
    isRunning.current = true
    const timer = setTimeout(() => setIsPending(true), pendingDelayMs)
    try {
      await action()
    } finally {
      clearTimeout(timer)
      isRunning.current = false
      setIsPending(false)
    }
  }

  return [runAction, isPending]
}
