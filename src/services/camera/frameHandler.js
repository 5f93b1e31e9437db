import { scheduleOnRN } from 'react-native-worklets'

import { createSampler, decodeOutputs, sampleFrame } from '../../detection'

// Worklets are not hoisted: every callee is defined above its caller.

const PIXEL_FORMATS = { 'rgb-bgra-8-bit': 'bgra', 'rgb-rgba-8-bit': 'rgba' }

/** Captured values are copies, so mutable state lives on the frame runtime's own global object. */
function getDetectorState() {
  'worklet'
  globalThis.detectorState ??= { sampler: createSampler(), frameCount: 0 }
  return globalThis.detectorState
}

function readFrame(frame) {
  'worklet'
  return {
    pixels: frame.getPixelBuffer(),
    width: frame.width,
    height: frame.height,
    bytesPerRow: frame.bytesPerRow,
    pixelFormat: PIXEL_FORMATS[frame.pixelFormat] ?? frame.pixelFormat
  }
}

/**
 * Returns the worklet that scores frames on the camera's thread. It blocks that thread, so the
 * camera drops the frames that arrive meanwhile. Both callbacks run on the React Native thread.
 */
export function createFrameHandler({
  model,
  viewAspectRatio,
  frameStride,
  onDetection,
  onFailure
}) {
  return frame => {
    'worklet'
    try {
      const state = getDetectorState()
      if (state.frameCount++ % frameStride !== 0) return
      const inputs = sampleFrame(state.sampler, readFrame(frame), viewAspectRatio)
      scheduleOnRN(onDetection, decodeOutputs(model.runSync(inputs)))
    } catch (error) {
      scheduleOnRN(onFailure, String(error))
    } finally {
      frame.dispose()
    }
  }
}
