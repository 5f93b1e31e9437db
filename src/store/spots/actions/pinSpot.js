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

/** A write ends sooner than a double tap, so the second tap can arrive after the first is saved. */
function isDoubleTap(previousSpot, fix) {
  return (
    Math.abs(Date.now() - Date.parse(previousSpot.createdAt)) < DOUBLE_TAP_INTERVAL_MS &&
    getDistanceM(previousSpot, fix) < DOUBLE_TAP_DISTANCE_M
  )
}

const savePin =
  () =>
  async (dispatch, getState, { services, session }) => {
    assertWritable(getState())
    const { fix } = await dispatch(waitForFix())
    if (!fix) throw new StoreError('no-fix', 'No current GPS fix is available')

    const previousSpot = selectSpotById(getState(), session.lastPinnedSpotId)
    if (previousSpot && isDoubleTap(previousSpot, fix)) return previousSpot

    const spot = createSpot(fix)
    // Before the log is ready, the spot is stored as it is; loading numbers and clusters it.
    const changes = await dispatch(
      commitChanges(state =>
        selectIsLogReady(state) ? planSpotInsertion(state, spot) : planSave('spots', spot)
      )
    )
    session.lastPinnedSpotId = spot.id
    services.haptics.playTick()
    return changes.spots[spot.id]
  }

/** Saves the current position and resolves to the spot. Concurrent calls share one result. */
export const pinSpot =
  () =>
  (dispatch, _getState, { session }) => {
    session.pendingPin ??= dispatch(savePin()).finally(() => {
      session.pendingPin = null
    })
    return session.pendingPin
  }
