import sharp from 'sharp'

// An image here is a frame for sampleFrame: { pixels, width, height, bytesPerRow, pixelFormat }.

export function createImage(width, height, bytes = new Uint8ClampedArray(width * height * 4)) {
  return { pixels: bytes.buffer, width, height, bytesPerRow: width * 4, pixelFormat: 'rgba' }
}

export function toSharp({ pixels, width, height }) {
  return sharp(new Uint8Array(pixels), { raw: { width, height, channels: 4 } })
}

export async function fromSharp(pipeline) {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return createImage(info.width, info.height, new Uint8ClampedArray(data))
}

// The phone's frames are 480 x 640. Point-sampling a far larger photo would alias more than they do.
const MAX_SIDE_PIXELS = 640

/** Decodes a file to upright, opaque sRGB of at most a camera frame's size. */
export function readImage(filePath) {
  return fromSharp(
    sharp(filePath)
      .autoOrient()
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
  )
}

export function isLandscape(image) {
  return image.width > image.height
}

/** Turns a landscape image a quarter turn clockwise. */
export async function turnToPortrait(image) {
  return isLandscape(image) ? fromSharp(toSharp(image).rotate(90)) : image
}

export function turnBoxClockwise(box) {
  return { ...box, x: 1 - box.y - box.h, y: box.x, w: box.h, h: box.w }
}

export function turnBoxCounterclockwise(box) {
  return { ...box, x: box.y, y: 1 - box.x - box.w, w: box.h, h: box.w }
}
