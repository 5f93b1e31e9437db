import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatClusterName, formatDate } from '../../../i18n'
import { useStyles } from '../../../styles'
import { IconButton, Text } from '../../../ui'
import { LiveDistance } from './LiveDistance'

export const AreaRow = memo(function AreaRow({ row, onRename }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { cluster, centroid, lastFindAt } = row
  const name = formatClusterName(cluster)
  const spots = t('common.counts.spots', { count: cluster.spotCount })
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {lastFindAt
            ? t('spots.areaSummary', { spots, date: formatDate(lastFindAt) })
            : t('spots.areaSummaryWithoutFinds', { spots })}
        </Text>
      </View>
      <LiveDistance target={centroid} />
      <IconButton
        icon="pencil-outline"
        label={t('spots.rename.action', { name })}
        onPress={() => onRename(cluster)}
      />
    </View>
  )
})

const createStyles = ({ colors, spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingLeft: spacing.two,
    paddingVertical: spacing.one,
    backgroundColor: colors.surfaceContainer
  },
  texts: { flex: 1, paddingRight: spacing.one }
})
