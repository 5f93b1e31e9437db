import { createConfidenceTracker } from '../../../src/detection'
import { DEFAULT_THRESHOLD } from '../detector'
import { fromSharp, toSharp } from '../images'
import { findLargestBox, loadPortrait } from './dataset'
import { SCREEN_ASPECT_RATIO, toOverlay } from './framing'
import { createRandom } from './random'
import { computeQuantile, countMatches, measureShare } from './statistics'

const FRAMES_PER_SECOND = 15
const VIEW_HEIGHT = 640
const VIEW_WIDTH = Math.round(VIEW_HEIGHT * SCREEN_ASPECT_RATIO)
// The view pans sideways by 1.5 view widths a second, about 0.5 m/s at a distance of 0.5 m.
const PIXELS_PER_FRAME = Math.round((1.5 * VIEW_WIDTH) / FRAMES_PER_SECOND)
const PHOTO_WIDTH = Math.round(1.2 * VIEW_WIDTH)
const LEAD_IN_WIDTH = VIEW_WIDTH + 2 * PIXELS_PER_FRAME

/** Lays `image` between two stretches of forest `floor`. */
async function buildStrip(image, floor) {
  const photo = await fromSharp(toSharp(image).resize(PHOTO_WIDTH, VIEW_HEIGHT, { fit: 'inside' }))
  const strip = await fromSharp(
    toSharp(floor)
      .resize(LEAD_IN_WIDTH + photo.width + (VIEW_WIDTH >> 1), VIEW_HEIGHT)
      .composite([toOverlay(photo, LEAD_IN_WIDTH, (VIEW_HEIGHT - photo.height) >> 1)])
  )
  return { strip, photoWidth: photo.width }
}

/**
 * Pans across one photo. Returns its frame count, and the seconds to the first chime from when the
 * plant's leading edge, and its centre, entered the view: Infinity if no chime follows.
 */
async function sweepPhoto(detector, photo, floor) {
  const { image, boxes } = await loadPortrait(photo)
  const { strip, photoWidth } = await buildStrip(image, floor)
  const tracker = createConfidenceTracker()
  const chimeTimes = []
  const frameCount = Math.floor((strip.width - VIEW_WIDTH) / PIXELS_PER_FRAME) + 1
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const pixels = strip.pixels.slice(frameIndex * PIXELS_PER_FRAME * 4)
    const { score } = await detector.detectFrame({ ...strip, pixels, width: VIEW_WIDTH })
    const timestampMs = (frameIndex * 1000) / FRAMES_PER_SECOND
    const { shouldChime } = tracker.update({ score, threshold: DEFAULT_THRESHOLD, timestampMs })
    if (shouldChime) chimeTimes.push(timestampMs / 1000)
  }

  const box = findLargestBox(boxes)
  const [edgeTime, centreTime] = [box.x, box.x + box.w / 2].map(
    x => (LEAD_IN_WIDTH + x * photoWidth - VIEW_WIDTH) / PIXELS_PER_FRAME / FRAMES_PER_SECOND
  )
  const chimeTime = chimeTimes.find(time => time >= edgeTime) ?? Infinity
  const delays = { edgeDelay: chimeTime - edgeTime, centreDelay: chimeTime - centreTime }
  return { ...photo, ...delays, frameCount, chimeCount: chimeTimes.length }
}

export async function* measureSweeps(detector, photos, floors) {
  const random = createRandom(1)
  const sweeps = []
  for (const photo of photos) {
    sweeps.push(await sweepPhoto(detector, photo, random.chooseItem(floors)))
  }
  const positives = sweeps.filter(sweep => sweep.isPositive)
  const negatives = sweeps.filter(sweep => !sweep.isPositive)
  const computeMedian = key =>
    computeQuantile(
      positives.map(sweep => sweep[key]),
      0.5
    )
  const sumNegatives = key => negatives.reduce((sum, sweep) => sum + sweep[key], 0)
  const measureChimedShare = selected =>
    measureShare(selected, sample => countMatches(sample, sweep => sweep.chimeCount > 0))

  yield { name: 'Sweeps over ginseng that chime', ...measureChimedShare(positives) }
  yield {
    name: 'Median delay from the edge entering',
    value: computeMedian('edgeDelay'),
    unit: 's',
    target: { max: 0.6 }
  }
  yield {
    name: 'Median delay from the centre entering',
    value: computeMedian('centreDelay'),
    unit: 's'
  }
  yield { name: 'Sweeps over negatives that chime', ...measureChimedShare(negatives) }
  const minuteCount = sumNegatives('frameCount') / FRAMES_PER_SECOND / 60
  yield { name: 'False chimes', value: sumNegatives('chimeCount') / minuteCount, unit: '/min' }
}
