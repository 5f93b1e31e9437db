import { useTranslation } from 'react-i18next'

import { MODEL_VERSION } from '../../../detection'
import { useServices } from '../../../hooks'
import { Icon, ListRow, Screen, SectionHeader } from '../../../ui'
import { ContributionSection } from '../components/ContributionSection'
import { DataSection } from '../components/DataSection'
import { ScanSection } from '../components/ScanSection'
import { SpotsSection } from '../components/SpotsSection'

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const { device } = useServices()
  return (
    <Screen title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <ScanSection />
      <SpotsSection />
      <ContributionSection />
      <DataSection />
      <SectionHeader title={t('settings.about.section')} />
      <ListRow
        icon="shield-key"
        title={t('onboarding.permissions.title')}
        description={t('settings.permissions')}
        right={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('PermissionSettings')}
      />
      <ListRow
        icon="information"
        title={t('settings.about.title')}
        description={t('settings.about.versions', { app: device.appVersion, model: MODEL_VERSION })}
        right={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  )
}
