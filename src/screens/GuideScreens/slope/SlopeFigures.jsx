import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getCompassPoint } from '../../../geo'
import { useStyles } from '../../../styles'
import { Text } from '../../../ui'

/** The aspect and the grade. Either may be null, which is shown as a dash. */
export function SlopeFigures({ aspectDegrees, gradePercent }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const noValue = t('guide.slopeCheck.noValue')
  const hasAspect = aspectDegrees !== null
  return (
    <View style={styles.figures}>
      <View accessible style={styles.figure}>
        <Text variant="figureLarge">
          {hasAspect
            ? t('guide.slopeCheck.degrees', { value: Math.round(aspectDegrees) % 360 })
            : noValue}
        </Text>
        <Text variant="labelSmall" color="onSurfaceVariant" style={styles.caption}>
          {t(`guide.slopeCheck.aspects.${hasAspect ? getCompassPoint(aspectDegrees) : 'none'}`)}
        </Text>
      </View>
      <View accessible style={styles.figure}>
        <Text variant="figureLarge">
          {gradePercent === null
            ? noValue
            : t('guide.slopeCheck.percent', { value: Math.round(gradePercent) })}
        </Text>
        <Text variant="labelSmall" color="onSurfaceVariant" style={styles.caption}>
          {t('guide.slopeCheck.grade')}
        </Text>
      </View>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  figures: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.one },
  figure: { flex: 1, alignItems: 'center' },
  caption: { textAlign: 'center' }
})
