import { type ReactElement, useEffect } from 'react'

import { startLiveUpdates } from '@/api/liveUpdates'
import { useMeQuery } from '@/api/me'
import { usePersonalAccountSelection, useSessionQuery } from '@/api/session'
import { useDependencies, useSession } from '@/dependencies'
import { IdentityCaptureScreen } from '@/pages/identity-capture/IdentityCaptureScreen'
import { EditRegistrationScreen } from '@/pages/registration/EditRegistrationScreen'
import { RegistrationScreen } from '@/pages/registration/RegistrationScreen'
import { SetPinScreen } from '@/pages/set-pin/SetPinScreen'
import { StartupScreen } from '@/pages/startup/StartupScreen'

import { AppLockGate } from './AppLockGate'
import { helpScreens } from './helpScreens'
import { LockNavigator } from './LockNavigator'
import { MainNavigator } from './MainNavigator'
import { Stack, StackHost } from './StackHost'

function useLiveUpdates(token: string, isEnabled: boolean): void {
  const dependencies = useDependencies()
  useEffect(
    () => (isEnabled ? startLiveUpdates(dependencies, token) : undefined),
    [dependencies, isEnabled, token],
  )
}

/** Shows the first unfinished step between sign-in and Home. */
export function SignedInRoutes({ token }: { token: string }): ReactElement {
  const sessionQuery = useSessionQuery()
  const status = sessionQuery.data?.status
  const isActive = status === 'active'
  const meQuery = useMeQuery({ isEnabled: isActive })
  const accountSelection = usePersonalAccountSelection({ isEnabled: isActive })
  const hasActiveAccount = useSession((state) => state.activeAccountId !== null)
  const hasLeftIdentityCapture = useSession((state) => state.hasLeftIdentityCapture)
  const onboardingStep = useSession((state) => state.onboardingStep)
  useLiveUpdates(token, isActive)

  if (!status) return <StartupScreen query={sessionQuery} />
  if (status === 'locked') return <LockNavigator />
  if (status === 'registration') {
    return (
      <StackHost key="registration">
        <Stack.Screen name="Registration" component={RegistrationScreen} />
        {helpScreens}
      </StackHost>
    )
  }

  const me = meQuery.data
  if (!me) return <StartupScreen query={meQuery} />
  const needsIdentityCapture = me.kycStatus === 'none' && !hasLeftIdentityCapture
  if (!me.hasPin && (needsIdentityCapture || onboardingStep === 'identity_capture')) {
    return (
      <StackHost key="identity-capture">
        <Stack.Screen name="IdentityCapture" component={IdentityCaptureScreen} />
        <Stack.Screen name="EditRegistration" component={EditRegistrationScreen} />
        {helpScreens}
      </StackHost>
    )
  }
  if (!me.hasPin || onboardingStep === 'set_pin') {
    return (
      <StackHost key="set-pin">
        <Stack.Screen name="SetPin" component={SetPinScreen} />
        {helpScreens}
      </StackHost>
    )
  }

  return (
    <AppLockGate>
      {hasActiveAccount ? <MainNavigator /> : <StartupScreen query={accountSelection} />}
    </AppLockGate>
  )
}
