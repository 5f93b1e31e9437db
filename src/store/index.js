export {
  FIND_VERDICTS,
  GROUP_RADII_M,
  MAX_VISIT_COUNT,
  SPOT_STATUSES,
  THRESHOLD_RANGE,
  UNIT_SYSTEMS
} from '../storage'
export { renameCluster, selectAllClusters, selectClusterById, selectClusterCount } from './clusters'
export { createAppStore } from './createAppStore'
export { ERROR_CODES } from './errors'
export {
  attachFind,
  captureFind,
  deleteFind,
  dismissUnlocatedFindNotice,
  saveFindToLibrary,
  selectFindById,
  selectFindsBySpotId,
  selectFindsByTime,
  selectUnlocatedFindNoticeId,
  updateFind
} from './finds'
export { TEXT_LIMITS } from './input'
export { requestPermission, selectPermissions } from './permissions'
export { selectFix, watchPosition } from './position'
export {
  selectIsForeground,
  selectIsOnline,
  selectIsReadOnly,
  selectLogStatus,
  selectSettingsStatus,
  selectUnreadableCount
} from './runtime'
export {
  acceptDisclaimer,
  changeGroupRadius,
  completeOnboarding,
  DEFAULT_SETTINGS,
  deleteAllData,
  DISCLAIMER_VERSION,
  previewRadiusChange,
  selectNeedsDisclaimer,
  selectSettings,
  setContribution,
  updateSettings
} from './settings'
export {
  deleteSpot,
  hasLowAccuracy,
  pinSpot,
  selectAllSpots,
  selectSpotById,
  selectSpotCount,
  undoPin,
  updateSpot
} from './spots'
export { loadLog, startApp, stopApp } from './startup'
export { retryFailedUploads, selectAllUploads, selectUploadSummary } from './uploads'
export {
  createVisitDefaults,
  deleteVisit,
  saveVisit,
  selectAllVisits,
  selectVisitById,
  selectVisitsBySpotId
} from './visits'
