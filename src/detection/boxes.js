// Boxes are { x, y, w, h }, as fractions of the view with the origin at its top left.

export function computeIntersectionArea(first, second) {
  'worklet'
  const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x)
  const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y)
  return width > 0 && height > 0 ? width * height : 0
}

export function computeIou(first, second) {
  'worklet'
  const intersection = computeIntersectionArea(first, second)
  return intersection / (first.w * first.h + second.w * second.h - intersection)
}
