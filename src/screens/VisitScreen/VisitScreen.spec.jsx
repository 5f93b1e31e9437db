import { screen } from '@testing-library/react-native'

import {
  enterText,
  openTab,
  press,
  readStoredRecords,
  renderApp
} from '../../../test/support/renderApp'
import { saveVisit } from '../../store'

const EARLIER_VISIT = { date: '2023-09-03', plantCounts: { threeProng: 5 }, rootsDug: 2 }

async function renderSpot(...visits) {
  const services = await renderApp({
    async seed(app) {
      jest.setSystemTime(new Date(2026, 8, 14, 10))
      const spot = await app.pinAt(0)
      for (const visit of visits) await app.dispatch(saveVisit({ spotId: spot.id, ...visit }))
    }
  })
  await openTab('Spots')
  await press(/Spot 1/)
  return services
}

test('a logged visit appears in the history', async () => {
  await renderSpot()
  await press('Log a visit')
  await press('Increase 3 prongs')
  await enterText('1 prong', '12')
  await press('Save visit')

  expect(screen.getByText('Sep 14 · 13 plants')).toBeOnTheScreen()
})

test('the history shows growth since an earlier year', async () => {
  await renderSpot(EARLIER_VISIT)
  await press('Log a visit')
  await press('Start from the Sep 3, 2023 count')
  await press('Increase 2 prongs')
  await press('Save visit')

  expect(screen.getByText('Up 1 since 2023, to 6 plants')).toBeOnTheScreen()
  expect(screen.getByLabelText('Plants by year. 2023: 5, 2026: 6')).toBeOnTheScreen()
})

test('the last harvest is the latest visit with a root dug', async () => {
  await renderSpot(EARLIER_VISIT, { date: '2025-09-01' })

  expect(screen.getByText('Last harvest Sep 3, 2023 · 2 roots dug')).toBeOnTheScreen()
})

test('editing a visit replaces it', async () => {
  const services = await renderSpot(EARLIER_VISIT)
  await press(/5 plants/)
  await press('Decrease Roots dug')
  await press('Save visit')

  expect(readStoredRecords(services, 'visits')).toMatchObject([{ rootsDug: 1 }])
})

test('a visit can be backdated', async () => {
  const services = await renderSpot()
  await press('Log a visit')
  await press(/Today/)
  await press('Decrease Year')
  await press('OK')
  await press('Save visit')

  expect(readStoredRecords(services, 'visits')).toMatchObject([{ date: '2025-09-14' }])
})

test('the date stops at today', async () => {
  await renderSpot({ date: '2026-09-01' })
  await press(/0 plants/)
  await press(/September 1/)
  await press('Increase Month')
  await press('OK')

  expect(screen.getByText('Today')).toBeOnTheScreen()
})

test('deleting a visit returns to the empty history', async () => {
  await renderSpot(EARLIER_VISIT)
  await press(/5 plants/)
  await press('Delete visit')
  await press('Delete')

  expect(screen.getByText('No visits yet')).toBeOnTheScreen()
})

test('leaving with unsaved counts asks first', async () => {
  await renderSpot()
  await press('Log a visit')
  await press('Increase 3 prongs')
  await press('Back')
  await press('Discard')

  expect(screen.getByText('No visits yet')).toBeOnTheScreen()
})

test('a failed save keeps the counts on the screen', async () => {
  const { faults } = await renderSpot()
  await press('Log a visit')
  await enterText('Seeds planted', '18')
  faults.failOperations('storage.setMany')
  await press('Save visit')

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
  expect(screen.getByDisplayValue('18')).toBeOnTheScreen()
})
