import { useTranslation } from 'react-i18next'
import Svg, { Circle, G, Path, Text } from 'react-native-svg'

import { FONT_FAMILIES, useTheme } from '../styles'

export const DIAL_RADIUS = 98
const LETTER_AZIMUTHS = { north: 0, east: 90, south: 180, west: 270 }

/** Returns `[x, y]` at `radius` from the center, `degrees` clockwise from the top. */
export function getDialPoint(degrees, radius) {
  const radians = (degrees * Math.PI) / 180
  return [Math.sin(radians) * radius, -Math.cos(radians) * radius]
}

const TICKS_PATH = Array.from({ length: 36 }, (_, index) => {
  const innerRadius = DIAL_RADIUS - (index % 3 === 0 ? 12 : 7)
  return `M${getDialPoint(index * 10, innerRadius)}L${getDialPoint(index * 10, DIAL_RADIUS - 3)}`
}).join('')

/**
 * A compass card turned so that `headingDegrees` is at the top. `children` are SVG elements drawn
 * on the card, with north up and the origin at its center.
 */
export function CompassDial({ size, headingDegrees, children }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={DIAL_RADIUS} fill={colors.surface} />
      <G transform={`rotate(${-headingDegrees})`} strokeLinecap="round" strokeLinejoin="round">
        {children}
        <Path d={TICKS_PATH} stroke={colors.outline} strokeWidth={1.5} />
      </G>
      {Object.entries(LETTER_AZIMUTHS).map(([name, azimuth]) => {
        const [x, y] = getDialPoint(azimuth - headingDegrees, DIAL_RADIUS - 25)
        return (
          <Text
            key={name}
            x={x}
            y={y + 5}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.medium}
            fontSize={15}
            fill={name === 'north' ? colors.error : colors.onSurfaceVariant}
          >
            {t(`common.compassLetters.${name}`)}
          </Text>
        )
      })}
    </Svg>
  )
}
