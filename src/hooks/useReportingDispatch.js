import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { getErrorMessage } from '../i18n'
import { useSetToast } from '../ui'

/** Returns a dispatch function that shows a thunk's failure in a toast and resolves to success. */
export function useReportingDispatch() {
  const dispatch = useDispatch()
  const setToast = useSetToast()
  return useCallback(
    async thunk => {
      try {
        await dispatch(thunk)
        return true
      } catch (error) {
        setToast({ message: getErrorMessage(error), isError: true })
        return false
      }
    },
    [dispatch, setToast]
  )
}
