import { View } from 'react-native'

import { getHeadingDegrees, getSlope } from '../../../geo'
import { useDeclination, useIsScreenActive, useKeepAwake, useOrientation } from '../../../hooks'
import { useStyles } from '../../../styles'
import { Callout, EmptyState, LoadingState, Text } from '../../../ui'
import { Block } from '../components/Block'
import { useGuideTranslation } from '../content/useGuideTranslation'
import { assessSlope } from './assessSlope'
import { SlopeDial } from './SlopeDial'
import { SlopeFigures } from './SlopeFigures'

const ASSESSMENT_STYLES = {
  notFlat: { tone: 'info', icon: 'cellphone-arrow-down' },
  level: { tone: 'neutral', icon: 'spirit-level' },
  otherAspect: { tone: 'neutral', icon: 'white-balance-sunny' },
  gentle: { tone: 'neutral', icon: 'angle-acute' },
  steep: { tone: 'neutral', icon: 'angle-acute' },
  favorable: { tone: 'success', icon: 'forest' }
}

/** The live reading. Until the first fix, directions are relative to magnetic north. */
export function SlopeReading() {
  const { t } = useGuideTranslation()
  const styles = useStyles(createStyles)
  const { quaternion, isAvailable } = useOrientation()
  const declinationDegrees = useDeclination()
  useKeepAwake(useIsScreenActive() && isAvailable)

  if (!isAvailable) {
    return (
      <EmptyState
        icon="compass-off-outline"
        title={t('guide.slopeCheck.noSensor.title')}
        message={t('guide.slopeCheck.noSensor.message')}
      />
    )
  }
  if (!quaternion) return <LoadingState message={t('guide.slopeCheck.waiting')} />

  const slope = getSlope(quaternion, declinationDegrees ?? 0)
  const assessment = assessSlope(slope)
  const gradePercent = assessment === 'notFlat' ? null : slope.gradePercent
  const aspectDegrees = ['notFlat', 'level'].includes(assessment) ? null : slope.aspectDegrees

  return (
    <>
      <Text style={styles.instructions}>{t('guide.slopeCheck.instructions')}</Text>
      <View style={styles.panel}>
        <SlopeDial
          headingDegrees={getHeadingDegrees(quaternion, declinationDegrees ?? 0)}
          aspectDegrees={aspectDegrees}
        />
        <SlopeFigures aspectDegrees={aspectDegrees} gradePercent={gradePercent} />
      </View>
      <Block>
        <Callout
          title={t(`guide.slopeCheck.assessments.${assessment}.title`)}
          message={t(`guide.slopeCheck.assessments.${assessment}.message`)}
          {...ASSESSMENT_STYLES[assessment]}
        />
        {declinationDegrees === null && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('guide.slopeCheck.magneticNorth')}
          </Text>
        )}
      </Block>
    </>
  )
}

const createStyles = ({ colors, spacing }) => ({
  instructions: { padding: spacing.two },
  panel: {
    alignItems: 'center',
    gap: spacing.oneAndHalf,
    padding: spacing.two,
    backgroundColor: colors.surfaceContainer
  }
})
