import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { watchPosition } from '../store'

/** Keeps GPS on while the enclosing screen has focus. Read the position with `selectFix`. */
export function usePositionWatch() {
  const dispatch = useDispatch()
  useFocusEffect(useCallback(() => dispatch(watchPosition()), [dispatch]))
}
