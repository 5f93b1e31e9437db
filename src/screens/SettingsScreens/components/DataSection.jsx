import { useTranslation } from 'react-i18next'

import { ListRow, SectionHeader } from '../../../ui'
import { DeleteAllDialog } from './DeleteAllDialog'
import { DialogRow } from '../../components/DialogRow'

export function DataSection() {
  const { t } = useTranslation()
  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <ListRow
        icon="shield-lock"
        title={t('onboarding.privacy.title')}
        description={t('onboarding.privacy.message')}
      />
      <DialogRow
        isDestructive
        icon="delete-forever"
        title={t('settings.deleteAll.title')}
        description={t('settings.deleteAll.description')}
        dialog={DeleteAllDialog}
      />
    </>
  )
}
