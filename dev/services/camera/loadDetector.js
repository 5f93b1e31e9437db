import modelUrl from '../../../assets/detector.tflite?url'
import { createSampler, decodeOutputs, sampleFrame } from '../../../src/detection'
import { compileModel } from '../../liteRt'

/** Loads the shipped model file, truncated if `isCorrupt`, and returns its frame scorer. */
export async function loadDetector({ isCorrupt }) {
  const bytes = new Uint8Array(await (await fetch(modelUrl)).arrayBuffer())
  const model = await compileModel(isCorrupt ? bytes.subarray(0, 1024) : bytes, '/')
  const sampler = createSampler()

  return async function scoreFrame(frame, viewAspectRatio) {
    return decodeOutputs(await model.run(sampleFrame(sampler, frame, viewAspectRatio)))
  }
}
