import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon, Text, Touchable } from '../../../ui'
import { PlantDrawing } from '../../../ui/plants'
import { PrivateImage } from '../../components/PrivateImage'

/** The find's photo beside a drawing of ginseng. Pressing the photo enlarges it. */
export function PhotoComparison({ find, drawingName }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [isEnlarged, setIsEnlarged] = useState(false)
  const columnStyle = isEnlarged ? null : styles.column

  return (
    <View style={[styles.comparison, !isEnlarged && styles.sideBySide]}>
      <View style={columnStyle}>
        <Touchable
          aria-label={t(isEnlarged ? 'checkPlant.shrinkPhoto' : 'checkPlant.enlargePhoto')}
          onPress={() => setIsEnlarged(!isEnlarged)}
        >
          <PrivateImage
            name={find.localPreviewPath ?? find.localPhotoPath ?? find.localThumbPath}
            resizeMode={isEnlarged ? 'contain' : 'cover'}
            style={styles.tile}
          />
          <View style={styles.zoomIcon}>
            <Icon
              name={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
              size={18}
              color="onCamera"
            />
          </View>
        </Touchable>
        <Text variant="labelSmall" color="onSurfaceVariant" style={styles.caption}>
          {t('checkPlant.yourPhoto')}
        </Text>
      </View>
      <View style={columnStyle}>
        <View style={[styles.tile, isEnlarged && styles.shortTile]}>
          <PlantDrawing name={drawingName} size={isEnlarged ? '45%' : '94%'} />
        </View>
        <Text variant="labelSmall" color="onSurfaceVariant" style={styles.caption}>
          {t('lookalikes.ginseng.name')}
        </Text>
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing, radii }) => ({
  comparison: { gap: spacing.one },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceContainer
  },
  shortTile: { aspectRatio: 2 },
  zoomIcon: {
    position: 'absolute',
    right: spacing.one,
    bottom: spacing.one,
    padding: spacing.one,
    borderRadius: radii.round,
    backgroundColor: colors.cameraScrim
  },
  caption: { marginTop: spacing.half, textAlign: 'center' }
})
