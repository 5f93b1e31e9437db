import pLimit from 'p-limit'

function fitDimensions({ width, height }, maxDimension) {
  const scale = Math.min(1, maxDimension / Math.max(width, height))
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}

/** Resizing draws the pixels upright, so the file does not depend on an EXIF orientation. */
async function writeResizedPhoto(photo, path, { maxDimension, quality }) {
  const image = await photo.toImageAsync()
  let resizedImage
  try {
    const { width, height } = fitDimensions(image, maxDimension)
    resizedImage = await image.resizeAsync(width, height)
    await resizedImage.saveToFileAsync(path, 'jpg', quality)
  } finally {
    resizedImage?.dispose()
    image.dispose()
  }
}

/** Captures into memory and saves straight to `files`, so there is no temporary file. */
export async function capturePhoto(photoOutput, files) {
  // Never pass `location`: it would geotag the photo, and photo libraries sync to cloud accounts.
  const photo = await photoOutput.capturePhoto({ enableShutterSound: false }, {})
  // On Android, all operations read one buffer through a shared position, and dispose frees it.
  const runExclusively = pLimit(1)

  return {
    saveOriginal: name =>
      runExclusively(async () => photo.saveToFileAsync(await files.prepareWritePath(name))),

    saveResized: (name, options) =>
      runExclusively(async () =>
        writeResizedPhoto(photo, await files.prepareWritePath(name), options)
      ),

    dispose() {
      runExclusively(() => photo.dispose())
    }
  }
}
