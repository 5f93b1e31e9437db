import { useIsFocused } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectIsForeground } from '../store'

/** Returns whether the enclosing screen has focus and the app is in the foreground. */
export function useIsScreenActive() {
  const isFocused = useIsFocused()
  const isForeground = useSelector(selectIsForeground)
  return isFocused && isForeground
}
