import { Icon, Text, TextDialog } from '../../ui'
import { DialogRow } from './DialogRow'

/** Shows a multi-line `value`, or `prompt` while it is empty, and edits it in a dialog. */
export function NoteRow({ title, label, prompt, value, limit, onSave }) {
  return (
    <DialogRow
      icon="note-text-outline"
      right={<Icon name="pencil-outline" size={20} />}
      dialog={TextDialog}
      dialogProps={{ title, label, initialValue: value, limit, multiline: true, onSave }}
    >
      <Text color={value ? 'onSurface' : 'onSurfaceVariant'}>{value || prompt}</Text>
    </DialogRow>
  )
}
