import sharp from 'sharp'

import { createRandom } from './positions'

/** Text in the metadata of createJpeg's output that must never reach the server. */
export const PRIVATE_METADATA = { model: 'TestPhone 9', time: '2026:09:12 10:15:00' }

/** Resolves to a JPEG of seeded noise with EXIF (device, time and GPS), XMP and an ICC profile. */
export async function createJpeg({ width = 64, height = 48, progressive = false } = {}) {
  const random = createRandom(width * height)
  const pixels = Buffer.from(Array.from({ length: width * height * 3 }, () => random() * 256))
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .withExif({
      IFD0: { Model: PRIVATE_METADATA.model, DateTime: PRIVATE_METADATA.time },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '37/1 48/1 44/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '81/1 14/1 4/1'
      }
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">37.812345,-81.234567</x:xmpmeta>')
    .withIccProfile('srgb')
    .jpeg({ progressive })
    .toBuffer()
  return Uint8Array.from(jpeg)
}
