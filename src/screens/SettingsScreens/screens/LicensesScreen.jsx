import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import notices from '../../../../assets/notices.json'
import { Dialog, ListRow, Screen, Text } from '../../../ui'

export function LicensesScreen() {
  const { t } = useTranslation()
  const [openNotice, setOpenNotice] = useState(null)
  const closeNotice = () => setOpenNotice(null)
  return (
    <Screen
      title={t('settings.licenses.title')}
      subtitle={t('settings.licenses.subtitle')}
      isScrollable={false}
    >
      <FlashList
        data={notices}
        keyExtractor={notice => notice.name}
        renderItem={({ item: notice }) => (
          <ListRow
            title={notice.name}
            description={`${notice.version} · ${notice.license}`}
            onPress={() => setOpenNotice(notice)}
          />
        )}
      />
      {openNotice && (
        <Dialog
          title={openNotice.name}
          onDismiss={closeNotice}
          actions={[{ label: t('common.close'), onPress: closeNotice }]}
        >
          <Text variant="bodySmall">{openNotice.text}</Text>
        </Dialog>
      )}
    </Screen>
  )
}
