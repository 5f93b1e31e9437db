import { parseFields, parseText } from '../../input'
import { updateRecord } from '../../records'

/** Changes any of `label`, `notes` and `status`, and resolves to the spot. */
export const updateSpot = (id, changes) => async dispatch => {
  const fields = parseFields(changes, ['label', 'notes', 'status'])
  if ('label' in fields) fields.label = parseText(fields.label, 'spotLabel')
  if ('notes' in fields) fields.notes = parseText(fields.notes, 'spotNotes')
  return dispatch(updateRecord('spots', id, { ...fields, updatedAt: new Date().toISOString() }))
}
