import { refreshPermissions } from '../../permissions'
import { connectionChanged, foregroundChanged } from '../../runtime'
import { startUploadRunner } from '../../uploads'
import { loadLog } from './loadLog'

const startWatchers =
  () =>
  (dispatch, getState, { positionWatcher, services, session, subscribe }) => {
    const handleForegroundChange = isForeground => {
      dispatch(foregroundChanged(isForeground))
      if (isForeground) dispatch(refreshPermissions())
    }
    session.stopCallbacks
      .add(services.appState.watchForeground(handleForegroundChange))
      .add(services.network.watchConnection(isOnline => dispatch(connectionChanged(isOnline))))
      .add(positionWatcher.startWatcher())
    if (services.uploader) {
      session.stopCallbacks.add(startUploadRunner({ dispatch, getState, subscribe }))
    }
  }

/** Starts the watchers and loads the data. Never rejects; dispatching it again retries the load. */
export const startApp =
  () =>
  async (dispatch, _getState, { session }) => {
    if (!session.isStarted) dispatch(startWatchers())
    session.isStarted = true
    await dispatch(loadLog())
  }

/** Ends every watcher and timer. */
export const stopApp =
  () =>
  (_dispatch, _getState, { session }) => {
    session.stopCallbacks.forEach(stop => stop())
    session.stopCallbacks.clear()
    session.isStarted = false
  }
