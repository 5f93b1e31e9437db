import { Platform } from 'react-native'

// Each family name is both the font's file name (Android) and its PostScript name (iOS).
export const FONT_FAMILIES = {
  regular: 'TypoPRO-Roboto-Regular',
  medium: 'TypoPRO-Roboto-Medium',
  italic: 'TypoPRO-Roboto-Italic',
  slab: 'TypoPRO-RobotoSlab-Bold',
  mono: 'TypoPRO-RobotoMono-Medium'
}

// iOS picks a face within the family by style. On Android a style selects the system font instead.
const ITALIC_STYLE = Platform.select({ ios: { fontStyle: 'italic' } })

const MAX_TEXT_SCALE = 2
const MAX_LARGE_TEXT_SCALE = 1.4
const MAX_CONTROL_LABEL_SCALE = 1.2

// [font family, font size, line height, maximum font scale]
const TYPE_SCALE = {
  display: ['slab', 32, 40, MAX_LARGE_TEXT_SCALE],
  headline: ['slab', 22, 28, MAX_LARGE_TEXT_SCALE],
  title: ['slab', 18, 24, MAX_TEXT_SCALE],
  label: ['medium', 16, 22, MAX_TEXT_SCALE],
  labelSmall: ['medium', 14, 20, MAX_TEXT_SCALE],
  body: ['regular', 16, 23, MAX_TEXT_SCALE],
  bodySmall: ['regular', 14, 20, MAX_TEXT_SCALE],
  italic: ['italic', 14, 20, MAX_TEXT_SCALE],
  caption: ['regular', 12, 16, MAX_TEXT_SCALE],
  badge: ['medium', 12, 16, MAX_TEXT_SCALE],
  subtitle: ['regular', 14, 20, MAX_LARGE_TEXT_SCALE],
  status: ['medium', 16, 22, MAX_CONTROL_LABEL_SCALE],
  controlLabel: ['medium', 12, 16, MAX_CONTROL_LABEL_SCALE],
  figureLarge: ['mono', 32, 40, MAX_LARGE_TEXT_SCALE],
  figureMedium: ['mono', 26, 32, MAX_CONTROL_LABEL_SCALE],
  figure: ['mono', 16, 22, MAX_TEXT_SCALE],
  figureSmall: ['mono', 14, 20, MAX_LARGE_TEXT_SCALE]
}

/** Returns the text style of each variant at the system's `fontScale`. */
export function createTypography(fontScale) {
  return Object.fromEntries(
    Object.entries(TYPE_SCALE).map(([variant, [family, fontSize, lineHeight, maxScale]]) => {
      const scale = Math.min(fontScale, maxScale)
      const style = {
        fontFamily: FONT_FAMILIES[family],
        fontSize: Math.round(fontSize * scale),
        lineHeight: Math.round(lineHeight * scale),
        ...(family === 'italic' && ITALIC_STYLE)
      }
      return [variant, style]
    })
  )
}
