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

/**
 * Writes the photo and resolves to the find's path fields. Only the original is required: the path
 * of a resized copy that could not be written is null.
 */
export async function writePhotoFiles(photo, names) {
  const writeCopy = (name, encoding) =>
    photo.saveResized(name, encoding).then(
      () => name,
      () => null
    )
  try {
    await photo.saveOriginal(names.original)
  } catch (cause) {
    throw new StoreError('storage-full', `Failed to write ${names.original}`, { cause })
  }
  return {
    localPhotoPath: names.original,
    localThumbPath: await writeCopy(names.thumbnail, THUMBNAIL_ENCODING),
    localPreviewPath: await writeCopy(names.preview, PREVIEW_ENCODING)
  }
}
