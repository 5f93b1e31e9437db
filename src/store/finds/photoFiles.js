import pTimeout from 'p-timeout'

import { StoreError } from '../errors'

const CAPTURE_TIMEOUT_MS = 3000
const THUMBNAIL_ENCODING = { maxDimension: 256, quality: 75 }
const PREVIEW_ENCODING = { maxDimension: 1280, quality: 80 }

export function createFileNames(findId) {
  return {
    original: `${findId}.jpg`,
    preview: `${findId}-preview.jpg`,
    thumbnail: `${findId}-thumb.jpg`
  }
}

/** Resolves to the photo, or rejects with 'capture-failed' on an error or after 3 s. */
export async function captureWithTimeout(capturePhoto) {
  const pendingPhoto = (async () => capturePhoto())()
  try {
    return await pTimeout(pendingPhoto, { milliseconds: CAPTURE_TIMEOUT_MS })
  } catch (cause) {
    // A photo that arrives after the timeout still holds native memory.
    pendingPhoto.then(photo => photo.dispose()).catch(() => {})
    throw new StoreError('capture-failed', `capturePhoto failed: ${cause.message}`, { cause })
  }
}

export async function writeOriginal(photo, name) {
  try {
    await photo.saveOriginal(name)
  } catch (cause) {
    throw new StoreError('storage-full', `Failed to write ${name}`, { cause })
  }
}

/** Writes the resized copies, and resolves to the find's path fields for those that succeeded. */
export async function writeCopies(photo, names) {
  const writeCopy = (field, name, encoding) =>
    photo.saveResized(name, encoding).then(
      () => ({ [field]: name }),
      () => ({})
    )
  return {
    ...(await writeCopy('localThumbPath', names.thumbnail, THUMBNAIL_ENCODING)),
    ...(await writeCopy('localPreviewPath', names.preview, PREVIEW_ENCODING))
  }
}
