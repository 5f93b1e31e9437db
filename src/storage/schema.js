import {
  FIND_VERDICTS,
  GROUP_RADII_M,
  MAX_VISIT_COUNT,
  SPOT_STATUSES,
  THRESHOLD_RANGE,
  UNIT_SYSTEMS,
  UPLOAD_STATES
} from './constants'
import {
  createFieldChecker,
  hasFields,
  isBoolean,
  isCalendarDate,
  isIntegerIn,
  isNullOr,
  isNumberIn,
  isOneOf,
  isString,
  isTimestamp
} from './validators'

const isLatitude = isNumberIn(-90, 90)
const isLongitude = isNumberIn(-180, 180)
const isPositiveInteger = isIntegerIn(1, Infinity)
const isVisitCount = isIntegerIn(0, MAX_VISIT_COUNT)

const POSITION_FIELDS = {
  lat: isLatitude,
  lon: isLongitude,
  accuracyM: isNumberIn(0, Infinity),
  altitudeM: isNullOr(Number.isFinite)
}

const SPOT_FIELDS = {
  id: isString,
  number: isNullOr(isPositiveInteger),
  clusterId: isNullOr(isString),
  ...POSITION_FIELDS,
  label: isString,
  notes: isString,
  status: isOneOf(SPOT_STATUSES),
  createdAt: isTimestamp,
  updatedAt: isTimestamp
}

export const isValidPosition = hasFields(POSITION_FIELDS)

/** For each record type, a function that names a record's first invalid field. */
export const FIELD_CHECKERS = {
  spots: createFieldChecker(SPOT_FIELDS),
  clusters: createFieldChecker({
    id: isString,
    number: isPositiveInteger,
    name: isString,
    centroidLat: isLatitude,
    centroidLon: isLongitude,
    spotCount: isPositiveInteger
  }),
  finds: createFieldChecker({
    id: isString,
    spotId: isNullOr(isString),
    pendingSpot: isNullOr(hasFields(SPOT_FIELDS)),
    capturedAt: isTimestamp,
    photoAssetId: isNullOr(isString),
    localPhotoPath: isNullOr(isString),
    localPreviewPath: isNullOr(isString),
    localThumbPath: isNullOr(isString),
    peakConfidence: isNullOr(isNumberIn(0, 1)),
    modelVersion: isString,
    verdict: isOneOf(FIND_VERDICTS),
    note: isString
  }),
  visits: createFieldChecker({
    id: isString,
    spotId: isString,
    date: isCalendarDate,
    plantCounts: hasFields({
      oneProng: isVisitCount,
      twoProng: isVisitCount,
      threeProng: isVisitCount,
      fourProng: isVisitCount
    }),
    rootsDug: isVisitCount,
    seedsPlanted: isVisitCount,
    note: isString,
    createdAt: isTimestamp,
    updatedAt: isTimestamp
  }),
  uploads: createFieldChecker({
    id: isString,
    findId: isString,
    strippedPath: isNullOr(isString),
    state: isOneOf(UPLOAD_STATES),
    attempts: isIntegerIn(0, Infinity),
    lastError: isNullOr(isString),
    nextAttemptAt: isNullOr(isTimestamp),
    createdAt: isTimestamp
  }),
  settings: createFieldChecker({
    chimeOn: isBoolean,
    chimeVolume: isNumberIn(0, 1),
    threshold: isNumberIn(THRESHOLD_RANGE.min, THRESHOLD_RANGE.max),
    groupRadiusM: isOneOf(GROUP_RADII_M),
    units: isOneOf(UNIT_SYSTEMS),
    contributeImages: isBoolean,
    disclaimerAcceptedAt: isNullOr(isTimestamp),
    disclaimerVersion: isIntegerIn(0, Infinity),
    onboardingCompletedAt: isNullOr(isTimestamp)
  })
}
