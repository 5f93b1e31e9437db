import { screen } from '@testing-library/react-native'

import { openTab, press, renderApp, runAction } from '../../../test/support/renderApp'

/** Returns the rotation of a face-up phone on a slope that faces the magnetic `aspectDegrees`. */
function createQuaternion(aspectDegrees, gradePercent) {
  const aspect = (aspectDegrees * Math.PI) / 180
  const halfTilt = Math.atan(gradePercent / 100) / 2
  const sine = Math.sin(halfTilt)
  return { x: -Math.cos(aspect) * sine, y: Math.sin(aspect) * sine, z: 0, w: Math.cos(halfTilt) }
}

let services

const emitSlope = (aspectDegrees, gradePercent) =>
  runAction(() => services.orientation.emitSample(createQuaternion(aspectDegrees, gradePercent)))

beforeEach(async () => {
  services = await renderApp()
  await openTab('Guide')
  await press(/^Slope check/)
})

test('shows a loading state before the first sample', () => {
  expect(screen.getByText('Reading the sensors…')).toBeOnTheScreen()
})

test('shows the aspect and the grade', async () => {
  await emitSlope(45, 18)

  expect(screen.getByText('45°')).toBeOnTheScreen()
  expect(screen.getByText('Faces northeast')).toBeOnTheScreen()
  expect(screen.getByText('18%')).toBeOnTheScreen()
})

test('the assessment follows the latest sample', async () => {
  await emitSlope(45, 18)
  await emitSlope(200, 18)

  expect(screen.getByText('Not north or east')).toBeOnTheScreen()
})

test('a fix corrects the aspect to true north', async () => {
  await emitSlope(45, 18)
  await runAction(() => services.location.emitFix())

  // The declination at the default position is about 8° west.
  expect(screen.getByText(/^3[678]°$/)).toBeOnTheScreen()
})

test('without a fix it says that directions are magnetic', async () => {
  await emitSlope(45, 18)

  expect(screen.getByText(/from magnetic north/)).toBeOnTheScreen()
})

test('level ground has no aspect', async () => {
  await emitSlope(45, 1)

  expect(screen.getByText('Level ground')).toBeOnTheScreen()
  expect(screen.queryByText(/^Faces/)).toBeNull()
})

test('an upright phone shows no grade', async () => {
  await emitSlope(45, 400)

  expect(screen.getByText('Lay the phone down')).toBeOnTheScreen()
  expect(screen.queryByText(/^\d+%$/)).toBeNull()
})

test('without a sensor it explains how to use the sun', async () => {
  await runAction(() => services.orientation.emitUnavailable())

  expect(screen.getByText(/Use the sun instead/)).toBeOnTheScreen()
})

test('the screen stays awake during a reading', () => {
  expect(services.keepAwake.isEnabled).toBe(true)
})

test('leaving the screen stops the sensors', async () => {
  await press('Back')

  expect(services.orientation.isWatching()).toBe(false)
  expect(services.location.isWatching()).toBe(false)
})
