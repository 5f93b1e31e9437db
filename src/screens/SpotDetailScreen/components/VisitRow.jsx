import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDate } from '../../../i18n'
import { useStyles } from '../../../styles'
import { Badge, Icon, ListRow, Text } from '../../../ui'
import { countPlants } from '../summarizeSeasons'

export function VisitRow({ visit }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const { plantCounts, rootsDug, seedsPlanted } = visit
  const plants = t('visits.plants', { count: countPlants(visit).total })

  return (
    <ListRow
      title={`${formatDate(visit.date)} · ${plants}`}
      right={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate('Visit', { spotId: visit.spotId, visitId: visit.id })}
    >
      <View style={styles.badges}>
        {Object.entries(plantCounts).map(
          ([name, total]) =>
            total > 0 && <Badge key={name} label={t(`visits.prongs.${name}`, { total })} />
        )}
        {rootsDug > 0 && <Badge tone="warning" label={t('visits.dug', { count: rootsDug })} />}
        {seedsPlanted > 0 && (
          <Badge tone="success" label={t('visits.planted', { count: seedsPlanted })} />
        )}
      </View>
      {Boolean(visit.note) && <Text variant="bodySmall">{visit.note}</Text>}
    </ListRow>
  )
}

const createStyles = ({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.half, marginTop: spacing.half / 2 }
})
