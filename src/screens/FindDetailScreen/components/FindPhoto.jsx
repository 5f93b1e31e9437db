import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSaveToLibrary } from '../../../hooks'
import { useStyles } from '../../../styles'
import { Callout } from '../../../ui'
import { ZoomablePhoto } from '../../components/ZoomablePhoto'

/** The find's photo, cropped until it is pressed, and a notice if the library has no copy. */
export function FindPhoto({ find }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const saveAction = useSaveToLibrary(find.id)
  const [isEnlarged, setIsEnlarged] = useState(false)
  return (
    <>
      <ZoomablePhoto
        find={find}
        isEnlarged={isEnlarged}
        onToggle={() => setIsEnlarged(!isEnlarged)}
        style={[styles.photo, isEnlarged && styles.enlargedPhoto]}
      />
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

const createStyles = ({ spacing }) => ({
  photo: { width: '100%', aspectRatio: 5 / 4, borderRadius: 0 },
  enlargedPhoto: { aspectRatio: 3 / 4 },
  notice: { marginHorizontal: spacing.two, marginTop: spacing.two }
})
