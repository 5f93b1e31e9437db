import { View } from 'react-native'

import { useStyles } from '../../../styles'

/** Decorative: the header's subtitle states the step. */
export function StepProgress({ stepIndex, stepCount }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.progress} aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  progress: { flexDirection: 'row', gap: spacing.half },
  segment: {
    flex: 1,
    height: spacing.half,
    borderRadius: radii.round,
    backgroundColor: colors.outlineVariant
  },
  reached: { backgroundColor: colors.primary }
})
