import { createSelector } from '@reduxjs/toolkit'

import { compareDescending } from '../../tools/collections'
import { createRecordsSelector, createTableSlice } from '../records'

export const uploadsSlice = createTableSlice('uploads')

const selectUploadRecords = createRecordsSelector('uploads')

/** Oldest first. */
export const selectAllUploads = createSelector([selectUploadRecords], items => {
  const compareNewestFirst = compareDescending('createdAt')
  return [...items].sort((a, b) => compareNewestFirst(b, a))
})

/** The items that still have to be sent, oldest first. */
export const selectPendingUploads = createSelector([selectAllUploads], items =>
  items.filter(item => item.state === 'queued' || item.state === 'uploading')
)

/**
 * `nextAttemptAt` is the earliest end of a backoff, or null. `lastError` is an
 * UploadErrorCode, from the newest failed item or else the newest waiting one, or null.
 */
export const selectUploadSummary = createSelector([selectAllUploads], items => {
  const filterByState = state => items.filter(item => item.state === state)
  const queuedItems = filterByState('queued')
  const failedItems = filterByState('failed')
  const attemptTimes = queuedItems.map(item => item.nextAttemptAt).filter(Boolean)
  const errorCodes = [...queuedItems, ...failedItems].map(item => item.lastError).filter(Boolean)
  return {
    queuedCount: queuedItems.length,
    uploadingCount: filterByState('uploading').length,
    failedCount: failedItems.length,
    doneCount: filterByState('done').length,
    nextAttemptAt: attemptTimes.sort()[0] ?? null,
    lastError: errorCodes.pop() ?? null
  }
})
