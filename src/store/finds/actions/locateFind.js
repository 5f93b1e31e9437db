import { commitChanges, planSave } from '../../records'
import { selectIsLogReady, unlocatedFindNoticeChanged } from '../../runtime'
import { createSpot } from '../../spots'
import { selectFindById } from '../findsSlice'
import { planFindLink } from '../linking'

function planLocation(state, findId, candidateSpot) {
  const find = selectFindById(state, findId)
  // The user may have deleted or attached the find during the wait.
  if (!find || find.spotId !== null) return {}
  if (selectIsLogReady(state)) return planFindLink(state, find, candidateSpot)
  // The nearest spot is unknown until the log is ready; loading completes the link.
  return planSave('finds', { ...find, pendingSpot: candidateSpot })
}

/**
 * Links a stored find once `fixResult`, a promise from waitForFix, resolves. Never rejects: without
 * a fix, or if the write fails, the find keeps no location and `spotId` is null.
 */
export const locateFind =
  (findId, fixResult) =>
  async (dispatch, getState, { session }) => {
    const { fix, wasSuspended } = await fixResult
    const candidateSpot = fix && createSpot(fix)
    if (wasSuspended) dispatch(unlocatedFindNoticeChanged(findId))
    if (candidateSpot) {
      await dispatch(commitChanges(state => planLocation(state, findId, candidateSpot))).catch(
        () => {}
      )
      await session.pendingLoad
    }
    const spotId = selectFindById(getState(), findId)?.spotId ?? null
    return { spotId, isNewSpot: spotId === candidateSpot?.id }
  }

export const dismissUnlocatedFindNotice = () => unlocatedFindNoticeChanged(null)
