import { useEffect, useEffectEvent } from 'react'

import { drawImage } from './canvas'

const FRAME_INTERVAL_MS = 1000 / 15
// The phone's frame stream is VGA.
const FRAME_MAX_DIMENSION = 640

/** Calls `onFrame` with RGBA frames of `image`. Frames that arrive while it runs are dropped. */
export function useFrameLoop(image, onFrame) {
  const handleFrame = useEffectEvent(onFrame)

  useEffect(() => {
    if (!image) return
    const canvas = new OffscreenCanvas(1, 1)
    let isRunning = true

    async function deliverFrames() {
      for (let frameIndex = 0; isRunning; frameIndex += 1) {
        const dueMs = performance.now() + FRAME_INTERVAL_MS
        const context = drawImage(canvas, image, FRAME_MAX_DIMENSION)
        const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height)
        await handleFrame(
          { pixels: data.buffer, width, height, bytesPerRow: width * 4, pixelFormat: 'rgba' },
          frameIndex
        )
        await new Promise(resolve => setTimeout(resolve, Math.max(10, dueMs - performance.now())))
      }
    }

    deliverFrames()
    return () => {
      isRunning = false
    }
  }, [image])
}
