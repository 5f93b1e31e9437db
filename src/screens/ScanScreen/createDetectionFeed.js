import { createConfidenceTracker } from '../../detection'
import { smoothBoxes } from './smoothBoxes'

const BOX_HOLD_MS = 400
const EMPTY_SNAPSHOT = { confidence: 0, isDetected: false, boxes: [] }

/**
 * Turns scored frames into display state. It is an external store, not Redux or screen state, so
 * that a frame re-renders only the components whose selected value changed.
 */
export function createDetectionFeed() {
  const tracker = createConfidenceTracker()
  const listeners = new Set()
  let snapshot = EMPTY_SNAPSHOT
  let boxesSeenAtMs = -Infinity

  function publishSnapshot(nextSnapshot) {
    snapshot = nextSnapshot
    listeners.forEach(listener => listener())
  }

  function getDisplayedBoxes(boxes, timestampMs) {
    if (boxes.length > 0) {
      boxesSeenAtMs = timestampMs
      return smoothBoxes(snapshot.boxes, boxes)
    }
    return timestampMs - boxesSeenAtMs <= BOX_HOLD_MS ? snapshot.boxes : EMPTY_SNAPSHOT.boxes
  }

  return {
    /** Publishes one frame's detection and returns whether the chime is due. */
    pushDetection({ score, boxes }, { threshold, timestampMs }) {
      const { confidence, shouldChime } = tracker.update({ score, threshold, timestampMs })
      const confidentBoxes = boxes.filter(box => box.score >= threshold)
      publishSnapshot({
        confidence,
        isDetected: confidence >= threshold,
        boxes: getDisplayedBoxes(confidentBoxes, timestampMs)
      })
      return shouldChime
    },

    reset() {
      tracker.reset()
      publishSnapshot(EMPTY_SNAPSHOT)
    },

    getPeakConfidence: nowMs => tracker.getPeakConfidence(nowMs),

    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
