import {
  captureFind,
  createAppStore,
  pinSpot,
  startApp,
  stopApp,
  watchPosition
} from '../../src/store'
import { createFakeServices, DEFAULT_POSITION } from './createFakeServices'
import { offsetPosition } from './positions'

/** Returns the position `northM` meters north of DEFAULT_POSITION. */
export const getPositionAt = northM => offsetPosition(DEFAULT_POSITION, northM)

/** A store over fake services, with shortcuts for common user actions. It is not started. */
export function createTestStore(services = createFakeServices()) {
  const store = createAppStore(services)
  const { dispatch, getState } = store

  function moveTo(northM, fields) {
    const releaseWatch = dispatch(watchPosition())
    services.location.emitFix({ ...getPositionAt(northM), ...fields })
    releaseWatch()
  }

  const capture = () =>
    dispatch(captureFind({ capturePhoto: services.camera.capturePhoto, peakConfidence: 0.9 }))

  return {
    ...store,
    services,
    moveTo,
    capture,
    select: (selector, ...parameters) => selector(getState(), ...parameters),
    stop: () => dispatch(stopApp()),
    /** Resolves once `predicate(state)` is true. */
    waitUntil: predicate =>
      new Promise(resolve => {
        const checkState = () => {
          if (!predicate(getState())) return
          unsubscribe()
          resolve()
        }
        const unsubscribe = store.subscribe(checkState)
        checkState()
      }),
    pinAt(northM, fields) {
      moveTo(northM, fields)
      return dispatch(pinSpot())
    },
    /** Resolves to the find once it is linked to a spot. */
    async captureAt(northM) {
      moveTo(northM)
      const { findId, locationResult } = await capture()
      await locationResult
      return getState().finds[findId]
    },
    /** Stops this store, and starts another one on the same disk. */
    restart(options) {
      dispatch(stopApp())
      const permissions = services.permissions.statuses
      return startTestStore({ disk: services.disk, permissions, ...options })
    }
  }
}

/** Resolves to a test store whose log has loaded. `options` go to createFakeServices. */
export async function startTestStore(options) {
  const app = createTestStore(createFakeServices(options))
  await app.dispatch(startApp())
  return app
}

/**
 * Resolves to a test store whose settings have loaded and whose log has not. Its `finishLoading`
 * resumes the load and resolves when it is complete.
 */
export async function startLoadingTestStore(options) {
  const app = createTestStore(createFakeServices(options))
  let resumeLoad
  const loadPaused = new Promise(resolvePaused => {
    app.services.faults.setInterceptor(operation => {
      if (operation !== 'storage.getAllKeys') return undefined
      resolvePaused()
      return new Promise(resolve => (resumeLoad = resolve))
    })
  })
  const pendingStart = app.dispatch(startApp())
  await loadPaused
  app.services.faults.clear()
  return {
    ...app,
    finishLoading() {
      resumeLoad()
      return pendingStart
    }
  }
}
