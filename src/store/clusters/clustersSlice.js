import { createSelector } from '@reduxjs/toolkit'

import { compareByNumber, createRecordsSelector, createTableSlice } from '../records'

export const clustersSlice = createTableSlice('clusters')

const selectClusterRecords = createRecordsSelector('clusters')

export const selectClusterById = (state, id) => state.clusters[id]

/** Oldest first. */
export const selectAllClusters = createSelector([selectClusterRecords], clusters =>
  [...clusters].sort(compareByNumber)
)

export const selectClusterCount = state => selectClusterRecords(state).length
