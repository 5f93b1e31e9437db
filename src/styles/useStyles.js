import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

const stylesByTheme = new WeakMap()

/** Returns `createStyles(theme)`, computed once for each theme and shared by all instances. */
export function useStyles(createStyles) {
  const theme = useTheme()
  if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, new Map())
  const cache = stylesByTheme.get(theme)
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(theme)))
  return cache.get(createStyles)
}
