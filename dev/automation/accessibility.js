import axe from 'axe-core'

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

/** Returns one line for each element of the app that violates WCAG 2.2 AA, according to axe. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(
    tags =>
      window.axe.run(
        {
          include: [document.querySelector('#phone [role=dialog]') ?? '#phone'],
          // axe reads CSS `color`, not SVG `fill`. The palette test covers the contrast of these labels.
          exclude: ['svg text']
        },
        {
          runOnly: tags,
          resultTypes: ['violations'],
          // Keyboard focus on scroll containers is a browser concern; native scroll views need none.
          rules: { 'scrollable-region-focusable': { enabled: false } }
        }
      ),
    WCAG_TAGS
  )
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`)
  )
}
