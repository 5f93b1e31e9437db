import { useState } from 'react'

import { ListRow } from '../../ui'

/** A row that opens `dialog`, a component that takes `dialogProps` and `onClose`. */
export function DialogRow({ dialog: RowDialog, dialogProps, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && <RowDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  )
}
