import { createSelector } from '@reduxjs/toolkit'

import { compareByNumber, createRecordsSelector, createTableSlice } from '../records'

export const spotsSlice = createTableSlice('spots')

const selectSpotRecords = createRecordsSelector('spots')

export const selectSpotById = (state, id) => state.spots[id]

/** Oldest first. */
export const selectAllSpots = createSelector([selectSpotRecords], spots =>
  [...spots].sort(compareByNumber)
)

export const selectSpotCount = state => selectSpotRecords(state).length
