import { useStyles } from '../../../styles'
import { Icon, ListRow, SectionHeader } from '../../../ui'
import { useGuideTranslation } from '../content/useGuideTranslation'

/** One row for each name in `icons`, from the keys `${keyPrefix}.${name}.title` and `.text`. */
export function FactList({ title, keyPrefix, icons, iconColor = 'primary' }) {
  const { t } = useGuideTranslation()
  const styles = useStyles(createStyles)
  return (
    <>
      {Boolean(title) && <SectionHeader title={title} />}
      {Object.entries(icons).map(([name, icon]) => (
        <ListRow
          key={name}
          left={<Icon name={icon} color={iconColor} />}
          title={t(`${keyPrefix}.${name}.title`)}
          description={t(`${keyPrefix}.${name}.text`)}
          style={styles.row}
        />
      ))}
    </>
  )
}

const createStyles = () => ({
  row: { alignItems: 'flex-start' }
})
