/** Resizes `canvas` to hold `image` within `maxDimension`, draws it, and returns the context. */
export function drawImage(canvas, image, maxDimension) {
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height))
  canvas.width = Math.round(image.width * scale)
  canvas.height = Math.round(image.height * scale)
  const context = canvas.getContext('2d', { willReadFrequently: true })
  context.imageSmoothingQuality = 'high'
  context.drawImage(image, 0, 0, canvas.width, canvas.height)
  return context
}

export function encodeJpeg(image, { maxDimension, quality }) {
  const canvas = new OffscreenCanvas(1, 1)
  drawImage(canvas, image, maxDimension)
  return canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 })
}
