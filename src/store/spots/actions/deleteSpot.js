import { planSpotRemoval } from '../../clusters'
import {
  commitChanges,
  getMatchingIds,
  mergeChanges,
  planRemoval,
  requireRecord
} from '../../records'
import { planUploadRemoval } from '../../uploads'

const getLinkedIds = (state, table, spotId) =>
  getMatchingIds(state, table, record => record.spotId === spotId)

/** Deletes a spot with its finds, visits, upload items and private files. */
export const deleteSpot = id => async dispatch => {
  await dispatch(
    commitChanges(state => {
      const findIds = getLinkedIds(state, 'finds', id)
      return mergeChanges(
        planSpotRemoval(state, requireRecord(state, 'spots', id)),
        planRemoval('finds', findIds),
        planRemoval('visits', getLinkedIds(state, 'visits', id)),
        planUploadRemoval(state, findIds)
      )
    })
  )
}

/** Removes a pinned spot unless a find or visit links to it. Resolves to whether it did. */
export const undoPin = spotId => async dispatch => {
  const changes = await dispatch(
    commitChanges(state => {
      const spot = state.spots[spotId]
      const isLinked = ['finds', 'visits'].some(
        table => getLinkedIds(state, table, spotId).length > 0
      )
      return spot && !isLinked ? planSpotRemoval(state, spot) : {}
    })
  )
  return 'spots' in changes
}
