import { defineTabStates } from './defineTabStates'

const createLogState = defineTabStates('Find log', 'finds')
const createDetailState = defineTabStates('Find log', 'find')

const UNVERIFIED_FILTER = ['Unverified', 'checkbox']
const OPEN_UNLOCATED = [UNVERIFIED_FILTER, ['No location']]

export const FIND_STATES = [
  createLogState('empty', [], 'No finds yet', { data: 'empty' }),
  createLogState('by-day', [], 'Below the big poplar'),
  createLogState('filtered', [['Confirmed', 'checkbox']], 'Below the big poplar'),
  createLogState('missing-thumbnail', [UNVERIFIED_FILTER], 'No location'),

  ...['Unverified', 'Confirmed', 'Rejected', 'Look-alike'].map(verdict =>
    createDetailState(verdict.toLowerCase(), [[verdict, 'checkbox'], [verdict]], 'Your verdict')
  ),
  createDetailState('private-photo', OPEN_UNLOCATED, 'Save to library'),
  createDetailState('no-location', OPEN_UNLOCATED, 'Attach it', { scrollTarget: 'Your verdict' }),
  createDetailState('attach', [...OPEN_UNLOCATED, ['Attach it']], 'Choose where'),
  createDetailState('delete', [...OPEN_UNLOCATED, ['Delete find']], 'the only copy')
]
