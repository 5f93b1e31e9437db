/** Union-find over the integers 0 to `size - 1`. A set's root is its smallest element. */
export function createDisjointSets(size) {
  const parents = Array.from({ length: size }, (_, index) => index)

  function findRoot(element) {
    let current = element
    while (parents[current] !== current) {
      parents[current] = parents[parents[current]]
      current = parents[current]
    }
    return current
  }

  function mergeSets(a, b) {
    const rootA = findRoot(a)
    const rootB = findRoot(b)
    parents[Math.max(rootA, rootB)] = Math.min(rootA, rootB)
  }

  return { findRoot, mergeSets }
}
