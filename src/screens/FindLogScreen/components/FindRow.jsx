import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatPercent, formatSpotName, formatTime } from '../../../i18n'
import { selectSpotById } from '../../../store'
import { useStyles } from '../../../styles'
import { ListRow, Text } from '../../../ui'
import { PrivateImage } from '../../components/PrivateImage'
import { VerdictBadge } from '../../components/VerdictBadge'

export const FindRow = memo(function FindRow({ find }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const spot = useSelector(state => selectSpotById(state, find.spotId))
  return (
    <ListRow
      left={<PrivateImage name={find.localThumbPath} style={styles.thumbnail} />}
      title={formatTime(find.capturedAt)}
      description={spot ? formatSpotName(spot) : t('finds.noLocation')}
      right={
        <View style={styles.peak}>
          <Text variant="figure">{formatPercent(find.peakConfidence)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('finds.peak')}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('FindDetail', { findId: find.id })}
      style={styles.row}
    >
      <VerdictBadge verdict={find.verdict} />
    </ListRow>
  )
})

const createStyles = ({ spacing }) => ({
  row: { gap: spacing.oneAndHalf },
  thumbnail: { width: 76, height: 76 },
  peak: { alignItems: 'flex-end' }
})
