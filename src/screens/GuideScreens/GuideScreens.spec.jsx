import { screen, within } from '@testing-library/react-native'

import { openTab, press, renderApp } from '../../../test/support/renderApp'
import { i18n } from '../../i18n'
import { updateSettings } from '../../store'
import { TOPICS } from './content/topics'

const IMPERIAL = { seed: store => store.dispatch(updateSettings({ units: 'imperial' })) }
const UNRESOLVED_TEXT = /\{\{|\b(guide|lookalikes)\.\w/

const getTitle = topic => i18n.t(`${topic.keyPrefix}.title`)

async function openTopic(topic, options) {
  await renderApp(options)
  await openTab('Guide')
  await press(new RegExp(`^${getTitle(topic)}`))
}

test('the index reminds the user to check state regulations', async () => {
  await renderApp()
  await openTab('Guide')

  expect(screen.getByText("Check your state's regulations")).toBeOnTheScreen()
})

test.each(Object.keys(TOPICS))('the index opens %s with all its text resolved', async name => {
  await openTopic(TOPICS[name], { isOnline: false })

  expect(screen.getByRole('heading', { name: getTitle(TOPICS[name]) })).toBeOnTheScreen()
  expect(screen.queryAllByText(UNRESOLVED_TEXT)).toEqual([])
})

test('identification describes each labeled part', async () => {
  await openTopic(TOPICS.identification)

  for (const part of ['Whorl', 'Prong', 'Leaflets', 'Stalks', 'Berries', 'Taproot', 'Neck scars']) {
    expect(screen.getByText(part)).toBeOnTheScreen()
  }
})

test('lengths are metric by default', async () => {
  await openTopic(TOPICS.identification)

  expect(screen.getByText(/20 to 60\scm tall/)).toBeOnTheScreen()
})

test('lengths follow the imperial setting', async () => {
  await openTopic(TOPICS.replanting, IMPERIAL)

  expect(screen.getByText(/¾ to 1\sin deep and 6 to 12\sin apart/)).toBeOnTheScreen()
})

test('no length is written into the text, where it would ignore the units setting', () => {
  const { guide, lookalikes, checkPlant } = i18n.getResourceBundle('en', 'translation')
  const text = JSON.stringify([guide, lookalikes, checkPlant])

  expect(text).not.toMatch(/\d\s?(mm|cm|m|ft|feet|inch|inches)\b/)
})

test('growth stages run from the seedling to four prongs', async () => {
  await openTopic(TOPICS.growthStages)

  expect(screen.getAllByText(/^(Seedling|\w+ prongs)$/).map(node => node.props.children)).toEqual([
    'Seedling',
    'Two prongs',
    'Three prongs',
    'Four prongs'
  ])
})

test('month by month marks only the current period', async () => {
  await renderApp()
  jest.setSystemTime(new Date(2026, 8, 15))
  await openTab('Guide')
  await press(/^Month by month/)

  expect(within(screen.getByTestId('period-redBerries')).getByText('Now')).toBe(
    screen.getByText('Now')
  )
})

test('scouting recommends north- and east-facing slopes under hardwood', async () => {
  await openTopic(TOPICS.scouting)

  expect(screen.getByText('North- and east-facing slopes')).toBeOnTheScreen()
  expect(screen.getByText('Under hardwood canopy')).toBeOnTheScreen()
})

test('aging converts a scar count to an age', async () => {
  await openTopic(TOPICS.aging)

  expect(screen.getByText(/Four scars make a plant five years old/)).toBeOnTheScreen()
})

test('the rules state the date of their sources', async () => {
  await openTopic(TOPICS.rules)

  expect(screen.getByText('From sources dated 2002 to 2024')).toBeOnTheScreen()
})

test('the rules state that the app cannot call a harvest legal', async () => {
  await openTopic(TOPICS.rules)

  expect(screen.getByText(/cannot tell you that a harvest is legal/)).toBeOnTheScreen()
})

test('the detector page lists an untested look-alike and omits a tested one', async () => {
  await openTopic(TOPICS.detector)

  expect(screen.getByRole('button', { name: /Wild sarsaparilla/ })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Poison ivy/ })).toBeNull()
})
