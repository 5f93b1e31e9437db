import { fromSharp, toSharp } from '../images'
import { findLargestBox } from './dataset'

export const SCREEN_ASPECT_RATIO = 9 / 19.5

const FRAME_HEIGHT = 640

function clampOffset(offset, maxOffset) {
  return Math.round(Math.min(Math.max(offset, 0), maxOffset))
}

export function toOverlay({ pixels, width, height }, left, top) {
  return { input: Buffer.from(pixels), raw: { width, height, channels: 4 }, left, top }
}

/** Crops to the screen's aspect ratio round the largest box. */
export function cropToScreen({ image, boxes }) {
  const box = findLargestBox(boxes)
  const width = Math.min(image.width, Math.round(image.height * SCREEN_ASPECT_RATIO))
  const left = clampOffset((box.x + box.w / 2) * image.width - width / 2, image.width - width)
  return fromSharp(toSharp(image).extract({ left, top: 0, width, height: image.height }))
}

/** Rotates by a random angle on a frame of the same size. The corners that it uncovers are brown. */
export async function rotateRandomly({ image }, random) {
  const { width, height } = image
  const rotated = await fromSharp(
    toSharp(image).rotate(random.nextFloat(0, 360), { background: '#5a4632' })
  )
  const size = { width: Math.min(width, rotated.width), height: Math.min(height, rotated.height) }
  const left = Math.floor((rotated.width - size.width) / 2)
  const top = Math.floor((rotated.height - size.height) / 2)
  return fromSharp(toSharp(rotated).extract({ left, top, ...size }))
}

/** Shrinks `image` to `widthFraction` of a frame of forest `floor`, at a random position. */
export async function pasteOnFloor(image, floor, { widthFraction, aspectRatio }, random) {
  const frameWidth = Math.round(FRAME_HEIGHT * aspectRatio)
  const patch = await fromSharp(
    toSharp(image).resize(Math.round(frameWidth * widthFraction), FRAME_HEIGHT, { fit: 'inside' })
  )
  const left = Math.round(random.nextFloat(0, frameWidth - patch.width))
  const top = Math.round(random.nextFloat(0, FRAME_HEIGHT - patch.height))
  return fromSharp(
    toSharp(floor)
      .resize(frameWidth, FRAME_HEIGHT)
      .composite([toOverlay(patch, left, top)])
  )
}
