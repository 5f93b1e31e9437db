import { createContext, useContext, useEffect, useState } from 'react'
import { View } from 'react-native'

const FILL = { flex: 1 }

const SetDialogCountContext = createContext(null)

/** Hides `children` from screen readers while a dialog is open. Paper does that on iOS only. */
export function DialogBackground({ children }) {
  const [dialogCount, setDialogCount] = useState(0)
  return (
    <SetDialogCountContext value={setDialogCount}>
      <View style={FILL} aria-hidden={dialogCount > 0} collapsable={false}>
        {children}
      </View>
    </SetDialogCountContext>
  )
}

/** Counts the calling component as an open dialog while it is mounted. */
export function useHiddenBackground() {
  const setDialogCount = useContext(SetDialogCountContext)
  useEffect(() => {
    setDialogCount(count => count + 1)
    return () => setDialogCount(count => count - 1)
  }, [setDialogCount])
}
