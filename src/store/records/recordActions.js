import { createAction } from '@reduxjs/toolkit'

/** A change set is on disk: `{ [table]: { [id]: record or null }, settings }`. */
export const changesCommitted = createAction('records/changesCommitted')

/** The log has been read and repaired: `{ tables, unreadableCount }`. */
export const logLoaded = createAction('records/logLoaded')

/** Storage has been reset: `{ settings }`. */
export const dataDeleted = createAction('records/dataDeleted')
