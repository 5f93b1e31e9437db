import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Circle, Path } from 'react-native-svg'

import { useTheme } from '../../../styles'
import { CompassDial, DIAL_RADIUS, getDialPoint } from '../../../ui'

const SIZE = 220
const ARROW_PATH = 'M0 -58L24 -16H9V46H-9V-16H-24Z'

// The north, northeast and east compass points.
const SECTOR_START = getDialPoint(-22.5, DIAL_RADIUS)
const SECTOR_END = getDialPoint(112.5, DIAL_RADIUS)
const SECTOR_PATH = `M0 0L${SECTOR_START}A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 ${SECTOR_END}Z`

/** A compass card turned to `headingDegrees`, with an arrow downhill unless the aspect is null. */
export function SlopeDial({ headingDegrees, aspectDegrees }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View accessible role="img" aria-label={t('guide.slopeCheck.dial')}>
      <CompassDial size={SIZE} headingDegrees={headingDegrees}>
        <Path d={SECTOR_PATH} fill={colors.primaryContainer} />
        {aspectDegrees === null ? (
          <Circle r={12} fill="none" stroke={colors.outline} strokeWidth={3} />
        ) : (
          <Path
            d={ARROW_PATH}
            transform={`rotate(${aspectDegrees})`}
            fill={colors.primary}
            stroke={colors.primary}
            strokeWidth={5}
          />
        )}
      </CompassDial>
    </View>
  )
}
