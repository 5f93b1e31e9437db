import { compareDescending } from '../../tools/collections'
import { createGroupSelector, createRecordsSelector, createTableSlice } from '../records'

export const visitsSlice = createTableSlice('visits')

const compareByDate = compareDescending('date')
const compareByCreation = compareDescending('createdAt')

export const selectVisitById = (state, id) => state.visits[id]

/** In no particular order. */
export const selectAllVisits = createRecordsSelector('visits')

/** `(state, spotId)`; newest first. */
export const selectVisitsBySpotId = createGroupSelector(
  selectAllVisits,
  'spotId',
  (a, b) => compareByDate(a, b) || compareByCreation(a, b)
)
