import { encodeChanges } from '../../src/storage'
import { DEFAULT_SETTINGS, DISCLAIMER_VERSION } from '../../src/store'
import { createFind, createLog } from './createLog'
import { createLargeAreas, SAMPLE_AREAS } from './sampleAreas'

function createEntries(log = {}, settings = {}) {
  const now = new Date().toISOString()
  const onboardedSettings = {
    ...DEFAULT_SETTINGS,
    disclaimerAcceptedAt: now,
    disclaimerVersion: DISCLAIMER_VERSION,
    onboardingCompletedAt: now
  }
  return {
    schemaVersion: '1',
    ...encodeChanges({ ...log, settings: { ...onboardedSettings, ...settings } })
  }
}

/** The sample log, plus a find with no location or library copy and one whose files are missing. */
function createSampleLog() {
  const log = createLog(SAMPLE_AREAS)
  log.finds.private = {
    ...createFind([6, 'ginseng-autumn', null, 'unverified'], 'private', null),
    photoAssetId: null,
    localPhotoPath: 'private-ginseng-autumn-original.jpg'
  }
  log.finds.missing = createFind([6, 'missing', 0.74, 'unverified'], 'missing', log.spots['spot-5'])
  return log
}

function createUploadEntries(fields) {
  const upload = {
    id: 'upload',
    findId: 'spot-1-find-0',
    strippedPath: 'upload-ginseng-preview.jpg',
    lastError: 'server-unavailable',
    nextAttemptAt: null,
    createdAt: new Date().toISOString(),
    ...fields
  }
  return createEntries({ ...createSampleLog(), uploads: { upload } }, { contributeImages: true })
}

/** The storage entries that the preview can start from, by name. */
export const DATA_SETS = {
  fresh: { label: 'First launch', createEntries: () => ({}) },
  empty: { label: 'Empty log', createEntries },
  sample: { label: 'Sample log', createEntries: () => createEntries(createSampleLog()) },
  large: {
    label: '10,000 spots, without photo files',
    createEntries: () => createEntries(createLog(createLargeAreas())),
    hasNoFiles: true
  },
  'revised-notice': {
    label: 'Notice revised since it was accepted',
    createEntries: () => createEntries({}, { disclaimerVersion: DISCLAIMER_VERSION - 1 })
  },
  'waiting-upload': {
    label: 'An upload waiting to retry',
    createEntries: () =>
      createUploadEntries({
        state: 'queued',
        attempts: 2,
        nextAttemptAt: new Date(Date.now() + 240_000).toISOString()
      })
  },
  'failed-upload': {
    label: 'A failed upload',
    createEntries: () => createUploadEntries({ state: 'failed', attempts: 5 })
  },
  unreadable: {
    label: 'An unreadable record',
    createEntries: () => ({ ...createEntries(createSampleLog()), 'spots/corrupt': '{"id":"cor' })
  },
  'newer-version': {
    label: 'Data from a newer version',
    createEntries: () => ({ ...createEntries(createSampleLog()), schemaVersion: '99' })
  }
}
