import fc from 'fast-check'

import { createSampler, MODEL_INPUT_SHAPES, sampleFrame } from '.'
import { INPUT_HEIGHT, INPUT_WIDTH } from './model'

const PADDING_BYTE = 255

/** Each pixel's red is its column, its green is its row, and its blue is 7. */
function createCoordinateFrame({ width, height, paddingPixels = 0, pixelFormat = 'rgba' }) {
  const bytesPerRow = (width + paddingPixels) * 4
  const bytes = new Uint8Array(bytesPerRow * height).fill(PADDING_BYTE)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      bytes.set(pixelFormat === 'rgba' ? [x, y, 7] : [7, y, x], y * bytesPerRow + x * 4)
    }
  }
  return { pixels: bytes.buffer, width, height, bytesPerRow, pixelFormat }
}

function readRgb([buffer], column, row) {
  return [...new Uint8Array(buffer, (row * INPUT_WIDTH + column) * 4, 3)]
}

function readCorners(inputs) {
  return [readRgb(inputs, 0, 0), readRgb(inputs, INPUT_WIDTH - 1, INPUT_HEIGHT - 1)].flat()
}

describe('sampleFrame', () => {
  it('returns one buffer of the exact size of the model input', () => {
    const inputs = sampleFrame(createSampler(), createCoordinateFrame({ width: 3, height: 4 }), 0.5)

    const expectedLengths = MODEL_INPUT_SHAPES.map(shape => shape.reduce((a, b) => a * b))
    expect(inputs.map(buffer => buffer.byteLength)).toEqual(expectedLengths)
  })

  it.each([
    ['the sides of a portrait source', { width: 120, height: 160 }, [20, 0, 7, 99, 159, 7]],
    ['the sides of a landscape source', { width: 160, height: 120 }, [50, 0, 7, 109, 119, 7]],
    ['the top and bottom of a narrow source', { width: 40, height: 160 }, [0, 40, 7, 39, 119, 7]]
  ])('crops %s as a cover-mode preview does', (_, size, expectedCorners) => {
    const inputs = sampleFrame(createSampler(), createCoordinateFrame(size), 0.5)

    expect(readCorners(inputs)).toEqual(expectedCorners)
  })

  it('samples the pixel under each point of the view, for any geometry, padding and format', () => {
    const layouts = fc.record({
      width: fc.integer({ min: 1, max: 120 }),
      height: fc.integer({ min: 1, max: 120 }),
      paddingPixels: fc.nat(16),
      pixelFormat: fc.constantFrom('rgba', 'bgra')
    })
    const aspectRatios = fc.double({ min: 0.3, max: 2.5, noNaN: true })
    const sampler = createSampler()

    function checkSample(layout, aspectRatio, column, row) {
      const inputs = sampleFrame(sampler, createCoordinateFrame(layout), aspectRatio)
      const [x, y, blue] = readRgb(inputs, column, row)

      const coverScale = Math.max(aspectRatio / layout.width, 1 / layout.height)
      const viewX = ((column + 0.5) / INPUT_WIDTH - 0.5) * aspectRatio
      const viewY = (row + 0.5) / INPUT_HEIGHT - 0.5
      expect(Math.abs(layout.width / 2 + viewX / coverScale - (x + 0.5))).toBeLessThan(0.501)
      expect(Math.abs(layout.height / 2 + viewY / coverScale - (y + 0.5))).toBeLessThan(0.501)
      expect(blue).toBe(7)
    }

    const [columns, rows] = [fc.nat(INPUT_WIDTH - 1), fc.nat(INPUT_HEIGHT - 1)]
    fc.assert(fc.property(layouts, aspectRatios, columns, rows, checkSample), { seed: 1 })
  })

  it('accepts a buffer whose last row has no padding', () => {
    const frame = createCoordinateFrame({ width: 10, height: 20, paddingPixels: 6 })

    const inputs = sampleFrame(
      createSampler(),
      { ...frame, pixels: frame.pixels.slice(0, -24) },
      0.5
    )

    expect(readCorners(inputs)).toEqual([0, 0, 7, 9, 19, 7])
  })

  it('reuses its buffer between frames', () => {
    const sampler = createSampler()

    const [first] = sampleFrame(sampler, createCoordinateFrame({ width: 3, height: 4 }), 0.5)
    const [second] = sampleFrame(sampler, createCoordinateFrame({ width: 8, height: 6 }), 0.75)

    expect(second).toBe(first)
  })

  it.each([
    [{ pixelFormat: 'yuv' }, 0.5, 'Unsupported pixelFormat "yuv"'],
    [{ pixels: new ArrayBuffer(47) }, 0.5, 'Frame buffer has 47 bytes: expected 48'],
    [{ width: 0 }, 0.5, 'Invalid frame size 0 x 4'],
    [{ bytesPerRow: 8 }, 0.5, 'Invalid bytesPerRow 8'],
    [{ bytesPerRow: 13 }, 0.5, 'Invalid bytesPerRow 13'],
    [{}, NaN, 'Invalid viewAspectRatio NaN']
  ])('rejects a frame with %o at viewAspectRatio %d', (overrides, aspectRatio, message) => {
    const frame = { ...createCoordinateFrame({ width: 3, height: 4 }), ...overrides }

    expect(() => sampleFrame(createSampler(), frame, aspectRatio)).toThrow(message)
  })
})
