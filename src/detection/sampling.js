import { INPUT_HEIGHT, INPUT_WIDTH } from './model'

// Worklets are not hoisted: every callee is defined above its caller.

const BYTES_PER_PIXEL = 4

function validateFrame({ pixels, width, height, bytesPerRow, pixelFormat }, viewAspectRatio) {
  'worklet'
  if (pixelFormat !== 'rgba' && pixelFormat !== 'bgra') {
    throw new Error(`Unsupported pixelFormat "${pixelFormat}": expected "rgba" or "bgra"`)
  }
  if (!(Number.isInteger(width) && width > 0 && Number.isInteger(height) && height > 0)) {
    throw new Error(`Invalid frame size ${width} x ${height}: expected positive integers`)
  }
  const rowLength = width * BYTES_PER_PIXEL
  if (bytesPerRow < rowLength || bytesPerRow % BYTES_PER_PIXEL !== 0) {
    throw new Error(
      `Invalid bytesPerRow ${bytesPerRow}: expected a multiple of 4 that is at least ${rowLength}`
    )
  }
  // Android omits the last row's padding.
  const minByteLength = (height - 1) * bytesPerRow + rowLength
  if (pixels.byteLength < minByteLength) {
    throw new Error(`Frame buffer has ${pixels.byteLength} bytes: expected ${minByteLength}`)
  }
  if (!(Number.isFinite(viewAspectRatio) && viewAspectRatio > 0)) {
    throw new Error(`Invalid viewAspectRatio ${viewAspectRatio}: expected a positive number`)
  }
}

/** Fills `offsets` with the source pixel under each sample's centre, for a centred visible span. */
function fillOffsets(offsets, sourceLength, visibleLength, stride) {
  'worklet'
  const start = (sourceLength - visibleLength) / 2
  for (let index = 0; index < offsets.length; index++) {
    offsets[index] = Math.floor(start + ((index + 0.5) * visibleLength) / offsets.length) * stride
  }
}

function updateOffsets(sampler, { width, height, bytesPerRow }, viewAspectRatio) {
  'worklet'
  const geometryKey = `${width} ${height} ${bytesPerRow} ${viewAspectRatio}`
  if (geometryKey === sampler.geometryKey) return
  const visibleWidth = Math.min(width, height * viewAspectRatio)
  const visibleHeight = Math.min(height, width / viewAspectRatio)
  fillOffsets(sampler.columnOffsets, width, visibleWidth, 1)
  fillOffsets(sampler.rowOffsets, height, visibleHeight, bytesPerRow / BYTES_PER_PIXEL)
  sampler.geometryKey = geometryKey
}

function copyRgbaPixels({ input, rowOffsets, columnOffsets }, source) {
  'worklet'
  const columnCount = columnOffsets.length
  for (let row = 0, index = 0; row < rowOffsets.length; row++) {
    const rowOffset = rowOffsets[row]
    for (let column = 0; column < columnCount; column++) {
      input[index++] = source[rowOffset + columnOffsets[column]]
    }
  }
}

/** Swaps bytes 0 and 2 of each little-endian pixel while copying, and drops alpha. */
function copyBgraPixels({ input, rowOffsets, columnOffsets }, source) {
  'worklet'
  const columnCount = columnOffsets.length
  for (let row = 0, index = 0; row < rowOffsets.length; row++) {
    const rowOffset = rowOffsets[row]
    for (let column = 0; column < columnCount; column++) {
      const pixel = source[rowOffset + columnOffsets[column]]
      input[index++] = ((pixel >> 16) & 0xff) | (pixel & 0xff00) | ((pixel & 0xff) << 16)
    }
  }
}

/** Returns the buffers that sampleFrame reuses. Call it in the runtime that samples. */
export function createSampler() {
  'worklet'
  const input = new Int32Array(INPUT_WIDTH * INPUT_HEIGHT)
  return {
    input,
    inputBuffers: [input.buffer],
    columnOffsets: new Int32Array(INPUT_WIDTH),
    rowOffsets: new Int32Array(INPUT_HEIGHT),
    geometryKey: null
  }
}

/**
 * Resizes the part of `frame` that a cover-mode preview of `viewAspectRatio` (width / height)
 * shows. Returns the model's input buffers, which the next call overwrites.
 */
export function sampleFrame(sampler, frame, viewAspectRatio) {
  'worklet'
  validateFrame(frame, viewAspectRatio)
  updateOffsets(sampler, frame, viewAspectRatio)
  const pixelCount = Math.floor(frame.pixels.byteLength / BYTES_PER_PIXEL)
  const source = new Int32Array(frame.pixels, 0, pixelCount)
  if (frame.pixelFormat === 'rgba') copyRgbaPixels(sampler, source)
  else copyBgraPixels(sampler, source)
  return sampler.inputBuffers
}
