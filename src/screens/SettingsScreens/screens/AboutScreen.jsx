import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'

import releaseNotes from '../../../../RELEASE-NOTES.json'
import { MODEL_VERSION } from '../../../detection'
import { useServices } from '../../../hooks'
import { Icon, ListRow, Screen, SectionHeader } from '../../../ui'
import { BrandBanner } from '../../components/BrandBanner'

export function AboutScreen({ navigation }) {
  const { t } = useTranslation()
  const { device } = useServices()
  return (
    <Screen title={t('settings.about.heading')}>
      <BrandBanner />
      <ListRow
        icon="cellphone"
        title={t('settings.about.appVersion')}
        description={device.appVersion}
      />
      <ListRow
        icon="line-scan"
        title={t('settings.about.modelVersion')}
        description={MODEL_VERSION}
      />
      <ListRow
        icon="account-heart"
        title={t('settings.about.creditsTitle')}
        description={t('settings.about.credits')}
      />
      <ListRow
        icon="license"
        title={t('settings.licenses.title')}
        description={t('settings.licenses.subtitle')}
        right={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Licenses')}
      />
      {Object.entries(releaseNotes).map(([version, { changes }]) => (
        <Fragment key={version}>
          <SectionHeader title={t('settings.about.releaseNotes', { version })} />
          {changes.map(change => (
            <ListRow key={change} icon="check" description={change} />
          ))}
        </Fragment>
      ))}
    </Screen>
  )
}
