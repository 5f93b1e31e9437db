import { createConfidenceTracker } from '.'

const FRAME_INTERVAL_MS = 100

/** Feeds `score` from `startMs` up to `endMs`, and returns the timestamps that chimed. */
function feedScore(tracker, score, startMs, endMs) {
  const chimeTimestamps = []
  for (let timestampMs = startMs; timestampMs < endMs; timestampMs += FRAME_INTERVAL_MS) {
    const { shouldChime } = tracker.update({ score, threshold: 0.7, timestampMs })
    if (shouldChime) chimeTimestamps.push(timestampMs)
  }
  return chimeTimestamps
}

describe('createConfidenceTracker', () => {
  let tracker

  beforeEach(() => {
    tracker = createConfidenceTracker()
  })

  it('weights the new score by 0.3 and the previous confidence by 0.7', () => {
    tracker.update({ score: 1, threshold: 0.7, timestampMs: 0 })

    const { confidence } = tracker.update({ score: 0.5, threshold: 0.7, timestampMs: 100 })

    expect(confidence).toBeCloseTo(0.3 * 0.5 + 0.7 * 0.3)
  })

  it('chimes once, at the upward crossing, however long the plant stays in view', () => {
    expect(feedScore(tracker, 1, 0, 10_000)).toEqual([300])
  })

  it('does not chime at a second crossing within 3 s', () => {
    feedScore(tracker, 1, 0, 500)
    feedScore(tracker, 0, 500, 1000)

    expect(feedScore(tracker, 1, 1000, 5000)).toEqual([])
  })

  it('chimes at a crossing 3 s after the last chime', () => {
    feedScore(tracker, 1, 0, 500)
    feedScore(tracker, 0, 500, 3000)

    expect(feedScore(tracker, 1, 3000, 4000)).toEqual([3300])
  })

  it('does not chime when the threshold is lowered below a steady confidence', () => {
    feedScore(tracker, 0.6, 0, 2000)

    expect(tracker.update({ score: 0.6, threshold: 0.5, timestampMs: 2000 }).shouldChime).toBe(
      false
    )
  })

  it('still chimes after the clock is set back', () => {
    feedScore(tracker, 1, 60_000, 61_000)
    feedScore(tracker, 0, 0, 2000)

    expect(feedScore(tracker, 1, 2000, 3000)).toEqual([2300])
  })

  it('returns the highest confidence of the last 3 s as the peak', () => {
    feedScore(tracker, 1, 0, 2000)
    feedScore(tracker, 0.5, 2000, 6000)
    feedScore(tracker, 0, 6000, 7000)

    expect(tracker.getPeakConfidence(7000)).toBeCloseTo(0.5)
  })

  it('returns a peak of 0 when no frame was scored in the last 3 s', () => {
    feedScore(tracker, 1, 0, 1000)

    expect(tracker.getPeakConfidence(4000)).toBe(0)
  })

  it('clears the confidence and its peak on reset', () => {
    feedScore(tracker, 1, 0, 1000)

    tracker.reset()

    expect(tracker.getPeakConfidence(1000)).toBe(0)
    expect(tracker.update({ score: 0, threshold: 0.7, timestampMs: 1000 }).confidence).toBe(0)
  })

  it('keeps the cooldown on reset', () => {
    feedScore(tracker, 1, 0, 1000)

    tracker.reset()

    expect(feedScore(tracker, 1, 1000, 2000)).toEqual([])
  })
})
