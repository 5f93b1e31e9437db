import { createSelector } from '@reduxjs/toolkit'

import { compareDescending } from '../../tools/collections'
import { createGroupSelector, createRecordsSelector, createTableSlice } from '../records'

export const findsSlice = createTableSlice('finds')

const selectFindRecords = createRecordsSelector('finds')
const compareNewestFirst = compareDescending('capturedAt')

export const selectFindById = (state, id) => state.finds[id]

/** Newest first. */
export const selectFindsByTime = createSelector([selectFindRecords], finds =>
  [...finds].sort(compareNewestFirst)
)

/** `(state, spotId)`; newest first. */
export const selectFindsBySpotId = createGroupSelector(
  selectFindRecords,
  'spotId',
  compareNewestFirst
)

/** The find whose wait for a fix ended in the background, while it still has no location. */
export function selectUnlocatedFindNoticeId(state) {
  const find = selectFindById(state, state.runtime.unlocatedFindNoticeId)
  return find?.spotId === null ? find.id : null
}
