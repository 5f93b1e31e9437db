import fc from 'fast-check'
import sharp from 'sharp'

import { createJpeg } from '../../test/support/createJpeg'
import { stripJpegMetadata } from './jpegMetadata'
import { splitJpegSegments } from './jpegSegments'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 }
const JFIF_PAYLOAD = [...Buffer.from('JFIF\0'), 1, 1, 0, 0, 1, 0, 1, 0, 0]

const encodeSegment = (marker, payload) => [
  0xff,
  marker,
  (payload.length + 2) >> 8,
  (payload.length + 2) & 0xff,
  ...payload
]
const toHex = bytes => Buffer.from(bytes).toString('hex')
const decodePixels = bytes => sharp(Buffer.from(bytes), { ignoreIcc: true }).raw().toBuffer()
const insertAfterSoi = (jpeg, bytes) => Uint8Array.of(0xff, 0xd8, ...bytes, ...jpeg.subarray(2))

// Payloads favor bytes that resemble markers, as an embedded thumbnail's do.
const payloads = fc.array(fc.oneof(fc.constantFrom(0xff, 0xd8, 0xd9, 0xda, 0), fc.nat(255)), {
  maxLength: 300,
  size: 'max'
})
const metadataMarkers = fc.oneof(fc.integer({ min: 0xe0, max: 0xef }), fc.constant(0xfe))
const insertions = fc.record({
  position: fc.nat(),
  fillCount: fc.nat(2),
  marker: metadataMarkers,
  payload: payloads
})

describe.each([
  ['baseline', false],
  ['progressive', true]
])('a %s JPEG', (_, progressive) => {
  let original
  let stripped

  beforeAll(async () => {
    original = await createJpeg({ progressive })
    stripped = stripJpegMetadata(original)
  })

  test('loses its EXIF, XMP and ICC profile', async () => {
    const listMetadata = async bytes => {
      const metadata = await sharp(Buffer.from(bytes)).metadata()
      return ['exif', 'xmp', 'icc'].filter(name => metadata[name])
    }
    expect(await listMetadata(original)).toEqual(['exif', 'xmp', 'icc'])
    expect(await listMetadata(stripped)).toEqual([])
  })

  test('keeps its pixels', async () => {
    expect(toHex(await decodePixels(stripped))).toBe(toHex(await decodePixels(original)))
  })

  test('loses metadata inserted between any segments, and trailing bytes', () => {
    const segments = splitJpegSegments(stripped)
    fc.assert(
      fc.property(fc.array(insertions), payloads, (insertionList, trailingBytes) => {
        const chunks = segments.map(segment => [...segment.bytes])
        for (const { position, fillCount, marker, payload } of insertionList) {
          const chunk = chunks[position % (chunks.length - 1)]
          chunk.push(...Array(fillCount).fill(0xff), ...encodeSegment(marker, payload))
        }
        const input = Uint8Array.from([...chunks.flat(), ...trailingBytes])
        expect(toHex(stripJpegMetadata(input))).toBe(toHex(stripped))
      }),
      PROPERTY_OPTIONS
    )
  })

  test('is rejected when truncated at any offset', () => {
    fc.assert(
      fc.property(fc.nat(original.length - 1), length => {
        expect(() => stripJpegMetadata(original.subarray(0, length))).toThrow('Invalid JPEG')
      }),
      PROPERTY_OPTIONS
    )
  })

  test('keeps a JFIF header', () => {
    const input = insertAfterSoi(stripped, encodeSegment(0xe0, JFIF_PAYLOAD))
    expect(toHex(stripJpegMetadata(input))).toBe(toHex(input))
  })

  test('loses a JFIF header that carries further data', () => {
    const input = insertAfterSoi(stripped, encodeSegment(0xe0, [...JFIF_PAYLOAD, 1, 2, 3]))
    expect(toHex(stripJpegMetadata(input))).toBe(toHex(stripped))
  })
})

test('keeps restart markers and stuffed bytes inside a scan', () => {
  const scan = [...encodeSegment(0xda, []), 1, 0xff, 0x00, 2, 0xff, 0xd0, 3, 0xff, 0xff, 0xd1, 4]
  const input = Uint8Array.of(0xff, 0xd8, ...scan, 0xff, 0xd9)
  expect(stripJpegMetadata(input)).toEqual(input)
})

test.each([
  ['a PNG signature', [0x89, 0x50, 0x4e, 0x47], 'expected SOI'],
  ['a file with no scan', [0xff, 0xd8, 0xff, 0xd9], 'EOI before any scan'],
  ['a segment length of 0', [0xff, 0xd8, 0xff, 0xe1, 0, 0, 0xff, 0xd9], 'segment length 0'],
  ['a second SOI', [0xff, 0xd8, 0xff, 0xd8], 'unexpected marker 0xd8']
])('rejects %s', (_, bytes, expectedMessage) => {
  expect(() => stripJpegMetadata(Uint8Array.from(bytes))).toThrow(expectedMessage)
})
