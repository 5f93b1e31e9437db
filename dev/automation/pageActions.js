/** Returns the locator of the app, which excludes the preview's controls. */
export function getPhone(page) {
  return page.locator('#phone')
}

/** Presses the first control of `role` whose accessible name contains or matches `name`. */
export function press(page, name, role = 'button') {
  return getPhone(page).getByRole(role, { name }).first().click()
}

export function openTab(page, name) {
  return press(page, name, 'tab')
}

export function waitForText(page, text) {
  return getPhone(page).getByText(text).filter({ visible: true }).first().waitFor()
}

/** Scrolls the element that contains `text` to the top of its scroll view. */
export function scrollToText(page, text) {
  const element = getPhone(page).getByText(text).filter({ visible: true }).first()
  return element.evaluate(node => {
    node.scrollIntoView({ block: 'start' })
    window.scrollTo(0, 0)
  })
}

export function updateDevice(page, changes) {
  return page.evaluate(deviceChanges => window.device.update(deviceChanges), changes)
}

export function getDeviceState(page) {
  return page.evaluate(() => window.device.getState())
}

export function enterText(page, label, text) {
  return getPhone(page).getByRole('textbox', { name: label }).fill(text)
}
