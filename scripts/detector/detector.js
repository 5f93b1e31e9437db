import { createSampler, decodeOutputs, sampleFrame } from '../../src/detection'
import { isLandscape, turnBoxCounterclockwise, turnToPortrait } from './images'
import { loadModel } from './liteRt'

export const DEFAULT_THRESHOLD = 0.7

/** Runs the shipped model through the app's own sampling and decoding, one call at a time. */
export async function loadDetector() {
  const model = await loadModel()
  const sampler = createSampler()

  async function detectFrame(frame, viewAspectRatio = frame.width / frame.height) {
    return decodeOutputs(await model.run(sampleFrame(sampler, frame, viewAspectRatio)))
  }

  /** Scores the whole of `image`, turned to portrait. Boxes are fractions of `image` as given. */
  async function detectImage(image) {
    const { score, boxes } = await detectFrame(await turnToPortrait(image))
    return { score, boxes: isLandscape(image) ? boxes.map(turnBoxCounterclockwise) : boxes }
  }

  return { detectFrame, detectImage }
}
