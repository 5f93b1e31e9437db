import { useStyles } from '../styles'
import { Text } from './Text'

export function SectionHeader({ title, style }) {
  const styles = useStyles(createStyles)
  return (
    <Text variant="labelSmall" color="primary" role="heading" style={[styles.header, style]}>
      {title}
    </Text>
  )
}

const createStyles = ({ spacing }) => ({
  header: { paddingHorizontal: spacing.two, paddingTop: spacing.three, paddingBottom: spacing.half }
})
