import { useEffect, useImperativeHandle, useRef } from 'react'

import { device, useDeviceValue } from '../../device'
import { drawImage, encodeJpeg } from './canvas'
import { useDetector } from './useDetector'
import { useFrameLoop } from './useFrameLoop'
import { useImageSource } from './useImageSource'

const SLOW_CAPTURE_MS = 2800
const DISPLAY_MAX_DIMENSION = 1280
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }

async function capturePhoto(image, files) {
  const bitmap = await createImageBitmap(image)
  if (device.getState().cameraMode === 'slow shutter') {
    await new Promise(resolve => setTimeout(resolve, SLOW_CAPTURE_MS))
  }
  async function saveResized(name, options) {
    const blob = await encodeJpeg(bitmap, options)
    await files.writeBytes(name, new Uint8Array(await blob.arrayBuffer()))
  }
  return {
    saveOriginal: name => saveResized(name, { maxDimension: Infinity, quality: 95 }),
    saveResized,
    dispose: () => bitmap.close()
  }
}

/** Feeds real pixels to the phone's sampling, model file and decoding. */
export function createCamera(files) {
  function Preview({ ref, isTorchOn, frameStride, onDetectorStatus, onDetection, ...props }) {
    const canvasRef = useRef(null)
    const image = useImageSource(props)
    const scoreFrame = useDetector(onDetectorStatus)

    useImperativeHandle(ref, () => ({
      focusAt: async () => {},
      capturePhoto: () => capturePhoto(image, files)
    }))

    useEffect(() => {
      if (image) drawImage(canvasRef.current, image, DISPLAY_MAX_DIMENSION)
    }, [image])

    useFrameLoop(image, async (frame, frameIndex) => {
      const canvas = canvasRef.current
      if (!canvas?.clientHeight) return
      if (image instanceof HTMLVideoElement) drawImage(canvas, image, DISPLAY_MAX_DIMENSION)
      if (!scoreFrame || frameIndex % frameStride !== 0) return
      onDetection(await scoreFrame(frame, canvas.clientWidth / canvas.clientHeight))
      device.scoredFrameCount += 1
    })

    if (useDeviceValue('isRenderFailing')) throw new Error('Simulated render failure')

    const filter = isTorchOn ? 'brightness(1.25)' : 'none'
    return <canvas ref={canvasRef} style={{ ...CANVAS_STYLE, filter }} />
  }

  return { Preview }
}
