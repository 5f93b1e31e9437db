import { isValidPosition } from '../../storage'

export const MAX_FIX_AGE_MS = 10_000

/** Some providers report 0, 0 when they have no position. */
export const isUsableFix = fix => isValidPosition(fix) && !(fix.lat === 0 && fix.lon === 0)

/** Returns the age of `fix` at `nowMs`; Infinity if it is stale. */
export function getFixAgeMs(fix, nowMs) {
  const offsetMs = nowMs - fix.timestampMs
  // A timestamp far in the future belongs to a fix that was cached before the clock was set back.
  return Math.abs(offsetMs) <= MAX_FIX_AGE_MS ? Math.max(0, offsetMs) : Infinity
}
