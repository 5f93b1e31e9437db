import { selectCanUseLocation } from '../permissions'
import { selectIsForeground } from '../runtime'
import { createFixTracker } from './fixTracker'

const RESTART_DELAY_MS = 2000

/**
 * Runs the one native watch while it is started, has a consumer, and the app is in the foreground
 * with location permission.
 */
export function createPositionWatcher(store, services) {
  const { receiveFix, clearFix } = createFixTracker(store)
  const consumers = new Set()
  let isStarted = false
  let nativeWatch = null
  let restartTimer = null

  function startNativeWatch() {
    // Assigned first because a callback may run, and re-enter updateWatch, before the call returns.
    const watch = { stop: null }
    nativeWatch = watch
    watch.stop = services.location.watchPosition(receiveFix, scheduleRestart)
    if (nativeWatch !== watch) watch.stop()
  }

  function stopNativeWatch() {
    clearTimeout(restartTimer)
    restartTimer = null
    nativeWatch?.stop?.()
    nativeWatch = null
  }

  function scheduleRestart() {
    restartTimer ??= setTimeout(() => {
      stopNativeWatch()
      updateWatch()
    }, RESTART_DELAY_MS)
  }

  function updateWatch() {
    const state = store.getState()
    const isAllowed = isStarted && selectIsForeground(state) && selectCanUseLocation(state)
    if (!isAllowed || consumers.size === 0) stopNativeWatch()
    else if (!nativeWatch) startNativeWatch()
    // The expiry timer does not run in the background.
    if (!isAllowed) clearFix()
  }

  /** Registers a consumer, and returns the idempotent function that releases it. */
  function addConsumer() {
    const consumer = {}
    consumers.add(consumer)
    updateWatch()
    return () => {
      consumers.delete(consumer)
      updateWatch()
    }
  }

  /** Returns the function that stops the watcher. */
  function startWatcher() {
    isStarted = true
    const unsubscribe = store.subscribe(updateWatch)
    updateWatch()
    return () => {
      isStarted = false
      unsubscribe()
      updateWatch()
    }
  }

  return { addConsumer, startWatcher }
}
