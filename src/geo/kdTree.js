// A k-d tree of `{ x, y, z }` entries. A node is split only when a query asks for its children.

/** `entries` must not be empty. */
export function createNode(entries) {
  let { x: minX, y: minY, z: minZ } = entries[0]
  let { x: maxX, y: maxY, z: maxZ } = entries[0]
  for (let index = 1; index < entries.length; index++) {
    const { x, y, z } = entries[index]
    if (x < minX) minX = x
    else if (x > maxX) maxX = x
    if (y < minY) minY = y
    else if (y > maxY) maxY = y
    if (z < minZ) minZ = z
    else if (z > maxZ) maxZ = z
  }
  return {
    entries,
    min: { x: minX, y: minY, z: minZ },
    max: { x: maxX, y: maxY, z: maxZ },
    squaredDiagonal: (maxX - minX) ** 2 + (maxY - minY) ** 2 + (maxZ - minZ) ** 2,
    children: null
  }
}

function getLongestAxis({ min, max }) {
  const axis = max.x - min.x >= max.y - min.y ? 'x' : 'y'
  return max[axis] - min[axis] >= max.z - min.z ? axis : 'z'
}

/** Returns the two halves of a node whose `squaredDiagonal` is greater than 0. */
export function getChildren(node) {
  if (node.children) return node.children
  const axis = getLongestAxis(node)
  const max = node.max[axis]
  const midpoint = (node.min[axis] + max) / 2
  const lowerEntries = []
  const upperEntries = []
  for (const entry of node.entries) {
    // The midpoint of two adjacent floating-point values can round to `max`.
    if (entry[axis] > midpoint || entry[axis] === max) upperEntries.push(entry)
    else lowerEntries.push(entry)
  }
  node.children = [createNode(lowerEntries), createNode(upperEntries)]
  return node.children
}

/** Returns a lower bound of the squared chord between an entry of `a` and an entry of `b`. */
export function getMinSquaredChord(a, b) {
  return (
    Math.max(0, a.min.x - b.max.x, b.min.x - a.max.x) ** 2 +
    Math.max(0, a.min.y - b.max.y, b.min.y - a.max.y) ** 2 +
    Math.max(0, a.min.z - b.max.z, b.min.z - a.max.z) ** 2
  )
}

/** Returns an upper bound of the squared chord between an entry of `a` and an entry of `b`. */
export function getMaxSquaredChord(a, b) {
  return (
    Math.max(a.max.x - b.min.x, b.max.x - a.min.x) ** 2 +
    Math.max(a.max.y - b.min.y, b.max.y - a.min.y) ** 2 +
    Math.max(a.max.z - b.min.z, b.max.z - a.min.z) ** 2
  )
}
