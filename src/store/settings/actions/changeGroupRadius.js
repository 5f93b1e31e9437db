import { GROUP_RADII_M } from '../../../storage'
import { planReclustering } from '../../clusters'
import { StoreError } from '../../errors'
import { commitChanges } from '../../records'
import { selectIsLogReady } from '../../runtime'

/** Re-clustering needs every spot, so it waits for a load that is in progress. */
const prepareReclustering =
  radiusM =>
  async (_dispatch, getState, { session }) => {
    if (!GROUP_RADII_M.includes(radiusM)) {
      const message = `radiusM must be one of ${GROUP_RADII_M.join(', ')}; received ${radiusM}`
      throw new StoreError('invalid-input', message)
    }
    await session.pendingLoad
    if (!selectIsLogReady(getState())) throw new StoreError('write-failed', 'The log is not loaded')
  }

/** Resolves to `{ lostNames }`: the typed cluster names that changeGroupRadius would discard. */
export const previewRadiusChange = radiusM => async (dispatch, getState) => {
  await dispatch(prepareReclustering(radiusM))
  const state = getState()
  if (radiusM === state.settings.groupRadiusM) return { lostNames: [] }
  return { lostNames: planReclustering(state, radiusM).lostNames }
}

/** Stores the radius and the re-clustered spots in one transaction. */
export const changeGroupRadius = radiusM => async dispatch => {
  await dispatch(prepareReclustering(radiusM))
  await dispatch(
    commitChanges(state => {
      if (radiusM === state.settings.groupRadiusM) return {}
      const settings = { ...state.settings, groupRadiusM: radiusM }
      return { ...planReclustering(state, radiusM).changes, settings }
    })
  )
}
