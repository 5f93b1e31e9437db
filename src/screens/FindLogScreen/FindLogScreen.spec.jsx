import { fireEvent, screen } from '@testing-library/react-native'

import { openTab, press, renderApp } from '../../../test/support/renderApp'
import { updateFind } from '../../store'

const HIDDEN = { includeHiddenElements: true }

async function renderFindLog() {
  await renderApp({
    async seed(app) {
      jest.setSystemTime(new Date(2026, 8, 13, 23, 59))
      const find = await app.captureAt(0)
      await app.dispatch(updateFind(find.id, { verdict: 'confirmed' }))
      jest.setSystemTime(new Date(2026, 8, 14, 0, 1))
      await app.captureAt(0)
    }
  })
  await openTab('Find log')
}

test('finds are listed newest first under their local day', async () => {
  await renderFindLog()

  const texts = screen.getAllByText(/^(Today|Yesterday|.* [AP]M)$/).map(text => text.props.children)

  expect(texts).toEqual(['Today', '12:01 AM', 'Yesterday', '11:59 PM'])
})

test('a verdict chip filters the finds', async () => {
  await renderFindLog()
  await press('Confirmed', 'checkbox')

  expect(screen.getByText(/ [AP]M$/)).toHaveTextContent('11:59 PM')
})

test('a filter with no match says so', async () => {
  await renderFindLog()
  await press('Rejected', 'checkbox')

  expect(screen.getByText('No finds with that verdict')).toBeOnTheScreen()
})

test('a thumbnail that fails to load is replaced by a placeholder', async () => {
  await renderFindLog()
  fireEvent(screen.getAllByTestId('private-image', HIDDEN)[0], 'error')

  expect(screen.getAllByTestId('private-image', HIDDEN)).toHaveLength(1)
})
