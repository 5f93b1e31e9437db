import { MARKERS, splitJpegSegments } from './jpegSegments'

const JFIF_IDENTIFIER = [0x4a, 0x46, 0x49, 0x46, 0x00]
const JFIF_IDENTIFIER_OFFSET = 4
// Marker, length and 14 bytes of fields. A longer segment carries a thumbnail or other data.
const JFIF_SEGMENT_SIZE = 18

function isPlainJfifHeader({ marker, bytes }) {
  return (
    marker === MARKERS.app0 &&
    bytes.length === JFIF_SEGMENT_SIZE &&
    JFIF_IDENTIFIER.every((byte, index) => bytes[JFIF_IDENTIFIER_OFFSET + index] === byte)
  )
}

function isMetadata(segment) {
  const { marker } = segment
  const isApplicationSegment = marker >= MARKERS.app0 && marker <= MARKERS.app15
  return marker === MARKERS.comment || (isApplicationSegment && !isPlainJfifHeader(segment))
}

/**
 * Returns a copy of a JPEG without APP1 to APP15, COM, any APP0 other than a plain JFIF header, and
 * trailing bytes. The compressed pixels are unchanged. Throws if the JPEG is incomplete.
 */
export function stripJpegMetadata(bytes) {
  const segments = splitJpegSegments(bytes).filter(segment => !isMetadata(segment))
  const output = new Uint8Array(segments.reduce((size, segment) => size + segment.bytes.length, 0))
  let offset = 0
  for (const segment of segments) {
    output.set(segment.bytes, offset)
    offset += segment.bytes.length
  }
  return output
}
