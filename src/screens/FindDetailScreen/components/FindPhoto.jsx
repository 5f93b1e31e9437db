import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useSaveToLibrary } from '../../../hooks'
import { useStyles } from '../../../styles'
import { Callout, Icon, Touchable } from '../../../ui'
import { PrivateImage } from '../../components/PrivateImage'

/** The find's photo, cropped until it is pressed, and a notice if the library has no copy. */
export function FindPhoto({ find }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const saveAction = useSaveToLibrary(find.id)
  const [isWhole, setIsWhole] = useState(false)
  return (
    <>
      <Touchable
        aria-label={t(isWhole ? 'finds.cropPhoto' : 'finds.showWholePhoto')}
        onPress={() => setIsWhole(!isWhole)}
      >
        <PrivateImage
          name={find.localPreviewPath ?? find.localPhotoPath ?? find.localThumbPath}
          resizeMode={isWhole ? 'contain' : 'cover'}
          style={[styles.photo, isWhole && styles.wholePhoto]}
        />
        <View style={styles.zoomIcon}>
          <Icon name={isWhole ? 'arrow-collapse' : 'arrow-expand'} size={18} color="onCamera" />
        </View>
      </Touchable>
      {Boolean(find.localPhotoPath) && (
        <Callout
          tone="warning"
          icon="image-lock"
          title={t('finds.private.title')}
          message={t('finds.private.message')}
          actions={[saveAction]}
          style={styles.notice}
        />
      )}
    </>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  photo: { width: '100%', aspectRatio: 5 / 4, borderRadius: 0 },
  wholePhoto: { aspectRatio: 3 / 4 },
  zoomIcon: {
    position: 'absolute',
    right: spacing.one,
    bottom: spacing.one,
    padding: spacing.one,
    borderRadius: radii.round,
    backgroundColor: colors.cameraScrim
  },
  notice: { marginHorizontal: spacing.two, marginTop: spacing.two }
})
