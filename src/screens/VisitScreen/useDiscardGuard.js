import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

/** Intercepts leaving the screen while `hasChanges`. Returns `DiscardDialog`'s props, or null. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))
  return (
    blockedAction && {
      onDiscard: () => navigation.dispatch(blockedAction),
      onKeepEditing: () => setBlockedAction(null)
    }
  )
}
