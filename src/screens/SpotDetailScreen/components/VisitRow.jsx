import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatDate } from '../../../i18n'
import { Icon, ListRow, Text } from '../../../ui'
import { countPlants } from '../summarizeSeasons'

export function VisitRow({ visit }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const prongSummaries = Object.entries(visit.plantCounts)
    .filter(([, total]) => total > 0)
    .map(([name, total]) => t('visits.prongSummary', { total, name: t(`visits.prongs.${name}`) }))
  const workSummaries = [
    visit.rootsDug > 0 && t('visits.dug', { count: visit.rootsDug }),
    visit.seedsPlanted > 0 && t('visits.planted', { count: visit.seedsPlanted })
  ].filter(Boolean)

  return (
    <ListRow
      title={`${formatDate(visit.date)} · ${t('visits.plants', { count: countPlants(visit).total })}`}
      description={[prongSummaries.join(', '), workSummaries.join(', ')].filter(Boolean).join('\n')}
      right={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate('Visit', { spotId: visit.spotId, visitId: visit.id })}
    >
      {Boolean(visit.note) && <Text variant="bodySmall">{visit.note}</Text>}
    </ListRow>
  )
}
