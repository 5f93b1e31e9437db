import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera'

import { createFrameHandler } from './frameHandler'
import { loadDetectorModel } from './loadDetectorModel'

const MAX_CONSECUTIVE_FAILURES = 10

const FRAME_OPTIONS = {
  targetResolution: CommonResolutions.VGA_4_3,
  pixelFormat: 'rgb',
  enablePhysicalBufferRotation: true,
  // On iOS, frames otherwise have the resolution of the sensor format that the photo output needs.
  // VisionCamera ignores this before iOS 17.
  enablePreviewSizedOutputBuffers: true,
  dropFramesWhileBusy: true,
  // Without a listener, iOS logs a warning for each dropped frame.
  onFrameDropped() {}
}

/**
 * Loads the model, and returns the camera output that scores frames until MAX_CONSECUTIVE_FAILURES
 * of them fail.
 */
export function useDetectorOutput(props) {
  const { viewAspectRatio, frameStride } = props
  const [model, setModel] = useState(null)
  const consecutiveFailureCountRef = useRef(0)

  // The worklet's callbacks read the props from here, so a render does not resend the worklet.
  // The value is null after unmounting.
  const propsRef = useRef(null)
  useLayoutEffect(() => {
    propsRef.current = props
    return () => {
      propsRef.current = null
    }
  })

  const onDetection = useCallback(detection => {
    consecutiveFailureCountRef.current = 0
    // The last frame's result can arrive after the camera was told to stop.
    if (propsRef.current?.isActive) propsRef.current.onDetection(detection)
  }, [])

  const disableDetector = useCallback(error => {
    // eslint-disable-next-line no-console -- the device log is the only record of the cause
    console.warn(`Detector unavailable: ${error}`)
    setModel(null)
    propsRef.current?.onDetectorStatus('unavailable')
  }, [])

  const onFailure = useCallback(
    error => {
      consecutiveFailureCountRef.current += 1
      if (consecutiveFailureCountRef.current === MAX_CONSECUTIVE_FAILURES) disableDetector(error)
    },
    [disableDetector]
  )

  useEffect(() => {
    loadDetectorModel().then(loadedModel => {
      setModel(loadedModel)
      propsRef.current?.onDetectorStatus('ready')
    }, disableDetector)
  }, [disableDetector])

  const onFrame = useMemo(() => {
    if (model === null || viewAspectRatio === null) return undefined
    return createFrameHandler({ model, viewAspectRatio, frameStride, onDetection, onFailure })
  }, [model, viewAspectRatio, frameStride, onDetection, onFailure])

  return useFrameOutput({ ...FRAME_OPTIONS, onFrame })
}
