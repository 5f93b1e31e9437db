import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { useSelector } from 'react-redux'

import { formatDate } from '../../../i18n'
import { selectFindsBySpotId } from '../../../store'
import { useStyles } from '../../../styles'
import { SectionHeader, Text, Touchable } from '../../../ui'
import { PrivateImage } from '../../components/PrivateImage'

export function FindStrip({ spotId }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const finds = useSelector(state => selectFindsBySpotId(state, spotId))

  if (finds.length === 0) {
    return (
      <>
        <SectionHeader title={t('spotDetail.finds.emptyTitle')} />
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.content}>
          {t('spotDetail.finds.empty')}
        </Text>
      </>
    )
  }

  const renderFind = ({ item: find }) => (
    <Touchable
      aria-label={t('spotDetail.finds.open', { date: formatDate(find.capturedAt) })}
      onPress={() => navigation.navigate('FindDetail', { findId: find.id }, { pop: true })}
    >
      <PrivateImage name={find.localThumbPath} style={styles.thumbnail} />
      <Text variant="controlLabel" color="onSurfaceVariant">
        {formatDate(find.capturedAt)}
      </Text>
    </Touchable>
  )

  return (
    <>
      <SectionHeader title={t('spotDetail.finds.title', { total: finds.length })} />
      <FlatList
        horizontal
        data={finds}
        renderItem={renderFind}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  strip: { flexGrow: 0 },
  content: { gap: spacing.one, paddingHorizontal: spacing.two, paddingTop: spacing.half },
  thumbnail: { width: 104, height: 104, marginBottom: spacing.half }
})
