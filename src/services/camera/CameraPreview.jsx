import { useEffect, useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera'

import { capturePhoto } from './capturePhoto'
import { useDetectorOutput } from './useDetectorOutput'

const PHOTO_OPTIONS = { containerFormat: 'jpeg', targetResolution: CommonResolutions.HIGHEST_4_3 }

// A focus or torch request rejects when a newer one replaces it or the camera closes. Neither is a
// camera failure, which is also why the torch does not use `torchMode`: that prop calls `onError`.
function ignoreControlError() {}

/** Implements `camera.Preview` of docs/services.md. */
export function CameraPreview({
  ref,
  files,
  isTorchOn,
  onStarted,
  onStopped,
  onError,
  ...detectorProps
}) {
  const { isActive } = detectorProps
  const cameraRef = useRef(null)
  const isSessionOpenRef = useRef(false)
  const [isRunning, setIsRunning] = useState(false)
  const [startCount, setStartCount] = useState(0)
  const [viewAspectRatio, setViewAspectRatio] = useState(null)
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS)
  const frameOutput = useDetectorOutput({ ...detectorProps, viewAspectRatio })

  useImperativeHandle(
    ref,
    () => ({
      focusAt: point => cameraRef.current.focusTo(point).catch(ignoreControlError),
      capturePhoto: () => capturePhoto(photoOutput, files)
    }),
    [photoOutput, files]
  )

  // Android rejects the call until the camera runs. A stop or an interruption turns the torch off,
  // and startCount restores it even if React batches the stop with the next start.
  useEffect(() => {
    if (!isActive || !isRunning) return
    cameraRef.current.controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(ignoreControlError)
  }, [isActive, isRunning, isTorchOn, startCount])

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) setViewAspectRatio(layout.width / layout.height)
  }

  function reportStarted() {
    setIsRunning(true)
    setStartCount(count => count + 1)
    onStarted({ hasTorch: cameraRef.current.controller.device.hasTorch })
  }

  function reportStopped() {
    setIsRunning(false)
    onStopped()
  }

  function handleSessionStarted() {
    isSessionOpenRef.current = true
    reportStarted()
  }

  function handleSessionStopped() {
    isSessionOpenRef.current = false
    reportStopped()
  }

  // An interruption can end while the session is closed. Its next start is reported instead.
  function handleInterruptionEnded() {
    if (isSessionOpenRef.current) reportStarted()
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        device="back"
        isActive={isActive}
        // Earlier outputs take priority when iOS chooses the sensor format.
        outputs={[photoOutput, frameOutput]}
        orientationSource="interface"
        resizeMode="cover"
        // Android's default SurfaceView does not move or clip with the tab pager.
        implementationMode="compatible"
        allowHapticsAndSystemSoundsPlayback
        onStarted={handleSessionStarted}
        onStopped={handleSessionStopped}
        onInterruptionStarted={reportStopped}
        onInterruptionEnded={handleInterruptionEnded}
        onError={onError}
      />
    </View>
  )
}
