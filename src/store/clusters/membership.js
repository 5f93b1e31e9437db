import uuid from 'react-native-uuid'

import { findNearest, getCentroid } from '../../geo'
import { getNextNumber, mergeChanges, planRemoval, planSave } from '../records'

export const createClusterIdentity = number => ({ id: uuid.v4(), number, name: '' })

/** Returns the cluster record of a non-empty array of spots. */
export function buildCluster({ id, number, name }, spots) {
  const { lat, lon } = getCentroid(spots)
  return { id, number, name, centroidLat: lat, centroidLon: lon, spotCount: spots.length }
}

const getCentroidPoint = cluster => ({ lat: cluster.centroidLat, lon: cluster.centroidLon })

function getOtherMembers(spots, clusterId, spotId) {
  return spots.filter(spot => spot.clusterId === clusterId && spot.id !== spotId)
}

/** Numbers `spot` and adds it to the nearest cluster within the radius, or to a new cluster. */
export function planSpotInsertion(log, spot) {
  const spots = Object.values(log.spots)
  const clusters = Object.values(log.clusters)
  const nearestCluster = findNearest(clusters, spot, log.settings.groupRadiusM, getCentroidPoint)
  const identity = nearestCluster ?? createClusterIdentity(getNextNumber(clusters))
  const members = nearestCluster ? getOtherMembers(spots, nearestCluster.id, spot.id) : []
  return mergeChanges(
    planSave('spots', { ...spot, number: getNextNumber(spots), clusterId: identity.id }),
    planSave('clusters', buildCluster(identity, [...members, spot]))
  )
}

/** Removes `spot`, and updates its cluster or removes it when empty. */
export function planSpotRemoval(log, spot) {
  const spotRemoval = planRemoval('spots', [spot.id])
  const cluster = log.clusters[spot.clusterId]
  if (!cluster) return spotRemoval
  const members = getOtherMembers(Object.values(log.spots), cluster.id, spot.id)
  return mergeChanges(
    spotRemoval,
    members.length === 0
      ? planRemoval('clusters', [cluster.id])
      : planSave('clusters', buildCluster(cluster, members))
  )
}
