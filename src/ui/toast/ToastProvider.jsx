import { createContext, useContext, useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

const TOAST_DURATION_MS = 5000

const ToastContext = createContext(null)
const SetToastContext = createContext(null)

/** Holds the one current toast, so that it outlives the screen that showed it. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null)

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  )
}

/**
 * Returns the function that replaces the current toast with
 * `{ message, detail, icon, isError, badge, action: { label, onPress } }`, or hides it when given
 * null. Like any state setter, it also accepts a function of the current toast.
 */
export function useSetToast() {
  return useContext(SetToastContext)
}

export function useCurrentToast() {
  return useContext(ToastContext)
}
