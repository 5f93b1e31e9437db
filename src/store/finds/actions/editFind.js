import { parseFields, parseText } from '../../input'
import { commitChanges, mergeChanges, planRemoval, planSave, requireRecord } from '../../records'
import { planUploadRemoval } from '../../uploads'

/** Changes `verdict` or `note`, and resolves to the find. Rejecting it removes its upload item. */
export const updateFind = (id, changes) => async dispatch => {
  const fields = parseFields(changes, ['verdict', 'note'])
  if ('note' in fields) fields.note = parseText(fields.note, 'findNote')
  const { finds } = await dispatch(
    commitChanges(state =>
      mergeChanges(
        planSave('finds', { ...requireRecord(state, 'finds', id), ...fields }),
        fields.verdict === 'rejected' ? planUploadRemoval(state, [id]) : {}
      )
    )
  )
  return finds[id]
}

export const attachFind = (id, spotId) => async dispatch => {
  await dispatch(
    commitChanges(state => {
      requireRecord(state, 'spots', spotId)
      return planSave('finds', { ...requireRecord(state, 'finds', id), spotId, pendingSpot: null })
    })
  )
}

/** Deletes a find with its upload item and private files. Its spot remains. */
export const deleteFind = id => async dispatch => {
  await dispatch(
    commitChanges(state => {
      requireRecord(state, 'finds', id)
      return mergeChanges(planRemoval('finds', [id]), planUploadRemoval(state, [id]))
    })
  )
}
