import { useState } from 'react'

import { ListRow } from '../../../ui'

/** A settings row that opens `dialog`, a component that takes `onClose`. */
export function DialogRow({ dialog: RowDialog, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && <RowDialog onClose={() => setIsOpen(false)} />}
    </>
  )
}
