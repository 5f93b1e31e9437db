import { findAccessibilityViolations } from '../../dev/automation'
import { SCREEN_STATES } from '../../scripts/screenshots/states'
import { setUpPreview } from './setUpPreview'

const openApp = setUpPreview()

test.each(SCREEN_STATES)('$name has no accessibility violation', async state => {
  const page = await openApp({ data: state.data, device: state.device })
  await state.arrange(page)

  expect(await findAccessibilityViolations(page)).toEqual([])
})
