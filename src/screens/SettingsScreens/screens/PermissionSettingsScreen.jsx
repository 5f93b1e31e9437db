import { useTranslation } from 'react-i18next'

import { Screen } from '../../../ui'
import { PermissionList } from '../../components/PermissionList'

export function PermissionSettingsScreen() {
  const { t } = useTranslation()
  return (
    <Screen
      title={t('onboarding.permissions.title')}
      subtitle={t('onboarding.permissions.subtitle')}
    >
      <PermissionList />
    </Screen>
  )
}
