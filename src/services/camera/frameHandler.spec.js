import { scheduleOnRN } from 'react-native-worklets'

import { copyToWorkletRuntime } from '../../../test/native/workletRuntime'
import { decodeOutputs } from '../../detection'
import { GRID_HEIGHT, GRID_WIDTH } from '../../detection/model'
import { createFrameHandler } from './frameHandler'

jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, ...values) => callback(...values)
}))

// Two overlapping candidates, so that decoding runs each of its callees.
const OUTPUT = new Float32Array(GRID_WIDTH * GRID_HEIGHT * 5).fill(-9)
OUTPUT.set([3, 2, 2, 2, 2, 2, 3, 2, 1, 2], (GRID_WIDTH * 4 + 4) * 5)

function createFrame(pixelFormat = 'rgb-rgba-8-bit', pixel = [10, 20, 30, 255]) {
  const [width, height, bytesPerRow] = [48, 64, 256]
  const pixels = Uint8Array.from({ length: bytesPerRow * height }, (_, index) =>
    index % bytesPerRow < width * 4 ? pixel[index % 4] : 0
  )
  const getPixelBuffer = () => pixels.buffer
  return { width, height, bytesPerRow, pixelFormat, getPixelBuffer, dispose: jest.fn() }
}

function createHandler({ frameStride = 1 } = {}) {
  const mocks = {
    model: { runSync: jest.fn(() => [OUTPUT.buffer]) },
    onDetection: jest.fn(),
    onFailure: jest.fn()
  }
  const worklet = createFrameHandler({ ...mocks, viewAspectRatio: 0.5, frameStride })
  const handleFrame = copyToWorkletRuntime(worklet, [scheduleOnRN, ...Object.values(mocks)])
  return { ...mocks, handleFrame }
}

describe('the frame handler, in a separate runtime', () => {
  it('reports the decoded output', () => {
    const { handleFrame, onDetection, onFailure } = createHandler()

    handleFrame(createFrame())

    expect(onFailure).not.toHaveBeenCalled()
    expect(onDetection.mock.calls).toEqual([[decodeOutputs([OUTPUT.buffer])]])
    expect(onDetection.mock.lastCall[0].boxes).toHaveLength(1)
  })

  it.each([
    ['rgb-rgba-8-bit', [10, 20, 30, 255]],
    ['rgb-bgra-8-bit', [30, 20, 10, 255]]
  ])('gives the model RGB pixels from a padded %s frame', (pixelFormat, pixel) => {
    const { handleFrame, model } = createHandler()

    handleFrame(createFrame(pixelFormat, pixel))

    const [[inputBuffer]] = model.runSync.mock.lastCall
    const colors = new Set(new Int32Array(inputBuffer).map(value => value & 0xffffff))
    expect([...colors]).toEqual([10 | (20 << 8) | (30 << 16)])
  })

  it('reuses one input buffer', () => {
    const { handleFrame, model } = createHandler()

    handleFrame(createFrame())
    handleFrame(createFrame())

    const [first, second] = model.runSync.mock.calls.map(([inputs]) => inputs[0])
    expect(second).toBe(first)
  })

  it.each([
    [1, 4],
    [2, 2]
  ])('at frameStride %i scores %i of 4 frames and disposes all', (frameStride, expectedCount) => {
    const { handleFrame, onDetection } = createHandler({ frameStride })
    const frames = Array.from({ length: 4 }, () => createFrame())

    frames.forEach(frame => handleFrame(frame))

    expect(onDetection).toHaveBeenCalledTimes(expectedCount)
    expect(frames.map(frame => frame.dispose.mock.calls.length)).toEqual([1, 1, 1, 1])
  })

  it('reports a failed inference and disposes the frame', () => {
    const { handleFrame, model, onFailure } = createHandler()
    const frame = createFrame()
    model.runSync.mockImplementation(() => {
      throw new Error('Invoke failed')
    })

    handleFrame(frame)

    expect(onFailure).toHaveBeenCalledWith('Error: Invoke failed')
    expect(frame.dispose).toHaveBeenCalledTimes(1)
  })

  it('reports an unsupported pixel format by name', () => {
    const { handleFrame, onFailure } = createHandler()

    handleFrame(createFrame('yuv-420-8-bit-full'))

    expect(onFailure).toHaveBeenCalledWith(expect.stringContaining('yuv-420-8-bit-full'))
  })
})
