import { screen } from '@testing-library/react-native'

import {
  emitFix,
  enterText,
  openTab,
  press,
  readStoredRecords,
  renderApp,
  runAction
} from '../../../test/support/renderApp'
import { updateSpot } from '../../store'

const HIDDEN = { includeHiddenElements: true }

async function renderSpot(seed = app => app.pinAt(0)) {
  const services = await renderApp({ seed })
  await openTab('Spots')
  await press(/Seen/)
  return services
}

describe('navigation', () => {
  test('shows the distance and the bearing as text', async () => {
    await emitFix(await renderSpot(), 120)

    expect(screen.getByText('120 m')).toBeOnTheScreen()
    expect(screen.getByText('South, 180° · your fix ±12 m')).toBeOnTheScreen()
  })

  test('draws the arrow once the compass reports', async () => {
    const services = await renderSpot()
    await emitFix(services, 120)
    expect(screen.queryByTestId('compass-arrow', HIDDEN)).toBeNull()

    await runAction(() => services.orientation.emitSample({ x: 0, y: 0, z: 0, w: 1 }))

    expect(screen.getByTestId('compass-arrow', HIDDEN)).toBeOnTheScreen()
  })

  test('replaces the compass with "You\'re close" inside the GPS error', async () => {
    await emitFix(await renderSpot(), 20)

    expect(screen.getByText("You're close")).toBeOnTheScreen()
    expect(screen.queryByTestId('compass', HIDDEN)).toBeNull()
  })

  test('hides the dial on a phone with no compass', async () => {
    const services = await renderSpot()
    await emitFix(services, 120)
    await runAction(() => services.orientation.emitUnavailable())

    expect(screen.queryByTestId('compass', HIDDEN)).toBeNull()
    expect(screen.getByText(/^South, 180°/)).toBeOnTheScreen()
  })

  test('says how to calibrate the compass', async () => {
    await emitFix(await renderSpot(), 120)

    expect(screen.getByText(/figure 8/)).toBeOnTheScreen()
  })

  test('says that it is waiting while there is no fix', async () => {
    await renderSpot()

    expect(screen.getByText('Waiting for a GPS fix')).toBeOnTheScreen()
  })

  test('keeps the screen awake only while a bearing is shown', async () => {
    const services = await renderSpot()
    await emitFix(services, 120)
    expect(services.keepAwake.isEnabled).toBe(true)

    await press('Back')

    expect(services.keepAwake.isEnabled).toBe(false)
  })
})

describe('Open in maps', () => {
  test('asks before the map app receives anything', async () => {
    const { maps } = await renderSpot()
    await press('Open in maps')

    expect(screen.getByText(/The map app will receive/)).toBeOnTheScreen()
    expect(maps.openedCoordinates).toEqual([])
  })

  test('passes the coordinates and nothing else', async () => {
    const services = await renderSpot(async app =>
      app.dispatch(updateSpot((await app.pinAt(0)).id, { label: 'Secret' }))
    )
    await press('Open in maps')
    await press('Open')

    const [{ lat, lon }] = readStoredRecords(services, 'spots')
    expect(services.maps.openedCoordinates).toEqual([{ lat, lon }])
  })

  test('reports a missing map app', async () => {
    const { maps } = await renderSpot()
    maps.hasMapApp = false
    await press('Open in maps')
    await press('Open')

    expect(screen.getByText(/No map app/)).toBeOnTheScreen()
  })
})

describe('editing', () => {
  async function typeNotes(text) {
    await press(/Add landmarks/)
    await enterText('Landmarks and reminders', text)
  }

  test('saved notes appear on the screen', async () => {
    await renderSpot()
    await typeNotes('Uphill of the poplar')
    await press('Save')

    expect(screen.getByRole('button', { name: 'Uphill of the poplar' })).toBeOnTheScreen()
  })

  test('a label of 60 multi-code-point emoji is stored whole', async () => {
    const services = await renderSpot()
    const label = '👩‍🌾'.repeat(60)
    await press('Rename spot')
    await enterText('Spot name', label)
    await press('Save')

    expect(readStoredRecords(services, 'spots')).toMatchObject([{ label }])
  })

  test('text past the limit shows an error and cannot be saved', async () => {
    await renderSpot()
    await typeNotes('a'.repeat(1002))

    expect(screen.getByText('2 characters over the limit of 1000')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })

  test('cancelling asks before typed text is lost', async () => {
    await renderSpot()
    await typeNotes('Uphill')
    await press('Cancel')
    await press('Keep editing')

    expect(screen.getByDisplayValue('Uphill')).toBeOnTheScreen()
  })

  test('a failed save shows the error and keeps the typed text', async () => {
    const { faults } = await renderSpot()
    await typeNotes('Uphill')
    faults.failOperations('storage.setMany')
    await press('Save')

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Uphill')).toBeOnTheScreen()
  })

  test('a failed status change leaves the stored status selected', async () => {
    const { faults } = await renderSpot()
    faults.failOperations('storage.setMany')
    await press('Producer', 'radio')

    expect(screen.getByRole('radio', { name: 'Seen' })).toBeChecked()
  })
})

test('the delete confirmation warns when it destroys the only copy of a photo', async () => {
  await renderSpot(app => {
    app.services.permissions.statuses.photoLibrary = 'denied'
    return app.captureAt(0)
  })
  await press('Delete spot')

  expect(screen.getByText(/destroys the only copy/)).toBeOnTheScreen()
})
