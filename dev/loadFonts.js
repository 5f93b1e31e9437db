import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import italicUrl from '@typopro/web-roboto/TypoPRO-Roboto-Italic.ttf'
import mediumUrl from '@typopro/web-roboto/TypoPRO-Roboto-Medium.ttf'
import regularUrl from '@typopro/web-roboto/TypoPRO-Roboto-Regular.ttf'
import monoUrl from '@typopro/web-roboto/TypoPRO-RobotoMono-Medium.ttf'
import slabUrl from '@typopro/web-roboto/TypoPRO-RobotoSlab-Bold.ttf'

import { FONT_FAMILIES } from '../src/styles'

const FONT_URLS = {
  MaterialDesignIcons: iconFontUrl,
  [FONT_FAMILIES.regular]: regularUrl,
  [FONT_FAMILIES.medium]: mediumUrl,
  [FONT_FAMILIES.italic]: italicUrl,
  [FONT_FAMILIES.slab]: slabUrl,
  [FONT_FAMILIES.mono]: monoUrl
}

/** Registers the fonts that the native projects bundle. */
export function loadFonts() {
  return Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url(${url})`).load())
    })
  )
}
