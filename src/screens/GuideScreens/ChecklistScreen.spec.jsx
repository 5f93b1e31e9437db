import { screen } from '@testing-library/react-native'

import { openTab, press, renderApp } from '../../../test/support/renderApp'

const ITEM_NAMES = [/Confirm/, /Check leaves/, /Compare/, /Check state/, /In doubt/, /Replant/]

const toggleItem = name => press(name, 'checkbox')
const countCheckedItems = () => screen.queryAllByRole('checkbox', { checked: true }).length

beforeEach(async () => {
  await renderApp()
  await openTab('Guide')
  await press(/^Pre-harvest checklist/)
})

test('pressing an item checks it and updates the count', async () => {
  await toggleItem(/Confirm/)

  expect(screen.getByRole('checkbox', { name: /Confirm/ })).toBeChecked()
  expect(screen.getByText('1 of 6 checked')).toBeOnTheScreen()
})

test('pressing a checked item unchecks it', async () => {
  await toggleItem(/Confirm/)
  await toggleItem(/Confirm/)

  expect(countCheckedItems()).toBe(0)
})

test('a complete list says that it is not permission to dig', async () => {
  for (const name of ITEM_NAMES) await toggleItem(name)

  expect(screen.getByText(/it is not permission to dig/)).toBeOnTheScreen()
})

test('Start over unchecks every item', async () => {
  await toggleItem(/Confirm/)
  await toggleItem(/Compare/)
  await press('Start over')

  expect(countCheckedItems()).toBe(0)
})

test('checks survive a visit to a linked topic', async () => {
  await toggleItem(/Confirm/)
  await press('Open Rules')
  await press('Back')

  expect(countCheckedItems()).toBe(1)
})
