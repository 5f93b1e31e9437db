import { openTab, press, scrollToText, waitForText } from '../../../dev/automation'

/**
 * Returns a factory of states that start on the tab `tabName` with the sample log. Each of `steps`
 * is the `[name, role]` of a control to press, or a function of the page. The screen then scrolls to
 * `scrollTarget`, or to `expectedText` if `isScrolled`.
 */
export function defineTabStates(tabName, namePrefix) {
  return (name, steps, expectedText, { isScrolled, scrollTarget, ...options } = {}) => ({
    name: `${namePrefix}-${name}`,
    data: 'sample',
    ...options,
    // Scan is the first tab, and without the camera it does not spend time loading the detector.
    device: { camera: 'denied', ...options.device },
    async arrange(page) {
      await openTab(page, tabName)
      for (const step of steps) await (Array.isArray(step) ? press(page, ...step) : step(page))
      await waitForText(page, expectedText)
      if (isScrolled || scrollTarget) await scrollToText(page, scrollTarget ?? expectedText)
    }
  })
}
