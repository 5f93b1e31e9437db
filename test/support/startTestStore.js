import {
  captureFind,
  createAppStore,
  pinSpot,
  startApp,
  stopApp,
  watchPosition
} from '../../src/store'
import { createFakeServices, DEFAULT_POSITION } from './createFakeServices'

const METERS_PER_DEGREE = 111195.08

/** Returns the position `northM` meters north of DEFAULT_POSITION. */
export const getPositionAt = northM => ({ lat: DEFAULT_POSITION.lat + northM / METERS_PER_DEGREE })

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
