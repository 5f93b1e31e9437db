import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'

import { useServices } from '../../../hooks'
import { useStyles } from '../../../styles'
import { Icon, Text, Touchable } from '../../../ui'
import { PlantDrawing } from '../../../ui/plants'

/** The find's photo beside a drawing of ginseng. Pressing the photo enlarges it. */
export function PhotoComparison({ find, drawingName }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { files } = useServices()
  const [isEnlarged, setIsEnlarged] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const fileName = find.localPreviewPath ?? find.localPhotoPath ?? find.localThumbPath
  const columnStyle = isEnlarged ? null : styles.column

  return (
    <View style={[styles.comparison, !isEnlarged && styles.sideBySide]}>
      <View style={columnStyle}>
        {fileName && !hasFailed ? (
          <Touchable
            aria-label={t(isEnlarged ? 'checkPlant.shrinkPhoto' : 'checkPlant.enlargePhoto')}
            onPress={() => setIsEnlarged(!isEnlarged)}
            style={styles.tile}
          >
            <Image
              aria-hidden
              source={{ uri: files.getUri(fileName) }}
              onError={() => setHasFailed(true)}
              style={styles.photo}
            />
            <View style={styles.zoomIcon}>
              <Icon
                name={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
                size={18}
                color="onCamera"
              />
            </View>
          </Touchable>
        ) : (
          <View style={styles.tile}>
            <Icon name="image-off-outline" size={40} />
          </View>
        )}
        <Text variant="labelSmall" color="onSurfaceVariant" style={styles.caption}>
          {t(fileName && !hasFailed ? 'checkPlant.yourPhoto' : 'checkPlant.missingPhoto')}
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
    overflow: 'hidden',
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceContainer
  },
  shortTile: { aspectRatio: 2 },
  photo: { position: 'absolute', width: '100%', height: '100%' },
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
