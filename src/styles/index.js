export { useTheme } from 'react-native-paper'

export { DarkThemeProvider } from './DarkThemeProvider'
export { FONT_FAMILIES } from './typography'
export { useStyles } from './useStyles'
export { useSystemTheme } from './useSystemTheme'
