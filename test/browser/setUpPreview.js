import { launchPreview } from '../../dev/automation'

/**
 * Launches the preview for one test file and returns its `openApp`. A test fails if its page throws
 * an uncaught error or requests anything outside the preview's origin.
 */
export function setUpPreview(getOptions = () => ({})) {
  let preview
  let pages = []
  let violations = []

  function watchPage(page) {
    pages.push(page)
    page.on('pageerror', error => violations.push(`Uncaught error: ${error.message}`))
    page.on('request', request => {
      const url = request.url()
      if (new URL(url).origin !== preview.url && !url.startsWith('data:')) {
        violations.push(`External request: ${url}`)
      }
    })
  }

  beforeAll(async () => {
    preview = await launchPreview(getOptions())
  })

  afterEach(async () => {
    await Promise.all(pages.map(page => page.close()))
    const testViolations = violations
    pages = []
    violations = []
    expect(testViolations).toEqual([])
  })

  afterAll(() => preview.close())

  return options => preview.openApp({ ...options, onPage: watchPage })
}
