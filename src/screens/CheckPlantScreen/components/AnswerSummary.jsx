import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Badge, Text } from '../../../ui'
import { TRAITS } from '../traits'

const ANSWER_BADGES = {
  yes: { tone: 'success', icon: 'check' },
  no: { tone: 'error', icon: 'close' },
  unsure: { tone: 'neutral', icon: 'help' },
  skipped: { tone: 'neutral', icon: 'minus' }
}

/** The user's answer for each trait. It deliberately computes no score from them. */
export function AnswerSummary({ answers }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.summary}>
      {TRAITS.map(({ name }) => {
        const answer = answers[name] ?? 'skipped'
        return (
          <View key={name} accessible style={styles.row} testID={`answer-${name}`}>
            <Text variant="bodySmall">{t(`checkPlant.traits.${name}.name`)}</Text>
            <Badge label={t(`checkPlant.answers.${answer}`)} {...ANSWER_BADGES[answer]} />
          </View>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing, radii, isLargeText }) => ({
  summary: {
    gap: spacing.one,
    padding: spacing.oneAndHalf,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceContainer
  },
  row: { flexDirection: isLargeText ? 'column' : 'row', justifyContent: 'space-between' }
})
