import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../ui'
import { PlantDrawing } from '../../ui/plants'

export function EmptyLog({ drawingName, title, message }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState
      illustration={<PlantDrawing name={drawingName} size={160} />}
      title={title}
      message={message}
      action={{
        label: t('common.goToScan'),
        icon: 'line-scan',
        onPress: () => navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true })
      }}
    />
  )
}
