import { getRemainingDelayMs } from '../../upload'
import { selectIsForeground, selectIsLogReady, selectIsOnline, selectIsReadOnly } from '../runtime'
import { attemptUpload } from './actions/attemptUpload'
import { selectPendingUploads } from './uploadsSlice'

const WRITE_RETRY_DELAY_MS = 60_000

/** The items that may be sent now or after their backoff, or null while no attempt may start. */
function selectSendableUploads(state) {
  const canUpload =
    state.settings.contributeImages &&
    selectIsLogReady(state) &&
    !selectIsReadOnly(state) &&
    selectIsOnline(state) &&
    selectIsForeground(state)
  return canUpload ? selectPendingUploads(state) : null
}

/**
 * Sends queued items one at a time, and aborts the request of an item that leaves the store.
 * Returns the function that stops it.
 */
export function startUploadRunner(store) {
  let activeAttempt = null
  let scheduledItems = null
  let timer = null
  let isStopped = false

  function scheduleNextAttempt() {
    clearTimeout(timer)
    scheduledItems = selectSendableUploads(store.getState())
    if (isStopped || !scheduledItems?.length) return
    const delaysMs = scheduledItems.map(item => getRemainingDelayMs(item, Date.now()))
    const shortestDelayMs = delaysMs.reduce((a, b) => Math.min(a, b))
    if (shortestDelayMs > 0) timer = setTimeout(scheduleNextAttempt, shortestDelayMs)
    else runAttempt(scheduledItems[delaysMs.indexOf(0)].id)
  }

  async function runAttempt(id) {
    const controller = new AbortController()
    activeAttempt = { id, controller }
    const hasWriteFailed = await store.dispatch(attemptUpload(id, controller.signal)).then(
      () => false,
      () => !controller.signal.aborted
    )
    activeAttempt = null
    if (hasWriteFailed) {
      // The item is still due, so scheduling at once would loop for as long as writes fail.
      scheduledItems = selectSendableUploads(store.getState())
      timer = setTimeout(scheduleNextAttempt, WRITE_RETRY_DELAY_MS)
    } else {
      scheduleNextAttempt()
    }
  }

  function handleStateChange() {
    const state = store.getState()
    if (!activeAttempt) {
      if (selectSendableUploads(state) !== scheduledItems) scheduleNextAttempt()
    } else if (!state.uploads[activeAttempt.id]) {
      activeAttempt.controller.abort()
    }
  }

  const unsubscribe = store.subscribe(handleStateChange)
  scheduleNextAttempt()

  return () => {
    isStopped = true
    unsubscribe()
    clearTimeout(timer)
    activeAttempt?.controller.abort()
  }
}
