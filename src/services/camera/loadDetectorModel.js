import { loadTensorflowModel } from 'react-native-fast-tflite'

import modelAsset from '../../../assets/detector.tflite'
import { MODEL_INPUT_SHAPES } from '../../detection'

// No delegate selects the CPU, the only backend that works on both platforms.
const DELEGATES = []

export async function loadDetectorModel() {
  const model = await loadTensorflowModel(modelAsset, DELEGATES)
  // runSync silently ignores an input of the wrong length, and scores the previous one again.
  const actual = JSON.stringify(model.inputs.map(({ dataType, shape }) => [dataType, shape]))
  const expected = JSON.stringify(MODEL_INPUT_SHAPES.map(shape => ['uint8', shape]))
  if (actual !== expected) throw new Error(`Model inputs are ${actual}: expected ${expected}`)
  return model
}
