import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatPercent } from '../../../i18n'
import { selectSettings } from '../../../store'
import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { useFeedValue } from '../hooks/useFeedValue'

/** The smoothed confidence as a figure and a bar, with a mark at the threshold. */
export function ConfidenceMeter({ feed, status, style }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const threshold = useSelector(state => selectSettings(state).threshold)
  const confidence = useFeedValue(feed, 'confidence')
  const isDetected = useFeedValue(feed, 'isDetected')
  const label = t(`scan.status.${isDetected ? 'detected' : status}`)
  const percent = status === 'scanning' ? formatPercent(confidence) : ''

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('scan.confidence')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(confidence * 100)}
      aria-valuetext={`${label} ${percent}`}
      style={style}
    >
      <View style={styles.texts}>
        {percent !== '' && (
          <Text variant="figureMedium" color={isDetected ? 'detection' : 'onCamera'}>
            {percent}
          </Text>
        )}
        <Text variant="status" color="onCamera">
          {label}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.fill, isDetected && styles.detected, { width: `${confidence * 100}%` }]}
        />
        <View style={[styles.threshold, { left: `${threshold * 100}%` }]} />
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing, radii, typography }) => ({
  texts: {
    minHeight: typography.figureMedium.lineHeight,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.one
  },
  track: {
    height: 6,
    marginTop: spacing.half,
    marginBottom: spacing.one,
    borderRadius: radii.round,
    backgroundColor: colors.cameraTrack
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.onSurface },
  detected: { backgroundColor: colors.detection },
  threshold: {
    position: 'absolute',
    top: -4,
    width: 2,
    height: 14,
    backgroundColor: colors.onCamera
  }
})
