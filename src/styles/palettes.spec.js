import { darkPalette, lightPalette } from './palettes'

const SURFACES = ['surface', 'surfaceContainer', 'surfaceDialog']
const TEXT_PAIRS = [
  ...SURFACES.flatMap(surface =>
    ['onSurface', 'onSurfaceVariant', 'primary', 'error'].map(text => [text, surface])
  ),
  ['onHeader', 'header'],
  ['onHeaderVariant', 'header'],
  ['onPrimary', 'primary'],
  ['onDetection', 'detection'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onNeutralContainer', 'neutralContainer'],
  ['onInfoContainer', 'infoContainer'],
  ['onWarningContainer', 'warningContainer'],
  ['onErrorContainer', 'errorContainer']
]

/** Returns the WCAG relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette]
])('the %s palette', (_, palette) => {
  test.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (...keys) => {
    const luminances = keys.map(key => getLuminance(palette[key]) + 0.05)

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5)
  })
})
