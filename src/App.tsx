import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'

import { watchConnection } from '@/api/connection'
import { AppProviders } from '@/AppProviders'
import { ErrorBoundary } from '@/components/ErrorBoundary'
import { PrivacyCover } from '@/components/PrivacyCover'
import { parseAppLink } from '@/core/appLinks'
import type { Dependencies } from '@/dependencies'
import { Routes } from '@/routes'
import { watchAppLock } from '@/store/appLock'
import { fontAssets, useTheme } from '@/theme'

void SplashScreen.preventAutoHideAsync()

function useDeviceEvents(dependencies: Dependencies): void {
  useEffect(() => {
    const { adapters, sessionStore } = dependencies
    void adapters.appState.preventSnapshots()
    const subscriptions = [
      watchAppLock(adapters.appState, sessionStore),
      watchConnection(dependencies),
      adapters.links.subscribe((url) => {
        const link = parseAppLink(url)
        if (link) sessionStore.getState().setPendingLink(link)
      }),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [dependencies])
}

/** Keeps the screens in a phone-sized column on tablets and desktops. */
function AppColumn(): ReactElement {
  const { colorScheme } = useTheme()
  return (
    <View className="flex-1 items-center bg-surface-muted">
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="w-full max-w-[520px] flex-1 overflow-hidden bg-background">
        <ErrorBoundary>
          <Routes />
        </ErrorBoundary>
      </View>
      <PrivacyCover />
    </View>
  )
}

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement | null {
  const [hasLoadedFonts, fontError] = useFonts(fontAssets)
  const isReady = hasLoadedFonts || fontError !== null
  useDeviceEvents(dependencies)

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return isReady ? (
    <AppProviders dependencies={dependencies}>
      <AppColumn />
    </AppProviders>
  ) : null
}
