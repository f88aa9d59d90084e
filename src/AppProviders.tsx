import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { type Dependencies, DependenciesContext } from '@/dependencies'
import { ThemeProvider } from '@/theme'
import { ToastHost } from '@/ui'

interface AppProvidersProps {
  dependencies: Dependencies
  children: ReactNode
}

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  const appearance = useStore(dependencies.preferenceStore, (state) => state.appearance)
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <QueryClientProvider client={dependencies.queryClient}>
              <I18nextProvider i18n={dependencies.i18n}>
                <ThemeProvider colorScheme={appearance === 'system' ? systemScheme : appearance}>
                  {children}
                  <ToastHost />
                </ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
