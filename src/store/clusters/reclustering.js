import { clusterPoints } from '../../geo'
import { compareByNumber, getNextNumber } from '../records'
import { buildCluster, createClusterIdentity } from './membership'

/** Returns the existing cluster that supplies most of `group`; the older one on a tie. */
function findMainSource(log, group) {
  const memberCounts = new Map()
  let source = null
  for (const spot of group) {
    const cluster = log.clusters[spot.clusterId]
    const memberCount = (memberCounts.get(cluster) ?? 0) + 1
    memberCounts.set(cluster, memberCount)
    const isBetter =
      !source ||
      memberCount > source.memberCount ||
      (memberCount === source.memberCount && cluster.number < source.cluster.number)
    if (isBetter) source = { cluster, memberCount, group }
  }
  return source
}

/** Maps a cluster to the largest of the parts it mainly supplies; the earlier one on a tie. */
function chooseSuccessors(sources) {
  const successors = new Map()
  for (const source of sources) {
    const successor = successors.get(source.cluster)
    if (!successor || source.memberCount > successor.memberCount) {
      successors.set(source.cluster, source)
    }
  }
  return successors
}

/**
 * Re-clusters every spot with single linkage. Returns the change set, which omits unchanged
 * records, and the typed names of the clusters that it removes.
 */
export function planReclustering(log, radiusM) {
  const oldClusters = Object.values(log.clusters)
  const groups = clusterPoints(Object.values(log.spots).sort(compareByNumber), radiusM)
  const sources = groups.map(group => findMainSource(log, group))
  const successors = chooseSuccessors(sources)
  const changes = { spots: {}, clusters: {} }
  let nextNumber = getNextNumber(oldClusters)

  for (const source of sources) {
    const { cluster, memberCount, group } = source
    const isSuccessor = successors.get(cluster) === source
    if (isSuccessor && memberCount === group.length && memberCount === cluster.spotCount) continue
    const identity = isSuccessor ? cluster : createClusterIdentity(nextNumber++)
    changes.clusters[identity.id] = buildCluster(identity, group)
    for (const spot of group) {
      if (spot.clusterId !== identity.id)
        changes.spots[spot.id] = { ...spot, clusterId: identity.id }
    }
  }

  const removedClusters = oldClusters
    .filter(cluster => !successors.has(cluster))
    .sort(compareByNumber)
  for (const cluster of removedClusters) changes.clusters[cluster.id] = null
  return { changes, lostNames: removedClusters.map(cluster => cluster.name).filter(Boolean) }
}
