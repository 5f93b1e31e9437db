import { createImage, fromSharp, toSharp } from '../images'

// 0.6 m/s across a view 1.3 m long, exposed for 1/30 s, is 1.5% of the frame's long side.
const BLUR_LENGTH_FRACTION = 0.015
const DISPLAY_GAMMA = 2.2

function mapChannels(image, mapChannel) {
  const bytes = new Uint8ClampedArray(image.pixels).map((value, index) =>
    index % 4 === 3 ? value : mapChannel(value, index)
  )
  return createImage(image.width, image.height, bytes)
}

function sampleNoise(random, standardDeviation) {
  return (random.nextFloat() + random.nextFloat() - 1) * Math.sqrt(6) * standardDeviation
}

/** Motion blur along a random direction. */
export function addWalkingBlur({ image }, random) {
  const length = image.height * BLUR_LENGTH_FRACTION
  const radius = Math.ceil(length / 2)
  const size = 2 * radius + 1
  const angle = random.nextFloat(0, Math.PI)
  const kernel = new Array(size * size).fill(0)
  for (let offset = -length / 2; offset <= length / 2; offset += length / 64) {
    const row = radius + Math.round(offset * Math.sin(angle))
    kernel[row * size + radius + Math.round(offset * Math.cos(angle))] += 1
  }
  return fromSharp(toSharp(image).convolve({ width: size, height: size, kernel }))
}

/** Three stops under, with a blue cast and sensor noise. */
export function addDeepShade({ image }, random) {
  const gains = [0.9, 1, 1.12].map(tint => tint * (1 / 8) ** (1 / DISPLAY_GAMMA))
  return mapChannels(image, (value, index) => value * gains[index % 4] + sampleNoise(random, 4))
}

/** Soft-edged sun flecks at 1.5 times the brightness, on shade at 0.6 times. */
export async function addDappledSun({ image }, random) {
  const field = createImage(9, 12)
  new Uint8Array(field.pixels).forEach((_, index, bytes) => {
    bytes[index] = index % 4 === 3 ? 255 : random.nextFloat(0, 255)
  })
  const resized = await fromSharp(toSharp(field).resize(image.width, image.height, { fit: 'fill' }))
  const levels = new Uint8Array(resized.pixels)
  return mapChannels(image, (value, index) => {
    const sunlight = Math.min(1, Math.max(0, (levels[index - (index % 4)] - 140) / 30))
    return value * (0.6 + 0.9 * sunlight)
  })
}

/** A tilted print with a white margin on a table: less contrast and colour, glare, soft focus. */
export async function filmAsPrint({ image }, random) {
  const paper = await fromSharp(
    toSharp(image)
      .modulate({ saturation: 0.8 })
      .extend({ top: 24, bottom: 24, left: 24, right: 24, background: 'white' })
  )
  const [shearX, shearY] = [random.nextFloat(-0.1, 0.1), random.nextFloat(-0.1, 0.1)]
  const tilted = await fromSharp(
    toSharp(paper).affine([1, shearX, shearY, 0.95], { background: '#8a7358' }).blur(0.8)
  )
  const tints = [1.04, 1, 0.92]
  return mapChannels(tilted, (value, index) => {
    const glare = 25 * (index / tilted.pixels.byteLength)
    return (25 + 0.72 * value) * tints[index % 4] + glare + sampleNoise(random, 3)
  })
}
