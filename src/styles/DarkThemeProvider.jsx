import { useMemo } from 'react'
import { ThemeProvider, useTheme } from 'react-native-paper'

import { createTheme } from './createTheme'

/** Applies the dark theme to `children` if `isEnabled`, whatever the system's color scheme. */
export function DarkThemeProvider({ isEnabled = true, children }) {
  const theme = useTheme()
  const darkTheme = useMemo(
    () =>
      createTheme({
        isDark: true,
        fontScale: theme.fontScale,
        isMotionReduced: theme.isMotionReduced
      }),
    [theme]
  )
  return <ThemeProvider theme={isEnabled ? darkTheme : theme}>{children}</ThemeProvider>
}
