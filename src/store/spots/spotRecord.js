import uuid from 'react-native-uuid'

const LOW_ACCURACY_THRESHOLD_M = 50

/** Accepts a spot or a fix. */
export const hasLowAccuracy = ({ accuracyM }) => accuracyM > LOW_ACCURACY_THRESHOLD_M

/** Returns a spot at `fix`. planSpotInsertion assigns its `number` and `clusterId`. */
export function createSpot({ lat, lon, accuracyM, altitudeM }) {
  const createdAt = new Date().toISOString()
  return {
    id: uuid.v4(),
    number: null,
    clusterId: null,
    lat,
    lon,
    accuracyM,
    altitudeM,
    label: '',
    notes: '',
    status: 'seen',
    createdAt,
    updatedAt: createdAt
  }
}
