import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useUnits } from '../../../hooks'
import { formatAccuracy } from '../../../i18n'
import { hasLowAccuracy, selectFix } from '../../../store'
import { useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'

export function GpsBadge({ style }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const units = useUnits()
  const fix = useSelector(selectFix)
  const text = fix ? formatAccuracy(fix.accuracyM, units) : t('common.noFix')
  return (
    <View
      accessible
      role="img"
      aria-label={t('scan.gpsAccuracy', { accuracy: text })}
      style={[style, styles.badge]}
    >
      <Icon
        name={fix ? 'crosshairs-gps' : 'crosshairs-off'}
        size={18}
        color={fix && !hasLowAccuracy(fix) ? 'primary' : 'error'}
      />
      <Text variant="figureSmall" color="onCamera">
        {text}
      </Text>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.half, minHeight: 40 }
})
