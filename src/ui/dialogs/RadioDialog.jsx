import { useState } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { Icon } from '../Icon'
import { ListRow } from '../ListRow'
import { ConfirmDialog } from './ConfirmDialog'

/**
 * Holds a draft choice among `options`, a list of `{ value, label, description }`, and passes it
 * to `onSave` on OK.
 */
export function RadioDialog({ title, options, initialValue, onSave, ...props }) {
  const styles = useStyles(createStyles)
  const [draft, setDraft] = useState(initialValue)
  return (
    <ConfirmDialog title={title} onConfirm={() => onSave(draft)} {...props}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, description }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === draft}
            title={label}
            description={description}
            left={
              value === draft ? (
                <Icon name="radiobox-marked" color="primary" />
              ) : (
                <Icon name="radiobox-blank" />
              )
            }
            onPress={() => setDraft(value)}
            style={styles.option}
          />
        ))}
      </View>
    </ConfirmDialog>
  )
}

const createStyles = ({ sizes, spacing }) => ({
  option: {
    minHeight: sizes.touchTarget + spacing.half,
    paddingHorizontal: 0,
    paddingVertical: spacing.one,
    borderBottomWidth: 0
  }
})
