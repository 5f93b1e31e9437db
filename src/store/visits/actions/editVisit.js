import { lightFormat } from 'date-fns/lightFormat'
import uuid from 'react-native-uuid'

import { parseFields, parseText } from '../../input'
import { commitChanges, planRemoval, planSave, requireRecord } from '../../records'

const EDITABLE_FIELDS = ['spotId', 'date', 'plantCounts', 'rootsDug', 'seedsPlanted', 'note']

/** Returns the editable fields of a new visit: today, with zero counts. */
export function createVisitDefaults() {
  return {
    date: lightFormat(new Date(), 'yyyy-MM-dd'),
    plantCounts: { oneProng: 0, twoProng: 0, threeProng: 0, fourProng: 0 },
    rootsDug: 0,
    seedsPlanted: 0,
    note: ''
  }
}

function createVisit(now) {
  return { id: uuid.v4(), ...createVisitDefaults(), createdAt: now.toISOString() }
}

/**
 * Creates a visit, or updates the visit `id`, and resolves to it. An omitted field keeps its value;
 * a new visit defaults to today and zero counts. `createdAt` and `updatedAt` are ignored, so an
 * edited record can be passed whole.
 */
export const saveVisit =
  ({ id, createdAt, updatedAt, ...changes }) =>
  async dispatch => {
    const fields = parseFields(changes, EDITABLE_FIELDS)
    if ('note' in fields) fields.note = parseText(fields.note, 'visitNote')
    const now = new Date()
    const { visits } = await dispatch(
      commitChanges(state => {
        const baseVisit = id ? requireRecord(state, 'visits', id) : createVisit(now)
        const visit = {
          ...baseVisit,
          ...fields,
          plantCounts: { ...baseVisit.plantCounts, ...fields.plantCounts },
          updatedAt: now.toISOString()
        }
        requireRecord(state, 'spots', visit.spotId)
        return planSave('visits', visit)
      })
    )
    return Object.values(visits)[0]
  }

export const deleteVisit = id => async dispatch => {
  await dispatch(
    commitChanges(state => {
      requireRecord(state, 'visits', id)
      return planRemoval('visits', [id])
    })
  )
}
