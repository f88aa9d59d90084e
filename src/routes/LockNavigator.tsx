import { useNavigationContainerRef } from '@react-navigation/native'
import { type ReactElement, useCallback } from 'react'
import { BackHandler } from 'react-native'

import type { RootStackParamList } from '@/core/routeTypes'
import { ForgotPinScreen } from '@/pages/forgot-pin/ForgotPinScreen'
import { UnlockScreen } from '@/pages/unlock/UnlockScreen'
import { useBackHandler } from '@/ui'

import { helpScreens } from './helpScreens'
import { Stack, StackHost } from './StackHost'

export function LockNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RootStackParamList>()

  // Android's back button must not reach the stack under the lock.
  useBackHandler(
    useCallback(
      () => (navigation.canGoBack() ? navigation.goBack() : BackHandler.exitApp()),
      [navigation],
    ),
  )

  return (
    <StackHost ref={navigation}>
      <Stack.Screen name="Unlock" component={UnlockScreen} />
      <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
      {helpScreens}
    </StackHost>
  )
}
