import { TABLE_NAMES } from '../../storage'
import { StoreError } from '../errors'

// A change set is `{ [table]: { [id]: record or null }, settings }`, where null removes a record.
// Functions named `plan…` compute one from `log`, an object with every table and `settings`. The
// store's root state is such an object.

/** Returns the record, or throws 'not-found'. */
export function requireRecord(log, table, id) {
  const record = log[table][id]
  if (!record) throw new StoreError('not-found', `No record in ${table} has id ${id}`)
  return record
}

export const planSave = (table, record) => ({ [table]: { [record.id]: record } })

export function planRemoval(table, ids) {
  return ids.length === 0 ? {} : { [table]: Object.fromEntries(ids.map(id => [id, null])) }
}

/** Combines the tables of several change sets; a later change to a record wins. */
export function mergeChanges(...changeSets) {
  const merged = {}
  for (const table of TABLE_NAMES) {
    const tableChanges = changeSets.map(changes => changes[table]).filter(Boolean)
    if (tableChanges.length > 0) merged[table] = Object.assign({}, ...tableChanges)
  }
  return merged
}

/** Mutates `table`. */
export function applyTableChanges(table, tableChanges) {
  for (const id of Object.keys(tableChanges)) {
    if (tableChanges[id] === null) delete table[id]
    else table[id] = tableChanges[id]
  }
}

/** Returns one more than the highest `number` in `records`. */
export function getNextNumber(records) {
  let highestNumber = 0
  for (const record of records) {
    if (record.number > highestNumber) highestNumber = record.number
  }
  return highestNumber + 1
}

/** Orders spots or clusters by age, independently of the clock. */
export const compareByNumber = (a, b) => a.number - b.number

export function getMatchingIds(log, table, predicate) {
  return Object.values(log[table])
    .filter(predicate)
    .map(record => record.id)
}
