import { enterText, updateDevice } from '../../../dev/automation'
import { defineTabStates } from './defineTabStates'

const createListState = defineTabStates('Spots', 'spots')
const createDetailState = defineTabStates('Spots', 'spot')
const createHistoryState = defineTabStates('Spots', 'history')

const fillField = (label, text) => page => enterText(page, label, text)
const searchFor = query => [['Search'], fillField('Spot, area or note', query)]
const OPEN_POPLAR = ['Below the big poplar']
const OPEN_UNUSED_SPOT = [...searchFor('creek'), ['Creek crossing']]
const AT_HISTORY = { scrollTarget: 'Season history' }

export const SPOT_STATES = [
  createListState('empty', [], 'No spots yet', { data: 'empty' }),
  createListState('by-distance', [], '62 m'),
  createListState('by-recency', [['Most recent', 'radio']], '62 m'),
  createListState('no-fix', [], 'No GPS fix yet', { device: { hasFix: false } }),
  createListState(
    'moved',
    [['Nearest', 'radio'], page => updateDevice(page, { lat: 38.1305, lon: -80.552 })],
    'Sort from here'
  ),
  createListState('not-visited', [['Not visited this year', 'checkbox']], 'Rock ledge'),
  createListState('search', searchFor('fern'), 'Fern bench'),
  createListState('no-match', searchFor('sycamore'), 'No spots match'),
  createListState('rename-area', [['Rename Spring hollow']], 'Area name'),

  createDetailState('navigating', [OPEN_POPLAR], 'Northeast'),
  createDetailState('arrived', [OPEN_POPLAR], "You're close", {
    device: { lat: 38.1234, lon: -80.54328 }
  }),
  createDetailState('no-fix', [OPEN_POPLAR], 'Waiting for a GPS', { device: { hasFix: false } }),
  createDetailState('no-permission', [OPEN_POPLAR], 'Precise location is off', {
    device: { location: 'denied' }
  }),
  createDetailState('no-compass', [OPEN_POPLAR], 'no compass', { device: { hasCompass: false } }),
  createDetailState('editing-notes', [OPEN_POPLAR, ['Ten steps uphill']], 'of 1000'),
  createDetailState(
    'length-limit',
    [
      OPEN_POPLAR,
      ['Rename spot'],
      fillField('Spot name', 'Past the second big poplar, '.repeat(3))
    ],
    'over the limit'
  ),
  createDetailState('no-finds', OPEN_UNUSED_SPOT, 'Photos you take near', {
    scrollTarget: 'Open in maps'
  }),
  createDetailState('delete', [OPEN_POPLAR, ['Delete spot']], 'its 4 finds'),
  createDetailState('open-in-maps', [OPEN_POPLAR, ['Open in maps']], 'will receive'),
  createDetailState('no-map-app', [OPEN_POPLAR, ['Open in maps'], [/^Open$/]], 'No map app', {
    device: { hasMapApp: false }
  }),

  createHistoryState('no-visits', [['Fern bench']], 'No visits yet', AT_HISTORY),
  createHistoryState('by-year', [OPEN_POPLAR], 'Last harvest', AT_HISTORY),
  createHistoryState('log-visit', [OPEN_POPLAR, ['Log a visit']], 'Plants you counted'),
  createHistoryState('edit-visit', [OPEN_POPLAR, ['24 plants']], 'Edit visit'),
  createHistoryState('visit-date', [OPEN_POPLAR, ['24 plants'], [/^Date/]], 'Cancel'),
  createHistoryState(
    'discard-visit',
    [OPEN_POPLAR, ['Log a visit'], ['Increase 3 prongs'], ['Back']],
    'Discard your changes?'
  )
]
