import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useReportingDispatch } from '../../hooks'
import { attachFind } from '../../store'
import { SpotBrowser } from './components/SpotBrowser'

/** Attaches the find `route.params.findId` to the spot that the user chooses. */
export function AttachFindScreen({ navigation, route }) {
  const { t } = useTranslation()
  const dispatchReporting = useReportingDispatch()
  const { findId } = route.params

  const attachToSpot = useCallback(
    async spotId => {
      const isSaved = await dispatchReporting(attachFind(findId, spotId))
      if (isSaved && navigation.isFocused()) navigation.goBack()
    },
    [dispatchReporting, findId, navigation]
  )

  return (
    <SpotBrowser
      title={t('finds.attach.title')}
      subtitle={t('finds.attach.subtitle')}
      onSelectSpot={attachToSpot}
    />
  )
}
