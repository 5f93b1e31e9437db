export const SPOT_STATUSES = ['producer', 'seen', 'harvested', 'revisit']
export const FIND_VERDICTS = ['unverified', 'confirmed', 'rejected', 'lookalike']
export const UPLOAD_STATES = ['queued', 'uploading', 'done', 'failed']
export const UNIT_SYSTEMS = ['metric', 'imperial']
export const GROUP_RADII_M = [25, 50, 100, 200]
export const THRESHOLD_RANGE = { min: 0.5, max: 0.95 }
export const MAX_VISIT_COUNT = 9999

/** The tables of the log. Each maps record ids to records. */
export const TABLE_NAMES = ['spots', 'clusters', 'finds', 'visits', 'uploads']
