const BACKOFF_MS = [1, 5, 30, 120].map(minutes => minutes * 60_000)
const MAX_ATTEMPTS = BACKOFF_MS.length + 1
const PERMANENT_ERROR_CODES = ['rejected', 'file-missing']

/** Returns `item` after an attempt that ended at `nowMs`; `errorCode` is null for success. */
export function applyAttemptResult(item, errorCode, nowMs) {
  const attempts = item.attempts + 1
  const attemptedItem = { ...item, attempts, lastError: errorCode, nextAttemptAt: null }
  if (errorCode === null) return { ...attemptedItem, state: 'done', strippedPath: null }
  if (attempts >= MAX_ATTEMPTS || PERMANENT_ERROR_CODES.includes(errorCode)) {
    return { ...attemptedItem, state: 'failed' }
  }
  const nextAttemptAt = new Date(nowMs + BACKOFF_MS[attempts - 1]).toISOString()
  return { ...attemptedItem, state: 'queued', nextAttemptAt }
}

/** Returns the time until `item` may be sent; 0 when it is due. */
export function getRemainingDelayMs(item, nowMs) {
  if (item.nextAttemptAt === null) return 0
  const delayMs = Date.parse(item.nextAttemptAt) - nowMs
  // A delay longer than the item's backoff means that the clock was set back.
  return delayMs > 0 && delayMs <= BACKOFF_MS[item.attempts - 1] ? delayMs : 0
}
