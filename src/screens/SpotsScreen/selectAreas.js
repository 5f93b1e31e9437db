import { createSelector } from '@reduxjs/toolkit'
import { parseISO } from 'date-fns/parseISO'

import { selectAllClusters, selectAllSpots, selectAllVisits, selectFindsByTime } from '../../store'
import { groupBy } from '../../tools/collections'

const NO_RECORDS = []

// ISO timestamps sort as strings, and the empty string precedes them all.
const getLater = (a, b) => (a > b ? a : b)

function createSpotRow(spot, finds, visits) {
  const lastFindAt = finds[0]?.capturedAt ?? ''
  const lastVisitAt = visits.length
    ? parseISO(visits.map(visit => visit.date).reduce(getLater)).toISOString()
    : ''
  return {
    type: 'spot',
    key: spot.id,
    spot,
    findCount: finds.length,
    thumbnailName: finds[0]?.localThumbPath ?? null,
    lastFindAt,
    lastActivityAt: getLater(spot.createdAt, getLater(lastFindAt, lastVisitAt))
  }
}

/**
 * Each cluster with its spots' rows. A spot's `lastActivityAt` is the latest time at which the user
 * was there: its pin, a find or a visit.
 */
export const selectAreas = createSelector(
  [selectAllClusters, selectAllSpots, selectFindsByTime, selectAllVisits],
  (clusters, spots, finds, visits) => {
    const findsBySpotId = groupBy(finds, find => find.spotId)
    const visitsBySpotId = groupBy(visits, visit => visit.spotId)
    const spotsByClusterId = groupBy(spots, spot => spot.clusterId)

    return clusters.map(cluster => {
      const spotRows = (spotsByClusterId.get(cluster.id) ?? NO_RECORDS).map(spot =>
        createSpotRow(
          spot,
          findsBySpotId.get(spot.id) ?? NO_RECORDS,
          visitsBySpotId.get(spot.id) ?? NO_RECORDS
        )
      )
      return {
        type: 'area',
        key: cluster.id,
        cluster,
        centroid: { lat: cluster.centroidLat, lon: cluster.centroidLon },
        lastFindAt: spotRows.map(row => row.lastFindAt).reduce(getLater, ''),
        lastActivityAt: spotRows.map(row => row.lastActivityAt).reduce(getLater, ''),
        spotRows
      }
    })
  }
)
