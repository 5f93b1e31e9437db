import { useState } from 'react'

import { useStyles } from '../../styles'
import { RadioList } from '../RadioList'
import { ConfirmDialog } from './ConfirmDialog'

/** Holds a draft choice in a `RadioList`, and passes it to `onSave` on OK. */
export function RadioDialog({ title, options, initialValue, onSave, ...props }) {
  const styles = useStyles(createStyles)
  const [draft, setDraft] = useState(initialValue)
  return (
    <ConfirmDialog title={title} onConfirm={() => onSave(draft)} {...props}>
      <RadioList
        label={title}
        options={options}
        value={draft}
        onChange={setDraft}
        rowStyle={styles.option}
      />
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
