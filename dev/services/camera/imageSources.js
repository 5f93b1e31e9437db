import { get, set } from 'idb-keyval'

import { device } from '../../device'
import { loadImage, SCENE_URLS } from './scenes'

const CHOSEN_PHOTO_KEY = 'chosen-photo'

/** Shows the image `file` to the camera. The file name in `scene` makes each choice a change. */
export async function choosePhoto(file) {
  await set(CHOSEN_PHOTO_KEY, file)
  device.update({ scene: `photo: ${file.name}` })
}

/** Turns a landscape photo to portrait, as a user would turn the phone. */
function rotateToPortrait(image) {
  if (image.width <= image.height) return image
  const canvas = new OffscreenCanvas(image.height, image.width)
  const context = canvas.getContext('2d')
  context.setTransform(0, 1, -1, 0, image.height, 0)
  context.drawImage(image, 0, 0)
  return canvas
}

async function openWebcam() {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } })
  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true })
  await video.play()
  Object.assign(video, { width: video.videoWidth, height: video.videoHeight })
  return { image: video, close: () => stream.getTracks().forEach(track => track.stop()) }
}

/** Returns `{ image, close }`, where `image` is a canvas image source with a width and a height. */
export async function openImageSource(scene) {
  if (scene === 'webcam') return openWebcam()
  const image = SCENE_URLS[scene]
    ? await loadImage(SCENE_URLS[scene])
    : rotateToPortrait(await createImageBitmap(await get(CHOSEN_PHOTO_KEY)))
  return { image, close() {} }
}
