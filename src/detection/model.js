import metadata from '../../assets/detector.json'

export const MODEL_VERSION = metadata.version

// These sizes equal those in training/threeprong_training/geometry.py.
export const INPUT_WIDTH = 192
export const INPUT_HEIGHT = 288
export const GRID_WIDTH = 12
export const GRID_HEIGHT = 18

/** One uint8 tensor of RGBA pixels. The model ignores alpha. */
export const MODEL_INPUT_SHAPES = [[1, INPUT_HEIGHT, INPUT_WIDTH, 4]]
