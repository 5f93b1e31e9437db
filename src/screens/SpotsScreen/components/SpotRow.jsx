import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatSpotName } from '../../../i18n'
import { hasLowAccuracy } from '../../../store'
import { useStyles } from '../../../styles'
import { Badge, ListRow, Text } from '../../../ui'
import { PrivateImage } from '../../components/PrivateImage'
import { LiveDistance } from './LiveDistance'

const STATUS_TONES = { producer: 'success', seen: 'neutral', harvested: 'warning', revisit: 'info' }

export const SpotRow = memo(function SpotRow({ row, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { spot, findCount, thumbnailName } = row
  return (
    <ListRow
      left={
        <PrivateImage
          name={thumbnailName}
          placeholderIcon="map-marker-outline"
          style={styles.thumbnail}
        />
      }
      title={formatSpotName(spot)}
      right={<LiveDistance target={spot} hasDirection />}
      onPress={() => onPress(spot.id)}
      style={styles.row}
    >
      <View style={styles.badges}>
        <Badge label={t(`spots.statuses.${spot.status}`)} tone={STATUS_TONES[spot.status]} />
        {hasLowAccuracy(spot) && <Badge label={t('common.lowAccuracy')} tone="error" />}
        {findCount > 0 && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('common.counts.finds', { count: findCount })}
          </Text>
        )}
      </View>
    </ListRow>
  )
})

const createStyles = ({ spacing }) => ({
  row: { gap: spacing.oneAndHalf },
  thumbnail: { width: 48, height: 48 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.half,
    columnGap: 6
  }
})
