import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useServices, useUnits } from '../../../hooks'
import { formatAccuracy, formatDate } from '../../../i18n'
import { hasLowAccuracy } from '../../../store'
import { useStyles } from '../../../styles'
import { Badge, Button, ConfirmDialog, ListRow, Text, useSetToast } from '../../../ui'

export function CoordinatesRow({ spot }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { maps } = useServices()
  const setToast = useSetToast()
  const units = useUnits()
  const [isConfirming, setIsConfirming] = useState(false)
  const { lat, lon } = spot

  const openMapApp = () =>
    maps
      .openCoordinates({ lat, lon })
      .catch(() => setToast({ isError: true, message: t('spotDetail.maps.noApp') }))

  return (
    <ListRow icon="crosshairs-gps" style={styles.row}>
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="figureSmall">{`${lat.toFixed(5)}, ${lon.toFixed(5)}`}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('spotDetail.pinned', {
              accuracy: formatAccuracy(spot.accuracyM, units),
              date: formatDate(spot.createdAt)
            })}
          </Text>
          {hasLowAccuracy(spot) && <Badge label={t('common.lowAccuracy')} tone="error" />}
        </View>
        <Button
          mode="text"
          label={t('spotDetail.maps.action')}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t('spotDetail.maps.title')}
          message={t('spotDetail.maps.message')}
          confirmLabel={t('spotDetail.maps.confirm')}
          onConfirm={openMapApp}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListRow>
  )
}

const createStyles = ({ spacing }) => ({
  row: { paddingVertical: spacing.one },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between'
  },
  texts: { maxWidth: '100%', gap: spacing.half / 2 },
  action: { paddingHorizontal: 0 }
})
