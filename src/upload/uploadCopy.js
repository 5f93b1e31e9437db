import { stripJpegMetadata } from './jpegMetadata'

const UPLOAD_ENCODING = { maxDimension: 2048, quality: 85 }

/** Writes `photo` to the file `name`, re-encoded and without the metadata that encoders add. */
export async function writeUploadCopy(photo, name, files) {
  await photo.saveResized(name, UPLOAD_ENCODING)
  await files.writeBytes(name, stripJpegMetadata(await files.readBytes(name)))
}
