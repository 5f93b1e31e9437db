import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

/** Returns the record that a detail screen shows, and closes the screen once it is deleted. */
export function useRouteRecord(selectById, id) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const record = useSelector(state => selectById(state, id))
  const shouldClose = isFocused && !record

  useEffect(() => {
    if (shouldClose) navigation.goBack()
  }, [shouldClose, navigation])

  return record
}
