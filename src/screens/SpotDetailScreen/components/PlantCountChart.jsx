import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'

const MAX_BAR_HEIGHT = 88
const SERIES = ['young', 'mature']

/** Stacked bars of young and mature plants for `columns`, from `listChartColumns`. */
export function PlantCountChart({ columns }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const countedColumns = columns.filter(column => column.census)
  const maxTotal = Math.max(1, ...countedColumns.map(({ census }) => census.total))
  const values = countedColumns.map(({ year, census }) => `${year}: ${census.total}`).join(', ')

  return (
    <View accessible role="img" aria-label={t('visits.chart.label', { values })}>
      <View style={styles.columns}>
        {columns.map(({ year, census, isRange }) => (
          <View key={year} style={styles.column}>
            <Text variant="figureSmall" color={census ? 'onSurface' : 'onSurfaceVariant'}>
              {census?.total ?? '–'}
            </Text>
            <View style={styles.bar}>
              {SERIES.map(name => (
                <View
                  key={name}
                  style={[
                    styles[name],
                    { height: ((census?.[name] ?? 0) / maxTotal) * MAX_BAR_HEIGHT }
                  ]}
                />
              ))}
            </View>
            <Text variant="controlLabel" color="onSurfaceVariant" style={styles.year}>
              {isRange ? '…' : year}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {SERIES.map(name => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.swatch, styles[name]]} />
            <Text variant="caption" color="onSurfaceVariant">
              {t(`visits.chart.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', marginVertical: spacing.oneAndHalf },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    width: 32,
    overflow: 'hidden',
    borderTopLeftRadius: spacing.half,
    borderTopRightRadius: spacing.half
  },
  young: { backgroundColor: colors.chartSecondary },
  mature: { backgroundColor: colors.primary },
  year: {
    alignSelf: 'stretch',
    paddingTop: spacing.half,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    textAlign: 'center'
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.two
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.half },
  swatch: { width: 12, height: 12, borderRadius: 3 }
})
