import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { KeyboardAvoidingView, StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { ServicesContext } from './hooks'
import { i18n } from './i18n'
import { RootNavigator } from './navigation'
import { StartupGate, UnexpectedErrorScreen } from './screens/StartupScreens'
import { createAppStore, startApp, stopApp } from './store'
import { useSystemTheme } from './styles'
import { DialogBackground, ToastProvider } from './ui'

const FILL = { flex: 1 }

/**
 * `services` is the device interface in docs/services.md. `appearance` optionally overrides the
 * system's `colorScheme` and `fontScale`.
 */
export function App({ services, appearance }) {
  const theme = useSystemTheme(appearance)
  const [store] = useState(() => createAppStore(services))

  useEffect(() => {
    store.dispatch(startApp())
    return () => {
      store.dispatch(stopApp())
    }
  }, [store])

  // KeyboardAvoidingView encloses PaperProvider so that dialogs clear the keyboard too.
  return (
    <GestureHandlerRootView style={[FILL, { backgroundColor: theme.colors.surface }]}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ToastProvider>
                <KeyboardAvoidingView behavior="padding" style={FILL}>
                  <PaperProvider theme={theme}>
                    <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
                      <StartupGate>
                        <DialogBackground>
                          <RootNavigator />
                        </DialogBackground>
                      </StartupGate>
                    </ErrorBoundary>
                  </PaperProvider>
                </KeyboardAvoidingView>
              </ToastProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  )
}
