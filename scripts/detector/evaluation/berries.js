import { createImage, fromSharp, toSharp } from '../images'
import { loadPortrait } from './dataset'
import { toOverlay } from './framing'

const MIN_CLUSTER_PIXELS = 100
const CLUSTER_WIDTH_FRACTION = 0.13

function isBerryRed(red, green, blue) {
  return red > 110 && red > 2 * green && red > 1.7 * blue && green < blue + 35
}

/** Returns the red pixels round the median red pixel of `image` as a cutout, or null if few. */
function cutOutBerries(image) {
  const source = new Uint8Array(image.pixels)
  const points = []
  for (let offset = 0; offset < source.length; offset += 4) {
    if (!isBerryRed(source[offset], source[offset + 1], source[offset + 2])) continue
    points.push({ x: (offset / 4) % image.width, y: Math.floor(offset / image.bytesPerRow) })
  }
  if (points.length < MIN_CLUSTER_PIXELS) return null

  const size = Math.round(1.6 * Math.sqrt(points.length))
  const [left, top] = ['x', 'y'].map(axis => {
    const coordinates = points.map(point => point[axis]).sort((first, second) => first - second)
    return coordinates[points.length >> 1] - (size >> 1)
  })
  const cluster = points.filter(
    ({ x, y }) => x >= left && x < left + size && y >= top && y < top + size
  )
  const bytes = new Uint8ClampedArray(size * size * 4)
  // Neighbours are copied too, which fills the highlights and the gaps between berries.
  for (const { x, y } of cluster) {
    const [start, end] = [Math.max(x - 2, left, 0), Math.min(x + 3, left + size, image.width)]
    const endRow = Math.min(y + 3, top + size, image.height)
    for (let row = Math.max(y - 2, top, 0); row < endRow; row++) {
      const span = source.subarray((row * image.width + start) * 4, (row * image.width + end) * 4)
      bytes.set(span, ((row - top) * size + start - left) * 4)
    }
  }
  return cluster.length > 0.7 * points.length ? createImage(size, size, bytes) : null
}

/** Cuts the berries out of each of `photos` that is tagged as having them. */
export async function loadBerryCutouts(photos) {
  const berryPhotos = photos.filter(photo => photo.isPositive && photo.hasBerries)
  const portraits = await Promise.all(berryPhotos.map(loadPortrait))
  const cutouts = portraits.map(({ image }) => cutOutBerries(image)).filter(Boolean)
  if (cutouts.length === 0) throw new Error('No ginseng photo of the split shows red berries')
  return cutouts
}

export async function pasteBerries(image, cutout, random) {
  const size = Math.round(image.width * CLUSTER_WIDTH_FRACTION)
  const left = Math.round((image.width - size) * random.nextFloat(0.4, 0.6))
  const top = Math.round((image.height - size) * random.nextFloat(0.4, 0.6))
  const berries = await fromSharp(toSharp(cutout).resize(size, size))
  return fromSharp(toSharp(image).composite([toOverlay(berries, left, top)]))
}
