import { useEffect, useEffectEvent, useState } from 'react'

import { useDeviceValue } from '../../device'
import { openImageSource } from './imageSources'

/** Returns the image that the simulated camera sees, or null while it is stopped. */
export function useImageSource({ isActive, onStarted, onStopped, onError }) {
  const scene = useDeviceValue('scene')
  const cameraMode = useDeviceValue('cameraMode')
  const hasTorch = useDeviceValue('hasTorch')
  const [image, setImage] = useState(null)
  const reportStarted = useEffectEvent(onStarted)
  const reportStopped = useEffectEvent(onStopped)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    if (cameraMode === 'failing') reportError(new Error('Simulated camera failure'))
    if (!isActive || cameraMode === 'failing' || cameraMode === 'starting') {
      reportStopped()
      return
    }

    let isCurrent = true
    const opening = openImageSource(scene)
    opening.then(source => {
      if (!isCurrent) return
      setImage(source.image)
      reportStarted({ hasTorch })
    }, reportError)
    return () => {
      isCurrent = false
      Promise.allSettled([opening]).then(([{ value }]) => value?.close())
    }
  }, [isActive, scene, cameraMode, hasTorch])

  return isActive ? image : null
}
