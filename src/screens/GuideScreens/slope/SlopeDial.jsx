import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Text } from 'react-native-svg'

import { FONT_FAMILIES, useTheme } from '../../../styles'

const SIZE = 220
const RADIUS = 98
const LETTER_AZIMUTHS = { north: 0, east: 90, south: 180, west: 270 }
const ARROW_PATH = 'M0 -58L24 -16H9V46H-9V-16H-24Z'

function getDialPoint(degrees, radius) {
  const radians = (degrees * Math.PI) / 180
  return [Math.sin(radians) * radius, -Math.cos(radians) * radius]
}

// The north, northeast and east compass points.
const SECTOR_PATH = `M0 0L${getDialPoint(-22.5, RADIUS)}A${RADIUS} ${RADIUS} 0 0 1 ${getDialPoint(112.5, RADIUS)}Z`

const TICKS_PATH = Array.from({ length: 24 }, (_, index) => {
  const innerRadius = RADIUS - (index % 3 === 0 ? 11 : 7)
  return `M${getDialPoint(index * 15, innerRadius)}L${getDialPoint(index * 15, RADIUS - 3)}`
}).join('')

/** A compass card turned to `headingDegrees`, with an arrow downhill unless the aspect is null. */
export function SlopeDial({ headingDegrees, aspectDegrees }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View accessible role="img" aria-label={t('guide.slopeCheck.dial')}>
      <Svg width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
        <Circle r={RADIUS} fill={colors.surface} />
        <G transform={`rotate(${-headingDegrees})`}>
          <Path d={SECTOR_PATH} fill={colors.primaryContainer} />
          <Path d={TICKS_PATH} stroke={colors.outline} strokeWidth={1.5} strokeLinecap="round" />
        </G>
        {Object.entries(LETTER_AZIMUTHS).map(([name, azimuth]) => {
          const [x, y] = getDialPoint(azimuth - headingDegrees, RADIUS - 24)
          return (
            <Text
              key={name}
              x={x}
              y={y + 5}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.medium}
              fontSize={15}
              fill={colors.onSurface}
            >
              {t(`guide.slopeCheck.dialLetters.${name}`)}
            </Text>
          )
        })}
        {aspectDegrees === null ? (
          <Circle r={12} fill="none" stroke={colors.outline} strokeWidth={3} />
        ) : (
          <Path
            d={ARROW_PATH}
            transform={`rotate(${aspectDegrees - headingDegrees})`}
            fill={colors.primary}
            stroke={colors.primary}
            strokeWidth={5}
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  )
}
