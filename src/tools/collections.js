/** Returns a Map from each `getKey(item, index)` to its items, in the order of `items`. */
export function groupBy(items, getKey) {
  const groups = new Map()
  items.forEach((item, index) => {
    const key = getKey(item, index)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  })
  return groups
}

/** Returns a comparator that sorts by the string or number in `field`, greatest first. */
export function compareDescending(field) {
  return (a, b) => (a[field] < b[field] ? 1 : a[field] > b[field] ? -1 : 0)
}
