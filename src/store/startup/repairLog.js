import { groupBy } from '../../tools/collections'
import { buildCluster, createClusterIdentity, planSpotInsertion } from '../clusters'
import { planFindLink } from '../finds'
import { applyTableChanges, getNextNumber, planRemoval, planSave } from '../records'
import { isUploadAllowed } from '../uploads'

const compareByTimestamp = field => (a, b) => Date.parse(a[field]) - Date.parse(b[field])

function repairClusters(log, applyStored, applyInMemory) {
  const spotsByClusterId = groupBy(Object.values(log.spots), spot => spot.clusterId)
  const clusters = Object.values(log.clusters)
  let nextNumber = getNextNumber(clusters)

  // A count differs only when a member is unreadable, so the stored cluster is left as it is.
  for (const cluster of clusters) {
    const members = spotsByClusterId.get(cluster.id)
    if (!members) applyInMemory(planRemoval('clusters', [cluster.id]))
    else if (members.length !== cluster.spotCount) {
      applyInMemory(planSave('clusters', buildCluster(cluster, members)))
    }
  }

  // The members of an unreadable cluster stay together under a new id.
  spotsByClusterId.forEach((members, clusterId) => {
    if (clusterId === null || log.clusters[clusterId]) return
    const cluster = buildCluster(createClusterIdentity(nextNumber++), members)
    applyStored(planSave('clusters', cluster))
    for (const spot of members) applyStored(planSave('spots', { ...spot, clusterId: cluster.id }))
  })

  const unclusteredSpots = spotsByClusterId.get(null) ?? []
  for (const spot of unclusteredSpots.sort(compareByTimestamp('createdAt'))) {
    applyStored(planSpotInsertion(log, spot))
  }
}

function repairFinds(log, applyStored, applyInMemory) {
  const pendingFinds = []
  for (const find of Object.values(log.finds)) {
    if (find.pendingSpot) pendingFinds.push(find)
    else if (find.spotId !== null && !log.spots[find.spotId]) {
      applyInMemory(planSave('finds', { ...find, spotId: null }))
    }
  }
  for (const find of pendingFinds.sort(compareByTimestamp('capturedAt'))) {
    applyStored(planFindLink(log, find, find.pendingSpot))
  }
}

function repairVisits(log, _applyStored, applyInMemory) {
  for (const visit of Object.values(log.visits)) {
    if (!log.spots[visit.spotId]) applyInMemory(planRemoval('visits', [visit.id]))
  }
}

function repairUploads(log, applyStored) {
  for (const item of Object.values(log.uploads)) {
    if (!isUploadAllowed(log, item.findId)) applyStored(planRemoval('uploads', [item.id]))
    else if (item.state === 'uploading')
      applyStored(planSave('uploads', { ...item, state: 'queued' }))
  }
}

/**
 * Completes the pins and finds taken before loading, requeues interrupted uploads, and resolves
 * references to unreadable records. Mutates `tables` and returns the change set to store. A repair
 * that would discard the user's data is applied to `tables` only.
 */
export function repairLog(tables, settings) {
  const log = { ...tables, settings }
  const storedChanges = {}

  function applyInMemory(changes) {
    for (const table of Object.keys(changes)) applyTableChanges(tables[table], changes[table])
  }

  function applyStored(changes) {
    applyInMemory(changes)
    for (const table of Object.keys(changes)) {
      storedChanges[table] = Object.assign(storedChanges[table] ?? {}, changes[table])
    }
  }

  for (const repair of [repairClusters, repairFinds, repairVisits, repairUploads]) {
    repair(log, applyStored, applyInMemory)
  }
  return storedChanges
}
