import { groupBy } from '../tools/collections'
import { createDisjointSets } from './disjointSets'
import { getChildren, getMaxSquaredChord, getMinSquaredChord } from './kdTree'
import { createSpatialIndex, getChordM } from './spatialIndex'

/**
 * Single-linkage clustering: two points share a group when a chain of points connects them with no
 * link longer than `radiusM`. Groups and their members keep the order of `points`.
 *
 * A node whose diagonal is within the radius is "compact": its points are all linked, so it is
 * merged without comparing pairs. This keeps dense input from taking quadratic time.
 */
export function clusterPoints(points, radiusM) {
  const squaredRadius = getChordM(radiusM) ** 2
  const { findRoot, mergeSets } = createDisjointSets(points.length)

  function linkWithinNode(node) {
    if (node.squaredDiagonal <= squaredRadius) {
      for (const entry of node.entries) mergeSets(node.entries[0].index, entry.index)
      return
    }
    const children = getChildren(node)
    linkWithinNode(children[0])
    linkWithinNode(children[1])
    linkBetweenNodes(children[0], children[1])
  }

  function linkBetweenNodes(a, b) {
    if (getMinSquaredChord(a, b) > squaredRadius) return
    const larger = a.squaredDiagonal >= b.squaredDiagonal ? a : b
    const smaller = larger === a ? b : a
    if (larger.squaredDiagonal <= squaredRadius) {
      const rootA = findRoot(a.entries[0].index)
      const rootB = findRoot(b.entries[0].index)
      if (rootA === rootB) return
      if (getMaxSquaredChord(a, b) <= squaredRadius) {
        mergeSets(rootA, rootB)
        return
      }
    }
    for (const child of getChildren(larger)) linkBetweenNodes(child, smaller)
  }

  const spatialIndex = createSpatialIndex(points, radiusM)
  spatialIndex.forEachCell(linkWithinNode)
  spatialIndex.forEachAdjacentPair(linkBetweenNodes)
  return [...groupBy(points, (_, index) => findRoot(index)).values()]
}
