import { getFixAgeMs, isUsableFix, MAX_FIX_AGE_MS } from './fixAge'
import { fixChanged, selectFix } from './positionSlice'

/** Keeps the newest fresh fix in the store. A timer expires it, so clock changes have no effect. */
export function createFixTracker(store) {
  let expiryTimer = null

  function clearFix() {
    clearTimeout(expiryTimer)
    if (selectFix(store.getState())) store.dispatch(fixChanged(null))
  }

  function receiveFix(fix) {
    if (!isUsableFix(fix)) return
    const ageMs = getFixAgeMs(fix, Date.now())
    if (ageMs > MAX_FIX_AGE_MS) return
    clearTimeout(expiryTimer)
    // A fix that is exactly MAX_FIX_AGE_MS old is still current.
    expiryTimer = setTimeout(clearFix, MAX_FIX_AGE_MS - ageMs + 1)
    store.dispatch(fixChanged({ ...fix }))
  }

  return { receiveFix, clearFix }
}
