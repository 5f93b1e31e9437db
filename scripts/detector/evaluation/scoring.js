import { computeIou } from '../../../src/detection'
import { DEFAULT_THRESHOLD } from '../detector'
import { loadPortrait } from './dataset'
import { createRandom } from './random'
import { countMatches, measureShare } from './statistics'

const MIN_LOCALIZATION_IOU = 0.7

/** Adds `score` and `isLocalized` to each photo, after `transform(portrait, random)` if given. */
export async function scorePhotos(detector, photos, transform = ({ image }) => image) {
  const random = createRandom(1)
  const results = []
  for (const photo of photos) {
    const portrait = await loadPortrait(photo)
    const { score, boxes } = await detector.detectFrame(await transform(portrait, random))
    const isLocalized =
      boxes.length > 0 &&
      portrait.boxes.some(box => computeIou(box, boxes[0]) >= MIN_LOCALIZATION_IOU)
    results.push({ ...photo, score, isLocalized })
  }
  return results
}

export function measureFlaggedShare(results, threshold = DEFAULT_THRESHOLD) {
  return measureShare(results, sample => countMatches(sample, result => result.score >= threshold))
}
