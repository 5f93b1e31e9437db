import { screen } from '@testing-library/react-native'

import { openTab, press, renderApp, restartApp } from '../../../test/support/renderApp'
import { TRAITS } from './traits'

const getRadio = name => screen.getByRole('radio', { name })

async function openFind() {
  await openTab('Find log')
  await press(/Spot 1/)
}

/** Answers every trait with `answer`, or skips it if `answer` is undefined. */
async function advanceToVerdict(answer) {
  for (let index = 0; index < TRAITS.length; index += 1) {
    if (answer) await press(answer, 'radio')
    await press('Next')
  }
}

let services
let find

beforeEach(async () => {
  services = await renderApp({
    async seed(store) {
      find = await store.captureAt(0)
    }
  })
  await openFind()
  await press('Check this plant')
})

test("a trait is shown with the find's photo", () => {
  const photo = screen.getAllByTestId('private-image', { includeHiddenElements: true }).at(-1)

  expect(screen.getByText('Is the stem green, smooth and upright?')).toBeOnTheScreen()
  expect(photo.props.source.uri).toBe(services.files.getUri(find.localPreviewPath))
})

test('pressing the photo enlarges it', async () => {
  await press('Enlarge your photo')

  expect(screen.getByRole('button', { name: 'Shrink your photo' })).toBeOnTheScreen()
})

test('a mismatch links to the look-alikes that lack the trait', async () => {
  await press('No', 'radio')
  await press(/^Virginia creeper/)

  expect(screen.getByText('Parthenocissus quinquefolia')).toBeOnTheScreen()
})

test('an answer is kept after returning to its step', async () => {
  await press('Yes', 'radio')
  await press('Next')
  await press('Previous step')

  expect(getRadio('Yes')).toBeChecked()
})

test('the summary distinguishes answered and skipped traits', async () => {
  await press('No', 'radio')
  await advanceToVerdict()

  expect(screen.getByTestId('answer-stem')).toHaveTextContent(/No$/)
  expect(screen.getByTestId('answer-whorl')).toHaveTextContent(/Skipped$/)
})

test('matching every trait does not select a verdict for the user', async () => {
  await advanceToVerdict('Yes')

  expect(getRadio(/Unverified/)).toBeChecked()
})

test('a saved verdict survives a restart', async () => {
  await advanceToVerdict()
  await press(/Look-alike/, 'radio')
  await press('Save verdict')
  await restartApp(services)
  await openFind()

  expect(getRadio('Look-alike')).toBeChecked()
})

test('saving returns to the find', async () => {
  await advanceToVerdict()
  await press('Save verdict')

  expect(screen.getByText('Peak confidence')).toBeOnTheScreen()
})

test('a failed save is reported and keeps the selected verdict', async () => {
  await advanceToVerdict()
  await press(/Confirmed/, 'radio')
  services.faults.failOperations('storage.setMany')
  await press('Save verdict')

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
  expect(getRadio(/I checked it in person/)).toBeChecked()
})
