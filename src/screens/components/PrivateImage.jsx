import { useState } from 'react'
import { Image, View } from 'react-native'

import { useServices } from '../../hooks'
import { useStyles } from '../../styles'
import { Icon } from '../../ui'

/** Shows the private file `name`, or `placeholderIcon` if `name` is null or the file is missing. */
export function PrivateImage({ name, placeholderIcon = 'image-off-outline', resizeMode, style }) {
  const { files } = useServices()
  const styles = useStyles(createStyles)
  // Keyed by name, because lists reuse this component for other files.
  const [failedName, setFailedName] = useState(null)
  return (
    <View style={[styles.frame, style]} aria-hidden>
      {name && name !== failedName ? (
        <Image
          testID="private-image"
          source={{ uri: files.getUri(name) }}
          resizeMode={resizeMode}
          onError={() => setFailedName(name)}
          style={styles.image}
        />
      ) : (
        <Icon name={placeholderIcon} />
      )}
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.medium,
    backgroundColor: colors.neutralContainer
  },
  image: { width: '100%', height: '100%' }
})
