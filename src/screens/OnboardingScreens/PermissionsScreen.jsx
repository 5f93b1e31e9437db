import { useTranslation } from 'react-i18next'

import { useReportingDispatch } from '../../hooks'
import { completeOnboarding } from '../../store'
import { Button, Screen } from '../../ui'
import { PermissionList } from '../components/PermissionList'

export function PermissionsScreen() {
  const { t } = useTranslation()
  const dispatchReporting = useReportingDispatch()
  return (
    <Screen
      title={t('onboarding.permissions.title')}
      subtitle={t('onboarding.permissions.subtitle')}
      footer={
        <Button
          label={t('onboarding.permissions.continue')}
          onPress={() => dispatchReporting(completeOnboarding())}
        />
      }
    >
      <PermissionList />
    </Screen>
  )
}
