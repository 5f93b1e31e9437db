import { useIsFocused } from '@react-navigation/native'
import { useRef } from 'react'
import { useSelector } from 'react-redux'

/**
 * Like `useSelector`, but keeps its last value while the enclosing screen is not focused. Tabs stay
 * mounted, so a hidden list would otherwise be rebuilt at every pin.
 */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused()
  const cache = useRef(null)
  return useSelector(state => {
    if (isFocused || cache.current === null) cache.current = { value: selector(state) }
    return cache.current.value
  })
}
