export const MARKERS = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  app0: 0xe0,
  app15: 0xef,
  comment: 0xfe
}

const MARKER_PREFIX = 0xff

const isRestartMarker = marker => marker >= 0xd0 && marker <= 0xd7

function createFormatError(description, offset) {
  return new Error(`Invalid JPEG: ${description} at offset ${offset}`)
}

/** Returns the offset of the marker that ends the entropy-coded data at `start`. */
function findScanEnd(bytes, start) {
  let offset = bytes.indexOf(MARKER_PREFIX, start)
  while (offset !== -1) {
    let markerOffset = offset + 1
    while (bytes[markerOffset] === MARKER_PREFIX) markerOffset += 1
    // Stuffed zero bytes and restart markers belong to the scan.
    if (bytes[markerOffset] !== 0 && !isRestartMarker(bytes[markerOffset])) return offset
    offset = bytes.indexOf(MARKER_PREFIX, markerOffset)
  }
  throw createFormatError('unterminated scan', start)
}

function findSegmentEnd(bytes, start) {
  const marker = bytes[start + 1]
  if (marker === MARKERS.endOfImage) return start + 2
  if (marker < 0xc0 || marker === MARKERS.startOfImage || isRestartMarker(marker)) {
    throw createFormatError(`unexpected marker 0x${marker.toString(16)}`, start)
  }
  const length = (bytes[start + 2] << 8) | bytes[start + 3]
  const end = start + 2 + length
  if (length < 2 || end > bytes.length) throw createFormatError(`segment length ${length}`, start)
  return marker === MARKERS.startOfScan ? findScanEnd(bytes, end) : end
}

/**
 * Splits a JPEG into `{ marker, bytes }` segments from SOI to EOI. A scan's segment includes its
 * entropy-coded data. Fill bytes between segments and anything after EOI are omitted. Throws if the
 * input is not a complete JPEG.
 */
export function splitJpegSegments(bytes) {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== MARKERS.startOfImage) {
    throw createFormatError('expected SOI', 0)
  }
  const segments = [{ marker: MARKERS.startOfImage, bytes: bytes.subarray(0, 2) }]
  let offset = 2
  let marker
  while (marker !== MARKERS.endOfImage) {
    if (bytes[offset] !== MARKER_PREFIX) throw createFormatError('expected a marker', offset)
    while (bytes[offset + 1] === MARKER_PREFIX) offset += 1
    marker = bytes[offset + 1]
    const end = findSegmentEnd(bytes, offset)
    segments.push({ marker, bytes: bytes.subarray(offset, end) })
    offset = end
  }
  if (!segments.some(segment => segment.marker === MARKERS.startOfScan)) {
    throw createFormatError('EOI before any scan', offset)
  }
  return segments
}
