import { computeIntersectionArea, computeIou } from './boxes'
import { GRID_HEIGHT, GRID_WIDTH } from './model'

// Worklets are not hoisted: every callee is defined above its caller.

// Each cell has a logit, then its centre's distance in cells to the left, top, right, bottom edge.
const VALUES_PER_CELL = 5
const MIN_DISTANCE_CELLS = 0.5
const MIN_BOX_SCORE = 0.5
const MAX_BOX_COUNT = 8
const MIN_VOTING_IOU = 0.5
// A box is a duplicate when this share of it, or of a better box, lies in their intersection.
const MAX_OVERLAP = 0.55

function computeSigmoid(logit) {
  'worklet'
  return 1 / (1 + Math.exp(-logit))
}

function decodeCell(values, cellIndex) {
  'worklet'
  const offset = cellIndex * VALUES_PER_CELL
  const column = (cellIndex % GRID_WIDTH) + 0.5
  const row = Math.floor(cellIndex / GRID_WIDTH) + 0.5
  const left = Math.max(0, column - Math.max(values[offset + 1], MIN_DISTANCE_CELLS))
  const top = Math.max(0, row - Math.max(values[offset + 2], MIN_DISTANCE_CELLS))
  const right = Math.min(GRID_WIDTH, column + Math.max(values[offset + 3], MIN_DISTANCE_CELLS))
  const bottom = Math.min(GRID_HEIGHT, row + Math.max(values[offset + 4], MIN_DISTANCE_CELLS))
  return {
    x: left / GRID_WIDTH,
    y: top / GRID_HEIGHT,
    w: (right - left) / GRID_WIDTH,
    h: (bottom - top) / GRID_HEIGHT,
    score: computeSigmoid(values[offset])
  }
}

/** Returns the score-weighted mean of the candidates that agree with `best`, which steadies it. */
function averageBoxes(best, candidates) {
  'worklet'
  const sum = { x: 0, y: 0, w: 0, h: 0, weight: 0 }
  for (const box of candidates) {
    if (computeIou(best, box) < MIN_VOTING_IOU) continue
    sum.x += box.x * box.score
    sum.y += box.y * box.score
    sum.w += box.w * box.score
    sum.h += box.h * box.score
    sum.weight += box.score
  }
  const { x, y, w, h, weight } = sum
  return { x: x / weight, y: y / weight, w: w / weight, h: h / weight, score: best.score }
}

function isDuplicate(first, second) {
  'worklet'
  const smallerArea = Math.min(first.w * first.h, second.w * second.h)
  return computeIntersectionArea(first, second) > MAX_OVERLAP * smallerArea
}

function suppressDuplicates(candidates) {
  'worklet'
  const boxes = []
  let remaining = candidates.sort((first, second) => second.score - first.score)
  while (remaining.length > 0 && boxes.length < MAX_BOX_COUNT) {
    const box = averageBoxes(remaining[0], remaining)
    boxes.push(box)
    remaining = remaining.slice(1).filter(candidate => !isDuplicate(box, candidate))
  }
  return boxes
}

/**
 * Returns { score, boxes }: the best region's score before any threshold, and the boxes that
 * score at least 0.5, best first, as fractions of the visible view.
 */
export function decodeOutputs(outputs) {
  'worklet'
  const cellCount = GRID_WIDTH * GRID_HEIGHT
  const values = new Float32Array(outputs[0])
  if (values.length !== cellCount * VALUES_PER_CELL) {
    throw new Error(
      `Model output has ${values.length} values: expected ${cellCount * VALUES_PER_CELL}`
    )
  }
  const candidates = []
  let score = 0
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    const cellScore = computeSigmoid(values[cellIndex * VALUES_PER_CELL])
    if (cellScore > score) score = cellScore
    if (cellScore >= MIN_BOX_SCORE) candidates.push(decodeCell(values, cellIndex))
  }
  return { score, boxes: suppressDuplicates(candidates) }
}
