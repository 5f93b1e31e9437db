import { getDistanceM } from '../../../geo'
import { planSpotInsertion } from '../../clusters'
import { StoreError } from '../../errors'
import { waitForFix } from '../../position'
import { assertWritable, commitChanges, planSave } from '../../records'
import { selectIsLogReady } from '../../runtime'
import { createSpot } from '../spotRecord'
import { selectSpotById } from '../spotsSlice'

const DOUBLE_TAP_INTERVAL_MS = 500
const DOUBLE_TAP_DISTANCE_M = 5

function isDoubleTap(previousSpot, spot) {
  const intervalMs = Math.abs(Date.parse(spot.createdAt) - Date.parse(previousSpot.createdAt))
  return (
    intervalMs < DOUBLE_TAP_INTERVAL_MS && getDistanceM(previousSpot, spot) < DOUBLE_TAP_DISTANCE_M
  )
}

/**
 * Saves the current position and resolves to the spot. The second call of a double tap, or one that
 * waited for the same fix, resolves to the first call's spot.
 */
export const pinSpot =
  () =>
  async (dispatch, getState, { services, session }) => {
    assertWritable(getState())
    const { fix } = await dispatch(waitForFix())
    if (!fix) throw new StoreError('no-fix', 'No current GPS fix is available')

    const spot = createSpot(fix)
    let existingSpot = null
    // Writes run one at a time, so `state` includes the spot of a concurrent call.
    const changes = await dispatch(
      commitChanges(state => {
        const previousSpot = selectSpotById(state, session.lastPinnedSpotId)
        if (previousSpot && isDoubleTap(previousSpot, spot)) {
          existingSpot = previousSpot
          return {}
        }
        session.lastPinnedSpotId = spot.id
        // Before the log is ready, the spot is stored as it is; loading numbers and clusters it.
        return selectIsLogReady(state) ? planSpotInsertion(state, spot) : planSave('spots', spot)
      })
    )
    if (existingSpot) return existingSpot
    services.haptics.playTick()
    return changes.spots[spot.id]
  }
