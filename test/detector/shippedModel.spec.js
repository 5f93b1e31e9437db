import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'

import metadata from '../../assets/detector.json'
import { computeIou, MODEL_INPUT_SHAPES } from '../../src/detection'
import { DETECTOR_PATH, loadDetector, loadModel, readImage } from '../support/nodeModel'

const SCREEN_ASPECT_RATIO = 9 / 19.5
// The renderer's plant in ginseng.jpg, as fractions of the screen's view.
const GINSENG_BOX = { x: 0.15, y: 0.3, w: 0.77, h: 0.33 }

function readScene(name) {
  return readImage(path.join(__dirname, `../../dev/scenes/${name}.jpg`))
}

describe('assets/detector.tflite', () => {
  let detector

  beforeAll(async () => {
    detector = await loadDetector()
  })

  async function detectScene(name) {
    return detector.detectFrame(await readScene(name), SCREEN_ASPECT_RATIO)
  }

  it('is the file that its metadata describes', () => {
    const digest = createHash('sha256').update(fs.readFileSync(DETECTOR_PATH)).digest('hex')

    expect(digest).toBe(metadata.sha256)
  })

  it('is under 3 MB', () => {
    expect(fs.statSync(DETECTOR_PATH).size).toBeLessThan(3e6)
  })

  it('takes the input that the app samples', async () => {
    expect((await loadModel()).inputShapes).toEqual(MODEL_INPUT_SHAPES)
  })

  it.each(['ginseng', 'ginseng-autumn', 'ginseng-patch'])('scores %s above 0.85', async name => {
    expect((await detectScene(name)).score).toBeGreaterThan(0.85)
  })

  it.each(['virginia-creeper', 'forest-floor'])('scores %s below 0.4', async name => {
    const { score } = await detectScene(name)

    // A failed invocation returns zero logits, which score 0.5.
    expect(score).toBeLessThan(0.4)
  })

  it('draws one box round a single plant', async () => {
    const { boxes } = await detectScene('ginseng')

    expect(boxes).toHaveLength(1)
    expect(computeIou(boxes[0], GINSENG_BOX)).toBeGreaterThan(0.7)
  })

  it('draws a box for each of the two plants of a patch', async () => {
    const { boxes } = await detectScene('ginseng-patch')

    expect(boxes.map(box => box.y + box.h / 2 < 0.46).sort()).toEqual([false, true])
  })

  it('gives a BGRA frame the result of the same RGBA frame', async () => {
    const frame = await readScene('ginseng')
    const swappedBytes = new Uint8Array(frame.pixels).map((value, index, bytes) =>
      index % 2 === 0 ? bytes[index ^ 2] : value
    )
    const bgraFrame = { ...frame, pixels: swappedBytes.buffer, pixelFormat: 'bgra' }

    expect(await detector.detectFrame(bgraFrame)).toEqual(await detector.detectFrame(frame))
  })
})
