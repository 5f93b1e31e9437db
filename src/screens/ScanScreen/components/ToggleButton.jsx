import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon } from '../../../ui'
import { ScanControl } from './ScanControl'

export function ToggleButton({ isOn, icon, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <ScanControl role="switch" aria-checked={isOn} {...props}>
      <View style={styles.disc}>
        <Icon name={icon} color={isOn ? 'primary' : 'onCamera'} />
      </View>
    </ScanControl>
  )
}

const createStyles = ({ colors, radii }) => ({
  disc: { padding: 14, borderRadius: radii.round, backgroundColor: colors.cameraControl }
})
