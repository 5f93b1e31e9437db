import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDate } from '../../../i18n'
import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { getTrend, listChartColumns } from '../summarizeSeasons'
import { PlantCountChart } from './PlantCountChart'

/** Says whether the patch is growing. At least one of `seasons` must have a visit. */
export function TrendCard({ seasons, lastHarvest }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const countedSeasons = seasons.filter(season => season.census)
  const { direction, total, ...trend } = getTrend(countedSeasons)
  return (
    <View style={styles.card}>
      <Text variant="label">
        {t(`visits.trend.${direction}`, { ...trend, plants: t('visits.plants', { count: total }) })}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {lastHarvest
          ? t('visits.lastHarvest', {
              date: formatDate(lastHarvest.date),
              roots: t('visits.dug', { count: lastHarvest.rootsDug })
            })
          : t('visits.noHarvest')}
      </Text>
      <PlantCountChart columns={listChartColumns(countedSeasons)} />
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  card: {
    padding: spacing.two,
    borderWidth: 1,
    borderRadius: radii.medium,
    borderColor: colors.outlineVariant
  }
})
