import { selectCanUseLocation } from '../../permissions'
import { selectIsForeground } from '../../runtime'
import { selectFix } from '../positionSlice'
import { watchPosition } from './watchPosition'

const FIX_TIMEOUT_MS = 8000
const NO_FIX = { fix: null, wasSuspended: false }

/** Returns the result that `state` determines, or null if a fix may still arrive. */
function getFixResult(state) {
  if (!selectCanUseLocation(state)) return NO_FIX
  if (!selectIsForeground(state)) return { fix: null, wasSuspended: true }
  const fix = selectFix(state)
  return fix && { fix, wasSuspended: false }
}

/**
 * Resolves to `{ fix, wasSuspended }` with the current fix, or keeps GPS on for up to 8 s to get
 * one. `fix` is null on timeout, without permission, or when the app leaves the foreground.
 */
export const waitForFix =
  () =>
  async (dispatch, getState, { session, subscribe }) => {
    const currentResult = getFixResult(getState())
    if (currentResult) return currentResult

    let resolveResult
    const pendingResult = new Promise(resolve => {
      resolveResult = resolve
    })
    const cancelWait = () => resolveResult(NO_FIX)
    const timer = setTimeout(cancelWait, FIX_TIMEOUT_MS)
    const unsubscribe = subscribe(() => {
      const result = getFixResult(getState())
      if (result) resolveResult(result)
    })
    session.stopCallbacks.add(cancelWait)
    const releaseWatch = dispatch(watchPosition())

    const result = await pendingResult
    clearTimeout(timer)
    unsubscribe()
    session.stopCallbacks.delete(cancelWait)
    releaseWatch()
    return result
  }
