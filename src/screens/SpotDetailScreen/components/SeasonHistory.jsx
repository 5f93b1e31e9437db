import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatCounts } from '../../../i18n'
import { selectFindsBySpotId, selectVisitsBySpotId } from '../../../store'
import { useStyles } from '../../../styles'
import { Callout, SectionHeader, Text } from '../../../ui'
import { summarizeSeasons } from '../summarizeSeasons'
import { TrendCard } from './TrendCard'
import { VisitRow } from './VisitRow'

export function SeasonHistory({ spotId }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const visits = useSelector(state => selectVisitsBySpotId(state, spotId))
  const finds = useSelector(state => selectFindsBySpotId(state, spotId))
  const seasons = useMemo(() => summarizeSeasons(visits, finds), [visits, finds])

  return (
    <>
      <SectionHeader title={t('visits.history')} />
      <View style={styles.summary}>
        {visits.length > 0 ? (
          <TrendCard seasons={seasons} lastHarvest={visits.find(visit => visit.rootsDug > 0)} />
        ) : (
          <Callout
            tone="neutral"
            icon="chart-bar"
            title={t('visits.emptyTitle')}
            message={t('visits.emptyMessage')}
          />
        )}
      </View>
      {seasons.map(season => (
        <View key={season.year}>
          <View style={styles.year}>
            <Text variant="title" role="heading">
              {season.year}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {formatCounts({ visits: season.visits.length, finds: season.findCount }).join(' · ')}
            </Text>
          </View>
          {season.visits.map(visit => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </View>
      ))}
    </>
  )
}

const createStyles = ({ colors, spacing }) => ({
  summary: { marginHorizontal: spacing.two, marginTop: spacing.half, marginBottom: spacing.two },
  year: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.two,
    paddingVertical: spacing.one,
    backgroundColor: colors.surfaceContainer
  }
})
