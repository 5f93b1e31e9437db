import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatClusterName, formatSpotName } from '../../../i18n'
import { selectClusterById, selectSpotById } from '../../../store'
import { Icon, ListRow } from '../../../ui'

/** Leads to the find's spot, or to choosing one if it has no location. */
export function FindSpotRow({ find }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const spot = useSelector(state => selectSpotById(state, find.spotId))
  const cluster = useSelector(state => selectClusterById(state, spot?.clusterId))
  const chevron = <Icon name="chevron-right" />

  if (!spot) {
    return (
      <ListRow
        icon="map-marker-off-outline"
        title={t('finds.noLocation')}
        description={t('finds.attach.prompt')}
        right={chevron}
        onPress={() => navigation.navigate('AttachFind', { findId: find.id })}
      />
    )
  }
  return (
    <ListRow
      icon="map-marker-outline"
      title={formatSpotName(spot)}
      description={cluster && formatClusterName(cluster)}
      right={chevron}
      onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id }, { pop: true })}
    />
  )
}
