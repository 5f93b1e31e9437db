import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { Icon, Touchable } from '../../ui'
import { PrivateImage } from './PrivateImage'

/** The photo of `find`: cropped to its frame, or whole while `isEnlarged`. A press toggles that. */
export function ZoomablePhoto({ find, isEnlarged, onToggle, style }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <Touchable
      aria-label={t(isEnlarged ? 'finds.shrinkPhoto' : 'finds.enlargePhoto')}
      onPress={onToggle}
    >
      <PrivateImage
        name={find.localPreviewPath ?? find.localPhotoPath ?? find.localThumbPath}
        resizeMode={isEnlarged ? 'contain' : 'cover'}
        style={style}
      />
      <View style={styles.zoomIcon}>
        <Icon name={isEnlarged ? 'arrow-collapse' : 'arrow-expand'} size={18} color="onCamera" />
      </View>
    </Touchable>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  zoomIcon: {
    position: 'absolute',
    right: spacing.one,
    bottom: spacing.one,
    padding: spacing.one,
    borderRadius: radii.round,
    backgroundColor: colors.cameraScrim
  }
})
