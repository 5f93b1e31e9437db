import { useEffect, useMemo, useState } from 'react'
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native'

import { createTheme } from './createTheme'

function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false)
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced)
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced
    )
    return () => subscription.remove()
  }, [])
  return isMotionReduced
}

/** Returns the theme for the system's settings; `appearance` overrides the ones that it names. */
export function useSystemTheme(appearance) {
  const systemColorScheme = useColorScheme()
  const systemFontScale = useWindowDimensions().fontScale
  const isMotionReduced = useIsMotionReduced()
  const isDark = (appearance?.colorScheme ?? systemColorScheme) === 'dark'
  const fontScale = appearance?.fontScale ?? systemFontScale
  return useMemo(
    () => createTheme({ isDark, fontScale, isMotionReduced }),
    [isDark, fontScale, isMotionReduced]
  )
}
