import { Circle, G, Line, Text } from 'react-native-svg'

import { FONT_FAMILIES, useTheme } from '../../styles'
import { DrawingCanvas } from './DrawingCanvas'
import { getDrawing } from './drawings'

// In view box units. Labels scale with the drawing, not with the system's font scale.
const FONT_SIZE = 8.6
const LABEL_OFFSETS = { start: 2, middle: 0, end: -2 }

/** A drawing that fills its parent's width, with the text `getLabel(name)` at each callout. */
export function LabeledDrawing({ name, getLabel, accessibilityLabel }) {
  const { colors } = useTheme()
  const drawing = getDrawing(name)
  return (
    <DrawingCanvas drawing={drawing} accessibilityLabel={accessibilityLabel}>
      {drawing.callouts.map(({ name: calloutName, anchor, label: [x, y], target }) => (
        <G key={calloutName} fill={colors.onSurface}>
          {target && (
            <>
              <Line
                x1={x}
                y1={y}
                x2={target[0]}
                y2={target[1]}
                stroke={colors.onSurface}
                strokeWidth={0.5}
              />
              <Circle
                cx={target[0]}
                cy={target[1]}
                r={1.3}
                stroke={colors.surface}
                strokeWidth={0.5}
              />
            </>
          )}
          <Text
            x={x + LABEL_OFFSETS[anchor]}
            y={y + FONT_SIZE * 0.35}
            textAnchor={anchor}
            fontFamily={FONT_FAMILIES.medium}
            fontSize={FONT_SIZE}
          >
            {getLabel(calloutName)}
          </Text>
        </G>
      ))}
    </DrawingCanvas>
  )
}
