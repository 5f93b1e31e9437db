import { screen } from '@testing-library/react-native'

import {
  enterText,
  openTab,
  press,
  readStoredRecords,
  renderApp
} from '../../../test/support/renderApp'
import { requestPermission } from '../../store'

async function renderFind(seed = app => app.captureAt(0)) {
  const services = await renderApp({ seed })
  await openTab('Find log')
  await press(/peak/)
  return services
}

async function captureWithout(app, permissionName) {
  app.services.permissions.statuses[permissionName] = 'denied'
  await app.dispatch(requestPermission(permissionName))
  await app.captureAt(0)
}

test('a changed verdict shows in the log', async () => {
  await renderFind()
  await press('Look-alike', 'radio')
  await press('Back')

  expect(screen.getByRole('button', { name: /Look-alike/ })).toBeOnTheScreen()
})

test('a note is stored', async () => {
  const services = await renderFind()
  await press('Add a note')
  await enterText('What did you see?', 'Four prongs')
  await press('Save')

  expect(readStoredRecords(services, 'finds')).toMatchObject([{ note: 'Four prongs' }])
})

test('deleting a find returns to the log and keeps its spot', async () => {
  const services = await renderFind()
  await press('Delete find')
  await press('Delete')

  expect(screen.getByText('No finds yet.')).toBeOnTheScreen()
  expect(readStoredRecords(services, 'spots')).toHaveLength(1)
})

test("deleting the find's spot closes both detail screens", async () => {
  await renderFind()
  await press(/Spot 1/)
  await press('Delete spot')
  await press('Delete')

  expect(screen.getByText('No finds yet.')).toBeOnTheScreen()
})

test('a find with no location can be attached to a spot', async () => {
  const services = await renderFind(async app => {
    await app.pinAt(0)
    await captureWithout(app, 'location')
  })
  await press(/Attach it to a spot/)
  await press(/Spot 1/)

  const [spot] = readStoredRecords(services, 'spots')
  expect(readStoredRecords(services, 'finds')).toMatchObject([{ spotId: spot.id }])
})

test('a privately kept photo can be saved to the library later', async () => {
  const { disk } = await renderFind(app => captureWithout(app, 'photoLibrary'))
  await press('Save to library')

  expect(disk.libraryPhotos).toHaveLength(1)
  expect(screen.queryByText('Kept in Threeprong only')).toBeNull()
})

test('"Check this plant" opens the comparison', async () => {
  await renderFind()
  await press('Check this plant')

  expect(screen.getByRole('heading', { name: 'Check this plant' })).toBeOnTheScreen()
})
