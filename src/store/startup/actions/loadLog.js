import { refreshPermissions } from '../../permissions'
import { logLoaded, removeOrphanFiles } from '../../records'
import {
  loadFailed,
  loadStarted,
  selectIsLogReady,
  selectIsReadOnly,
  selectSettingsStatus,
  selectUnreadableCount,
  settingsLoaded
} from '../../runtime'
import { repairLog } from '../repairLog'

const loadSettings =
  () =>
  async (dispatch, _getState, { repository }) => {
    const [openResult] = await Promise.all([
      repository.openDatabase(),
      dispatch(refreshPermissions())
    ])
    dispatch(settingsLoaded(openResult))
  }

const loadRecords =
  () =>
  (dispatch, getState, { repository }) =>
    repository.loadLog(async ({ tables, unreadableCount }) => {
      const repairs = repairLog(tables, getState().settings)
      if (!selectIsReadOnly(getState())) {
        // A full disk must not hide the log: the repairs then join the next successful write.
        await repository.writeChanges(repairs).catch(() => repository.deferChanges(repairs))
      }
      dispatch(logLoaded({ tables, unreadableCount }))
    })

const runLoad = () => async (dispatch, getState) => {
  dispatch(loadStarted())
  try {
    if (selectSettingsStatus(getState()) !== 'ready') await dispatch(loadSettings())
    await dispatch(loadRecords())
  } catch {
    dispatch(loadFailed())
    return
  }
  // An unreadable record may reference any file.
  if (selectUnreadableCount(getState()) === 0 && !selectIsReadOnly(getState())) {
    await dispatch(removeOrphanFiles())
  }
}

/**
 * Loads settings and permissions, unless already loaded, and then the log. Never rejects: a failure
 * shows in selectSettingsStatus and selectLogStatus, and dispatching this again retries.
 */
export const loadLog =
  () =>
  async (dispatch, getState, { session }) => {
    if (!selectIsLogReady(getState())) {
      session.pendingLoad ??= dispatch(runLoad()).finally(() => {
        session.pendingLoad = null
      })
    }
    await session.pendingLoad
  }
