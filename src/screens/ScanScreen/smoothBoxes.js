const SMOOTHING_FACTOR = 0.5
const SMOOTHED_FIELDS = ['x', 'y', 'w', 'h']

function containsCenter(container, box) {
  const centerX = box.x + box.w / 2
  const centerY = box.y + box.h / 2
  return (
    centerX >= container.x &&
    centerX <= container.x + container.w &&
    centerY >= container.y &&
    centerY <= container.y + container.h
  )
}

/** Moves each box part of the way from its position in the previous frame, to remove jitter. */
export function smoothBoxes(previousBoxes, boxes) {
  return boxes.map(box => {
    const previous = previousBoxes.find(
      candidate => containsCenter(candidate, box) && containsCenter(box, candidate)
    )
    if (!previous) return box
    const smoothed = { score: box.score }
    for (const field of SMOOTHED_FIELDS) {
      smoothed[field] = previous[field] + SMOOTHING_FACTOR * (box[field] - previous[field])
    }
    return smoothed
  })
}
