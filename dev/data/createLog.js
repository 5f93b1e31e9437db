import { format, subDays, subMinutes } from 'date-fns'

import { MODEL_VERSION } from '../../src/detection'
import { buildCluster } from '../../src/store/clusters'
import { DEFAULT_DEVICE_STATE } from '../deviceDefaults'

const METERS_PER_DEGREE = 111_195
const SPOT_AGE_DAYS = 1100

const getPastDate = days => subDays(new Date(), days)

function createSpot(description, number, clusterId) {
  const { offsetM, finds, visits, ...fields } = description
  const [eastM, northM] = offsetM
  const { lat, lon } = DEFAULT_DEVICE_STATE
  const createdAt = subMinutes(getPastDate(SPOT_AGE_DAYS), 20_000 - number).toISOString()
  return {
    id: `spot-${number}`,
    number,
    clusterId,
    lat: lat + northM / METERS_PER_DEGREE,
    lon: lon + eastM / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
    accuracyM: 12,
    altitudeM: 812,
    label: '',
    notes: '',
    status: 'seen',
    createdAt,
    updatedAt: createdAt,
    ...fields
  }
}

export function createFind([daysAgo, scene, peakConfidence, verdict], id, spot) {
  return {
    id,
    spotId: spot?.id ?? null,
    pendingSpot: null,
    capturedAt: subMinutes(getPastDate(daysAgo), ((spot?.number ?? 2) % 10) * 27).toISOString(),
    photoAssetId: `preview-library://${id}`,
    localPhotoPath: null,
    localPreviewPath: `${id}-${scene}-preview.jpg`,
    localThumbPath: `${id}-${scene}-thumb.jpg`,
    peakConfidence,
    modelVersion: MODEL_VERSION,
    verdict,
    note: ''
  }
}

function createVisit([daysAgo, counts, rootsDug, seedsPlanted], id, spot) {
  const [oneProng, twoProng, threeProng, fourProng] = counts
  const date = getPastDate(daysAgo)
  return {
    id,
    spotId: spot.id,
    date: format(date, 'yyyy-MM-dd'),
    plantCounts: { oneProng, twoProng, threeProng, fourProng },
    rootsDug,
    seedsPlanted,
    note: '',
    createdAt: date.toISOString(),
    updatedAt: date.toISOString()
  }
}

/** Expands `areas`, in the notation of sampleAreas.js, to the tables of a stored log. */
export function createLog(areas) {
  const log = { clusters: {}, spots: {}, finds: {}, visits: {} }
  const addRecord = (table, record) => (log[table][record.id] = record)
  let spotCount = 0

  areas.forEach((area, areaIndex) => {
    const clusterId = `area-${areaIndex + 1}`
    const spots = area.spots.map(fields => {
      spotCount += 1
      const spot = addRecord('spots', createSpot(fields, spotCount, clusterId))
      fields.finds?.forEach((find, index) =>
        addRecord('finds', createFind(find, `${spot.id}-find-${index}`, spot))
      )
      fields.visits?.forEach((visit, index) =>
        addRecord('visits', createVisit(visit, `${spot.id}-visit-${index}`, spot))
      )
      return spot
    })
    addRecord(
      'clusters',
      buildCluster({ id: clusterId, number: areaIndex + 1, name: area.name }, spots)
    )
  })
  return log
}
