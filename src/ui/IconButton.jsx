import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** An icon-only button; `label` is its accessible name. */
export function IconButton({ icon, label, color, style, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  )
}

const createStyles = ({ sizes, radii }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round
  }
})
