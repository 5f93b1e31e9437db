import { createDetectionFeed } from './createDetectionFeed'

const BOX = { x: 0.2, y: 0.2, w: 0.4, h: 0.4, score: 0.9 }

/** Returns the displayed boxes after `frames`, each `[timestampMs, ...boxes]`. */
function getBoxesAfter(...frames) {
  const feed = createDetectionFeed()
  for (const [timestampMs, ...boxes] of frames) {
    feed.pushDetection({ score: boxes[0]?.score ?? 0, boxes }, { threshold: 0.7, timestampMs })
  }
  return feed.getSnapshot().boxes
}

test('a box exactly at the threshold is displayed', () => {
  expect(getBoxesAfter([0, { ...BOX, score: 0.7 }])).toHaveLength(1)
})

test('a box is held through a brief dropout', () => {
  expect(getBoxesAfter([0, BOX], [400])).toEqual([BOX])
})

test('a box disappears after the hold time', () => {
  expect(getBoxesAfter([0, BOX], [401])).toEqual([])
})

test('a box that shifts slightly moves half way', () => {
  expect(getBoxesAfter([0, BOX], [50, { ...BOX, x: 0.3 }])[0].x).toBeCloseTo(0.25)
})

test('a box on another plant appears at its own position', () => {
  expect(getBoxesAfter([0, BOX], [50, { ...BOX, y: 0.6 }])[0].y).toBe(0.6)
})
