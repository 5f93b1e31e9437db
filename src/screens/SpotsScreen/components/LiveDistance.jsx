import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getBearingDegrees, getCompassPoint, getDistanceM } from '../../../geo'
import { useFocusedSelector, useUnits } from '../../../hooks'
import { formatDistance } from '../../../i18n'
import { selectFix } from '../../../store'
import { useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'
import { HeadingContext } from './HeadingProvider'

/** The distance to `target`. It is the only part of a row that a GPS update re-renders. */
export function LiveDistance({ target, hasDirection = false }) {
  const styles = useStyles(createStyles)
  const units = useUnits()
  const fix = useFocusedSelector(selectFix)
  if (!fix) return null
  return (
    <View style={styles.distance}>
      <Text variant="figureSmall">{formatDistance(getDistanceM(fix, target), units)}</Text>
      {hasDirection && <Direction bearingDegrees={getBearingDegrees(fix, target)} />}
    </View>
  )
}

/** An arrow relative to the phone's heading, or the compass point if there is no heading. */
function Direction({ bearingDegrees }) {
  const { t } = useTranslation()
  const headingDegrees = useContext(HeadingContext)
  if (headingDegrees === null) {
    return (
      <Text variant="figureSmall" color="primary">
        {t(`common.compassLetters.${getCompassPoint(bearingDegrees)}`)}
      </Text>
    )
  }
  const transform = [{ rotate: `${bearingDegrees - headingDegrees}deg` }]
  return <Icon name="navigation" size={22} color="primary" style={{ transform }} />
}

const createStyles = ({ spacing, isLargeText }) => ({
  distance: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: 'center',
    gap: spacing.one
  }
})
