import { useNavigationContainerRef } from '@react-navigation/native'
import { type ReactElement, useEffect, useState } from 'react'

import type { RootStackParamList } from '@/core/routeTypes'
import { useSession } from '@/dependencies'
import { SignInCodeScreen } from '@/pages/sign-in/SignInCodeScreen'
import { WelcomeScreen } from '@/pages/sign-in/WelcomeScreen'

import { helpScreens } from './helpScreens'
import { Stack, StackHost } from './StackHost'

export function SignedOutNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RootStackParamList>()
  const [isReady, setIsReady] = useState(false)
  const hasVerifyLink = useSession((state) => state.pendingLink?.type === 'verify')
  const setPendingLink = useSession((state) => state.setPendingLink)

  useEffect(() => {
    if (!isReady || !hasVerifyLink) return
    setPendingLink(null)
    navigation.navigate('PublicVerify')
  }, [hasVerifyLink, isReady, navigation, setPendingLink])

  return (
    <StackHost ref={navigation} onReady={() => setIsReady(true)}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      {helpScreens}
    </StackHost>
  )
}
