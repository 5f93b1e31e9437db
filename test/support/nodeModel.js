// Tests load the shipped model and decode images with the same code as `npm run detect`.
export { loadDetector } from '../../scripts/detector/detector'
export { readImage } from '../../scripts/detector/images'
export { DETECTOR_PATH, loadModel } from '../../scripts/detector/liteRt'
