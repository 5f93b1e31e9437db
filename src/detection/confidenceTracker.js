const SCORE_WEIGHT = 0.3
const CHIME_COOLDOWN_MS = 3000
const PEAK_WINDOW_MS = 3000
// More than PEAK_WINDOW_MS holds at 120 frames/s. It bounds memory if the clock stops.
const MAX_SAMPLE_COUNT = 512

/** Smooths frame scores and decides when to chime. All timestamps come from one clock. */
export function createConfidenceTracker() {
  let confidence = 0
  let lastChimeMs = -Infinity
  let samples = []

  function recordSample(timestampMs) {
    samples.push({ confidence, timestampMs })
    const windowStartMs = timestampMs - PEAK_WINDOW_MS
    while (samples[0].timestampMs < windowStartMs || samples.length > MAX_SAMPLE_COUNT) {
      samples.shift()
    }
  }

  return {
    update({ score, threshold, timestampMs }) {
      const previousConfidence = confidence
      confidence = SCORE_WEIGHT * score + (1 - SCORE_WEIGHT) * previousConfidence
      recordSample(timestampMs)

      // The absolute difference keeps the chime working after the clock is set back.
      const isCoolingDown = Math.abs(timestampMs - lastChimeMs) < CHIME_COOLDOWN_MS
      const hasCrossedUpward = previousConfidence < threshold && confidence >= threshold
      const shouldChime = hasCrossedUpward && !isCoolingDown
      if (shouldChime) lastChimeMs = timestampMs
      return { confidence, shouldChime }
    },

    /** Returns the highest confidence of the 3 s up to `nowMs`, or 0 if no frame was scored. */
    getPeakConfidence(nowMs) {
      const recentSamples = samples.filter(sample => sample.timestampMs >= nowMs - PEAK_WINDOW_MS)
      return Math.max(0, ...recentSamples.map(sample => sample.confidence))
    },

    /** Clears the confidence and its peak. The chime's cooldown continues. */
    reset() {
      confidence = 0
      samples = []
    }
  }
}
