import { useEffect, useEffectEvent, useState } from 'react'

import { useDeviceValue } from '../../device'
import { loadDetector } from './loadDetector'

/** Returns the frame scorer, or null until the model has loaded. */
export function useDetector(onDetectorStatus) {
  const modelMode = useDeviceValue('modelMode')
  const [scoreFrame, setScoreFrame] = useState(null)
  const reportStatus = useEffectEvent(onDetectorStatus)

  useEffect(() => {
    setScoreFrame(null)
    loadDetector({ isCorrupt: modelMode === 'corrupt' }).then(
      scorer => {
        setScoreFrame(() => scorer)
        reportStatus('ready')
      },
      () => reportStatus('unavailable')
    )
  }, [modelMode])

  return scoreFrame
}
