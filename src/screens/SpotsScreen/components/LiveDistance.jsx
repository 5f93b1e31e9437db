import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getBearingDegrees, getCompassPoint, getDistanceM } from '../../../geo'
import { useFocusedSelector, useUnits } from '../../../hooks'
import { formatDistance } from '../../../i18n'
import { selectFix } from '../../../store'
import { useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'
import { HeadingContext, roundAngle } from './HeadingProvider'

/** Returns `getValue(fix)`, or null with no fix. A GPS update renders only if the value changes. */
function useFixValue(getValue) {
  return useFocusedSelector(state => selectFix(state) && getValue(selectFix(state)))
}

export function LiveDistance({ target, hasDirection = false }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.distance}>
      <Distance target={target} />
      {hasDirection && <Direction target={target} />}
    </View>
  )
}

function Distance({ target }) {
  const units = useUnits()
  const text = useFixValue(fix => formatDistance(getDistanceM(fix, target), units))
  return text && <Text variant="figureSmall">{text}</Text>
}

/** An arrow relative to the phone's heading, or the compass point if there is no heading. */
function Direction({ target }) {
  const { t } = useTranslation()
  const headingDegrees = useContext(HeadingContext)
  const bearingDegrees = useFixValue(fix => roundAngle(getBearingDegrees(fix, target)))
  if (bearingDegrees === null) return null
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
