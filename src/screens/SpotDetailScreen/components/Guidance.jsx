import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Path } from 'react-native-svg'

import {
  getBearingDegrees,
  getCompassPoint,
  getDistanceM,
  isWithinArrivalRadius
} from '../../../geo'
import { useHeading, useUnits } from '../../../hooks'
import { formatAccuracy, formatDistance } from '../../../i18n'
import { useStyles, useTheme } from '../../../styles'
import { CompassDial, Icon, Text } from '../../../ui'

const DIAL_SIZE = 188
const ARROW_PATH = 'M0 -54L34 40L0 22L-34 40Z'

/** The arrow, distance and bearing from `fix` to `spot`. */
export function Guidance({ fix, spot }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const units = useUnits()
  const { headingDegrees, hasCompass } = useHeading()
  const bearingDegrees = getBearingDegrees(fix, spot)
  const hasArrived = isWithinArrivalRadius(fix, spot)
  const compassHintKey = hasCompass ? 'calibration' : 'noCompass'

  return (
    <>
      {hasArrived && (
        <View style={styles.arrival}>
          <Icon name="map-marker-check" size={64} color="onPrimaryContainer" />
          <Text variant="headline" color="onPrimaryContainer" aria-live="polite">
            {t('spotDetail.navigation.arrivedTitle')}
          </Text>
        </View>
      )}
      {!hasArrived && !hasCompass && <Icon name="compass-off-outline" size={56} />}
      {!hasArrived && hasCompass && (
        <View aria-hidden testID="compass">
          <CompassDial size={DIAL_SIZE} headingDegrees={headingDegrees ?? 0}>
            {headingDegrees !== null && (
              <Path
                testID="compass-arrow"
                d={ARROW_PATH}
                transform={`rotate(${bearingDegrees})`}
                fill={colors.primary}
                stroke={colors.primary}
                strokeWidth={5}
              />
            )}
          </CompassDial>
        </View>
      )}
      <Text variant="figureLarge" style={styles.distance}>
        {formatDistance(getDistanceM(fix, spot), units)}
      </Text>
      <Text variant="bodySmall" style={styles.text}>
        {t('spotDetail.navigation.bearing', {
          direction: t(`common.compassPoints.${getCompassPoint(bearingDegrees)}`),
          degrees: Math.round(bearingDegrees) % 360,
          accuracy: formatAccuracy(fix.accuracyM, units)
        })}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
        {t(`spotDetail.navigation.${hasArrived ? 'arrivedMessage' : compassHintKey}`)}
      </Text>
    </>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  arrival: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primaryContainer
  },
  distance: { marginTop: spacing.half },
  text: { marginTop: spacing.half / 2, textAlign: 'center' }
})
