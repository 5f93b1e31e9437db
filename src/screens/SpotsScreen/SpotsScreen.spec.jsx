import { screen } from '@testing-library/react-native'

import {
  emitFix,
  enterText,
  openTab,
  press,
  renderApp,
  runAction
} from '../../../test/support/renderApp'
import { saveVisit, updateSettings, updateSpot } from '../../store'

/** Spot 1 is at 0 m, "Érable" at 500 m and Spot 3 at 2,000 m, pinned in that order in 2024. */
async function seedSpots(app) {
  const now = Date.now()
  const spots = []
  for (const [index, northM] of [0, 500, 2000].entries()) {
    jest.setSystemTime(new Date(2024, 8, index + 1))
    spots.push(await app.pinAt(northM))
  }
  jest.setSystemTime(now)
  await app.dispatch(
    updateSpot(spots[1].id, { label: 'Érable', notes: 'By the creek', status: 'producer' })
  )
  return spots
}

async function renderSpots(extendSeed) {
  const services = await renderApp({
    async seed(app) {
      const spots = await seedSpots(app)
      await extendSeed?.(app, spots)
    }
  })
  await openTab('Spots')
  return services
}

/** Returns the spots' names from top to bottom. FlashList positions its cells with `top`. */
function listSpotNames() {
  const getTop = element => element.props.style?.top ?? getTop(element.parent)
  return screen
    .queryAllByText(/^(Spot \d|Érable)$/)
    .sort((a, b) => getTop(a) - getTop(b))
    .map(element => element.props.children)
}

async function searchFor(query) {
  await press('Search')
  await enterText('Spot, area or note', query)
}

test('the empty state leads to Scan', async () => {
  await renderApp()
  await openTab('Spots')
  await press('Go to Scan')

  expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected()
})

test('without a fix, the most recent spot is first and the list says why', async () => {
  await renderSpots()

  expect(listSpotNames()).toEqual(['Spot 3', 'Érable', 'Spot 1'])
  expect(screen.getByText(/No GPS fix yet/)).toBeOnTheScreen()
})

test('the first fix sorts the list by distance', async () => {
  await emitFix(await renderSpots(), 400)

  expect(listSpotNames()).toEqual(['Érable', 'Spot 1', 'Spot 3'])
})

test('"Most recent" ignores the position', async () => {
  await emitFix(await renderSpots(), 0)
  await press('Most recent', 'radio')

  expect(listSpotNames()).toEqual(['Spot 3', 'Érable', 'Spot 1'])
})

test('walking updates the distances and does not change the order', async () => {
  const services = await renderSpots()
  await emitFix(services, 0)
  await emitFix(services, 1900)

  expect(listSpotNames()).toEqual(['Spot 1', 'Érable', 'Spot 3'])
  expect(screen.getAllByText('100 m')).toHaveLength(2)
})

test('a first fix does not reorder a list that the user has touched', async () => {
  const services = await renderSpots()
  await runAction(() => screen.getByTestId('spot-list').props.onTouchStart())
  await emitFix(services, 0)

  expect(listSpotNames()).toEqual(['Spot 3', 'Érable', 'Spot 1'])
})

test('"Sort from here" reorders the list after a walk', async () => {
  const services = await renderSpots()
  await emitFix(services, 0)
  await emitFix(services, 1900)
  await press('Sort from here')

  expect(listSpotNames()).toEqual(['Spot 3', 'Érable', 'Spot 1'])
})

test('distances follow the units setting', async () => {
  await emitFix(await renderSpots(app => app.dispatch(updateSettings({ units: 'imperial' }))), 100)

  expect(screen.getAllByText('328 ft')).toHaveLength(2)
})

test.each([
  ['a label, ignoring case and accents', 'ERABLE', ['Érable']],
  ['notes', 'creek', ['Érable']],
  ['a default spot name', 'spot 3', ['Spot 3']],
  ['an area name', 'area 1', ['Spot 1']],
  ['pattern characters literally', '.*', []]
])('search matches %s', async (_, query, expectedNames) => {
  await renderSpots()
  await searchFor(query)

  expect(listSpotNames()).toEqual(expectedNames)
})

test('"Show all" clears a search with no match', async () => {
  await renderSpots()
  await searchFor('sycamore')
  await press('Show all')

  expect(listSpotNames()).toHaveLength(3)
})

test('a status chip filters the spots', async () => {
  await renderSpots()
  await press('Producer', 'checkbox')

  expect(listSpotNames()).toEqual(['Érable'])
})

test('"Not visited this year" hides spots with a visit or a find this year', async () => {
  await renderSpots(async (app, spots) => {
    await app.dispatch(saveVisit({ spotId: spots[0].id }))
    await app.captureAt(2000)
  })
  await press('Not visited this year', 'checkbox')

  expect(listSpotNames()).toEqual(['Érable'])
})

test('an area can be renamed', async () => {
  await renderSpots()
  await press('Rename Area 2')
  await enterText('Area name', 'Spring hollow')
  await press('Save')

  expect(screen.getByRole('heading', { name: 'Spring hollow' })).toBeOnTheScreen()
})

test("an area cannot take another area's default name", async () => {
  await renderSpots()
  await press('Rename Area 2')
  await enterText('Area name', 'area 1')

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('an unreadable record is reported above the readable spots', async () => {
  await renderSpots(app => app.services.disk.entries.set('spots/corrupt', '{'))

  expect(screen.getByText(/1 saved record could not be read/)).toBeOnTheScreen()
  expect(listSpotNames()).toHaveLength(3)
})
