import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { PlantDrawing } from '../../../ui/plants'
import { ZoomablePhoto } from '../../components/ZoomablePhoto'

/** The find's photo beside a drawing of ginseng. Pressing the photo enlarges it. */
export function PhotoComparison({ find, drawingName }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [isEnlarged, setIsEnlarged] = useState(false)
  const columnStyle = isEnlarged ? null : styles.column

  return (
    <View style={[styles.comparison, !isEnlarged && styles.sideBySide]}>
      <View style={columnStyle}>
        <ZoomablePhoto
          find={find}
          isEnlarged={isEnlarged}
          onToggle={() => setIsEnlarged(!isEnlarged)}
          style={styles.tile}
        />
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
  caption: { marginTop: spacing.half, textAlign: 'center' }
})
