import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { darkPalette, lightPalette } from './palettes'
import { createTypography, FONT_FAMILIES } from './typography'

const LARGE_TEXT_SCALE = 1.3

const SPACING = { half: 4, one: 8, oneAndHalf: 12, two: 16, three: 24, four: 32 }
const RADII = { small: 6, medium: 12, large: 24, round: 999 }
const SIZES = { touchTarget: 48, row: 64, primaryControl: 74, dialog: 480 }

// The palette keys of each semantic tone.
const TONES = {
  success: { background: 'primaryContainer', text: 'onPrimaryContainer' },
  neutral: { background: 'neutralContainer', text: 'onNeutralContainer' },
  info: { background: 'infoContainer', text: 'onInfoContainer' },
  warning: { background: 'warningContainer', text: 'onWarningContainer' },
  error: { background: 'errorContainer', text: 'onErrorContainer' }
}

/** Returns a Material 3 theme for Paper, extended with the app's design tokens. */
export function createTheme({ isDark, fontScale, isMotionReduced }) {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme
  const palette = isDark ? darkPalette : lightPalette
  return {
    ...paperTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...paperTheme.colors,
      ...palette,
      background: palette.surface,
      surfaceVariant: palette.neutralContainer
    },
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' } }),
    tones: TONES,
    typography: createTypography(fontScale),
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES,
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_SCALE,
    isMotionReduced
  }
}
