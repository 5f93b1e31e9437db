import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useFocusedSelector } from '../../hooks'
import { selectClusterCount, selectSpotCount } from '../../store'
import { SpotBrowser } from './components/SpotBrowser'

export function SpotsScreen({ navigation }) {
  const { t } = useTranslation()
  const spotCount = useFocusedSelector(selectSpotCount)
  const areaCount = useFocusedSelector(selectClusterCount)
  const openSpot = useCallback(
    spotId => navigation.navigate('SpotDetail', { spotId }),
    [navigation]
  )
  const subtitle = t(areaCount > 0 ? 'spots.subtitle' : 'spots.emptySubtitle', {
    spots: t('common.counts.spots', { count: spotCount }),
    areas: t('common.counts.areas', { count: areaCount })
  })
  return <SpotBrowser title={t('spots.title')} subtitle={subtitle} onSelectSpot={openSpot} />
}
