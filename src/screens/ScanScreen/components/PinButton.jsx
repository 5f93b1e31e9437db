import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'

import { useTheme } from '../../../styles'
import { Icon } from '../../../ui'
import { ScanControl } from './ScanControl'

export function PinButton({ isPending, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <ScanControl
      caption={t('scan.controls.pin')}
      aria-busy={isPending}
      discStyle={{ backgroundColor: colors.primary }}
      onPress={onPress}
    >
      {isPending ? (
        <ActivityIndicator size={32} color={colors.onPrimary} aria-hidden />
      ) : (
        <Icon name="map-marker-plus" size={36} color="onPrimary" />
      )}
    </ScanControl>
  )
}
