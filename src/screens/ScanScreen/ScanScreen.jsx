import { useRef } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useIsScreenActive, useKeepAwake, usePositionWatch, useServices } from '../../hooks'
import { selectIsForeground } from '../../store'
import { DarkThemeProvider, useStyles } from '../../styles'
import { CameraStatus } from './components/CameraStatus'
import { ControlPanel } from './components/ControlPanel'
import { DetectionOverlay } from './components/DetectionOverlay'
import { FocusArea } from './components/FocusArea'
import { ScanMessages } from './components/ScanMessages'
import { TopBar } from './components/TopBar'
import { useBatterySaver } from './hooks/useBatterySaver'
import { useCameraSession } from './hooks/useCameraSession'
import { useDetectionFeed } from './hooks/useDetectionFeed'
import { usePin } from './hooks/usePin'
import { useShutter } from './hooks/useShutter'

export function ScanScreen() {
  const { camera } = useServices()
  const styles = useStyles(createStyles)
  const cameraRef = useRef(null)
  const isActive = useIsScreenActive()
  const isForeground = useSelector(selectIsForeground)
  const session = useCameraSession(isActive)
  const isScanning = isActive && session.status === 'scanning'
  const { feed, handleDetection } = useDetectionFeed(isScanning)
  const batterySaver = useBatterySaver(isScanning)
  const [pinPosition, isPinning] = usePin()
  const shutter = useShutter({
    cameraRef,
    getPeakConfidence: () => (isScanning ? feed.getPeakConfidence(performance.now()) : null)
  })
  usePositionWatch()
  useKeepAwake(isActive)

  return (
    <DarkThemeProvider>
      <View style={styles.screen}>
        {session.hasPreview && (
          <View style={styles.preview} aria-hidden>
            <camera.Preview
              key={session.previewKey}
              ref={cameraRef}
              // Stopping the camera would abort a capture, so a tab change waits for it.
              isActive={isActive || (isForeground && shutter.isCapturing)}
              isTorchOn={session.isTorchOn}
              frameStride={batterySaver.isEnabled ? 2 : 1}
              onDetection={handleDetection}
              {...session.previewCallbacks}
            />
            <DetectionOverlay feed={feed} />
            {session.isCameraRunning && (
              <FocusArea onFocus={point => cameraRef.current.focusAt(point)} />
            )}
          </View>
        )}
        <TopBar feed={feed} status={session.status} hasPreview={session.hasPreview} />
        <View style={styles.middle}>
          <CameraStatus status={session.status} onRetry={session.restartCamera} />
          <ScanMessages
            feed={feed}
            session={session}
            shutter={shutter}
            batterySaver={batterySaver}
            isPinning={isPinning}
          />
        </View>
        <ControlPanel
          feed={feed}
          session={session}
          shutter={shutter}
          isPinning={isPinning}
          onPin={pinPosition}
        />
      </View>
    </DarkThemeProvider>
  )
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.cameraBackground },
  preview: { position: 'absolute', inset: 0 },
  middle: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' }
})
