import { useCallback, useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectPermissions } from '../../../store'

const INITIAL_SESSION = { cameraStatus: 'starting', detectorStatus: 'loading', hasTorch: true }

function getScanStatus(isPermitted, { cameraStatus, detectorStatus }) {
  if (!isPermitted) return 'cameraDenied'
  if (cameraStatus === 'failed') return 'cameraFailed'
  if (detectorStatus === 'unavailable') return 'detectorUnavailable'
  return cameraStatus === 'running' && detectorStatus === 'ready' ? 'scanning' : 'loading'
}

/**
 * Tracks the camera, its torch and the detector. `status` is `'cameraDenied'`, `'cameraFailed'`,
 * `'detectorUnavailable'`, `'loading'` or `'scanning'`. `restartCamera` changes `previewKey`, which
 * remounts the preview and so reloads the model.
 */
export function useCameraSession(isActive) {
  const isPermitted = useSelector(state => selectPermissions(state).camera === 'granted')
  const [session, setSession] = useState(INITIAL_SESSION)
  const [previewKey, setPreviewKey] = useState(0)
  const [isTorchOn, setIsTorchOn] = useState(false)

  useEffect(() => {
    if (isActive) return
    setIsTorchOn(false)
    // A failed camera starts again on return, since another app may have released it.
    setSession(current => (current.cameraStatus === 'failed' ? INITIAL_SESSION : current))
  }, [isActive])

  const updateSession = useCallback(
    changes => setSession(current => ({ ...current, ...changes })),
    []
  )
  const onStarted = useCallback(
    ({ hasTorch }) => updateSession({ cameraStatus: 'running', hasTorch }),
    [updateSession]
  )
  const onStopped = useCallback(
    () =>
      setSession(current =>
        current.cameraStatus === 'running' ? { ...current, cameraStatus: 'starting' } : current
      ),
    []
  )
  const onError = useCallback(() => updateSession({ cameraStatus: 'failed' }), [updateSession])
  const onDetectorStatus = useCallback(
    detectorStatus => updateSession({ detectorStatus }),
    [updateSession]
  )

  function restartCamera() {
    setSession(INITIAL_SESSION)
    setIsTorchOn(false)
    setPreviewKey(key => key + 1)
  }

  const isCameraRunning = isPermitted && session.cameraStatus === 'running'
  return {
    status: getScanStatus(isPermitted, session),
    hasPreview: isPermitted && session.cameraStatus !== 'failed',
    isCameraRunning,
    hasTorch: session.hasTorch,
    isTorchOn: isTorchOn && isCameraRunning,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    previewKey,
    previewCallbacks: { onStarted, onStopped, onError, onDetectorStatus },
    restartCamera
  }
}
