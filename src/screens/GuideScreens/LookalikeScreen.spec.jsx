import { screen } from '@testing-library/react-native'

import { openTab, press, renderApp } from '../../../test/support/renderApp'
import { i18n } from '../../i18n'
import { LOOKALIKE_IDS } from './content/lookalikes'

async function openLookalikes() {
  await renderApp()
  await openTab('Guide')
  await press(/^Look-alikes/)
}

async function openLookalike(name) {
  await openLookalikes()
  await press(new RegExp(`^${name}`))
}

test('the list warns never to taste a root', async () => {
  await openLookalikes()

  expect(screen.getByText('Never taste a root')).toBeOnTheScreen()
})

test('the list marks a poisonous plant', async () => {
  await openLookalikes()

  expect(screen.getByRole('button', { name: /^Red baneberry/ })).toHaveTextContent(/Poisonous/)
})

test.each(LOOKALIKE_IDS)('%s opens with all its text resolved', async id => {
  const { name, check } = i18n.t(`lookalikes.plants.${id}`, { returnObjects: true })
  await openLookalike(name)

  expect(screen.getByText(check)).toBeOnTheScreen()
  expect(screen.queryAllByText(/\{\{|lookalikes\.\w/)).toEqual([])
})

test("a trait's accessible name says which value belongs to which plant", async () => {
  await openLookalike('Virginia creeper')

  expect(
    screen.getByLabelText('Edge. Ginseng: Fine teeth all around. Virginia creeper: Coarse teeth.')
  ).toBeOnTheScreen()
})

test('a hazardous look-alike shows its hazard', async () => {
  await openLookalike('Red baneberry')

  expect(screen.getByText(/Every part is poisonous/)).toBeOnTheScreen()
})

test('a three-leaflet look-alike is shown beside a ginseng seedling', async () => {
  await openLookalike('Wild strawberry')

  expect(screen.getByText('Young ginseng')).toBeOnTheScreen()
})

test('an untested look-alike says that the detector was not tested on it', async () => {
  await openLookalike('Wild sarsaparilla')

  expect(screen.getByText(/never tested on this plant/)).toBeOnTheScreen()
})
