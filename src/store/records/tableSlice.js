import { createSelector, createSlice, freeze, original } from '@reduxjs/toolkit'

import { groupBy } from '../../tools/collections'
import { applyTableChanges } from './changeSets'
import { changesCommitted, dataDeleted, logLoaded } from './recordActions'

const NO_RECORDS = Object.freeze([])

/**
 * Creates the slice of one table, `{ [id]: record }`. It has no actions of its own, because it
 * changes only after a write. Reducers return frozen tables, which Immer does not traverse.
 */
export function createTableSlice(name) {
  return createSlice({
    name,
    initialState: {},
    reducers: {},
    extraReducers: builder =>
      builder
        .addCase(changesCommitted, (state, { payload: changes }) => {
          if (Object.keys(changes[name] ?? {}).length === 0) return state
          const table = { ...original(state) }
          applyTableChanges(table, freeze(changes[name], true))
          return freeze(table)
        })
        .addCase(logLoaded, (_, { payload }) => freeze(payload.tables[name]))
        .addCase(dataDeleted, () => ({}))
  })
}

/** Creates a selector of a table's records, in no particular order. */
export function createRecordsSelector(name) {
  return createSelector([state => state[name]], table => Object.values(table))
}

/**
 * Creates a `(state, key)` selector of the records whose `field` equals `key`, sorted with
 * `compare`. The index is rebuilt only when the table changes.
 */
export function createGroupSelector(selectRecords, field, compare) {
  const selectIndex = createSelector([selectRecords], records => {
    const index = groupBy(records, record => record[field])
    index.forEach(group => group.sort(compare))
    return index
  })
  return (state, key) => selectIndex(state).get(key) ?? NO_RECORDS
}
