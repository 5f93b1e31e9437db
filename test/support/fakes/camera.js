import { createElement, useImperativeHandle, useLayoutEffect } from 'react'

const EXIF_SEGMENT = [0xff, 0xe1, 0x00, 0x08, 0x45, 0x78, 0x69, 0x66, 0x00, 0x00]

/** JPEG segments without an image: SOI, EXIF, a scan that holds `scanByte`, and EOI. */
function createJpegBytes(scanByte) {
  return Uint8Array.of(0xff, 0xd8, ...EXIF_SEGMENT, 0xff, 0xda, 0x00, 0x02, scanByte, 0xff, 0xd9)
}

export function createFakeCamera(files) {
  const camera = {
    /** The props of the mounted Preview, or null. Call its callbacks to simulate the camera. */
    previewProps: null,
    focusPoints: [],
    /** Every captured photo, with `isDisposed` and the `resizeOptions` of each resized copy. */
    photos: [],
    originalBytes: createJpegBytes(1),
    resizedBytes: createJpegBytes(2),
    capturePhoto,
    Preview
  }

  async function capturePhoto() {
    async function writeFile(name, bytes) {
      if (photo.isDisposed) throw new Error(`Cannot write ${name}: the photo is disposed`)
      await files.writeBytes(name, bytes)
    }
    const photo = {
      isDisposed: false,
      resizeOptions: [],
      saveOriginal: name => writeFile(name, camera.originalBytes),
      saveResized(name, options) {
        photo.resizeOptions.push(options)
        return writeFile(name, camera.resizedBytes)
      },
      dispose() {
        photo.isDisposed = true
      }
    }
    camera.photos.push(photo)
    return photo
  }

  function Preview({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      focusAt: async point => {
        camera.focusPoints.push(point)
      },
      capturePhoto: () => camera.capturePhoto()
    }))
    useLayoutEffect(() => {
      camera.previewProps = props
      return () => {
        camera.previewProps = null
      }
    })
    return createElement('CameraPreview', { testID: 'camera-preview', ...props })
  }

  return camera
}
