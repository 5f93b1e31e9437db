import pLimit from 'p-limit'

function fitDimensions({ width, height }, maxDimension) {
  const scale = Math.min(1, maxDimension / Math.max(width, height))
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}

/** Captures into memory and saves straight to `files`, so there is no temporary file. */
export async function capturePhoto(photoOutput, files) {
  // Never pass `location`: it would geotag the photo, and photo libraries sync to cloud accounts.
  const photo = await photoOutput.capturePhoto({ enableShutterSound: false }, {})
  // On Android, all operations read one buffer through a shared position, and dispose frees it.
  const runExclusively = pLimit(1)
  let decodedImage = null
  // On Android, a resize to the same dimensions shares decodedImage's bitmap, so no resized image
  // can be disposed before the last write.
  const resizedImages = []

  /** Resizing draws the pixels upright, so the file does not depend on an EXIF orientation. */
  async function writeResizedCopy(name, { maxDimension, quality }) {
    decodedImage ??= await photo.toImageAsync()
    const { width, height } = fitDimensions(decodedImage, maxDimension)
    const resizedImage = await decodedImage.resizeAsync(width, height)
    resizedImages.push(resizedImage)
    await resizedImage.saveToFileAsync(await files.prepareWritePath(name), 'jpg', quality)
  }

  function releaseMemory() {
    resizedImages.forEach(image => image.dispose())
    decodedImage?.dispose()
    photo.dispose()
  }

  return {
    saveOriginal: name =>
      runExclusively(async () => photo.saveToFileAsync(await files.prepareWritePath(name))),

    saveResized: (name, options) => runExclusively(() => writeResizedCopy(name, options)),

    dispose() {
      runExclusively(releaseMemory)
    }
  }
}
