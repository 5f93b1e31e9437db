import { AppState, Platform } from 'react-native'

export function createAppState(permissions) {
  // A system prompt makes the app 'inactive' on iOS, but 'background' on Android.
  function isBackground(state) {
    return state === 'background' && !(Platform.OS === 'android' && permissions.isPromptOpen())
  }

  return {
    watchForeground(onChange) {
      let isForeground = AppState.currentState !== 'background'
      const subscription = AppState.addEventListener('change', state => {
        const hasChanged = isForeground ? isBackground(state) : state === 'active'
        if (!hasChanged) return
        isForeground = !isForeground
        onChange(isForeground)
      })
      return () => subscription.remove()
    }
  }
}
