import { useNavigationContainerRef } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'

import { OrganisationScreen } from '@/pages/accounts/OrganisationScreen'
import { AddContactScreen } from '@/pages/add-contact/AddContactScreen'
import { AuditTrailScreen } from '@/pages/document/AuditTrailScreen'
import { DocumentDetailScreen } from '@/pages/document/DocumentDetailScreen'
import { ForgotPinScreen } from '@/pages/forgot-pin/ForgotPinScreen'
import { IdentityCaptureScreen } from '@/pages/identity-capture/IdentityCaptureScreen'
import { InvitationScreen } from '@/pages/invitation/InvitationScreen'
import { EditRegistrationScreen } from '@/pages/registration/EditRegistrationScreen'
import { ChangePinScreen } from '@/pages/set-pin/ChangePinScreen'
import { EnableBiometricsScreen } from '@/pages/set-pin/EnableBiometricsScreen'

import { helpScreens } from './helpScreens'
import type { RootStackParamList } from "@/core/routeTypes"
import { Stack, StackHost } from './StackHost'
import { TabNavigator } from './TabNavigator'
import { usePendingLink } from './usePendingLink'

export function MainNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RootStackParamList>()
  const [isReady, setIsReady] = useState(false)
  usePendingLink(navigation, isReady)

  return (
    <StackHost ref={navigation} onReady={() => setIsReady(true)}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      {/* Identity and access */}
      <Stack.Screen name="IdentityCapture" component={IdentityCaptureScreen} />
      <Stack.Screen name="EditRegistration" component={EditRegistrationScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="AddContact" component={AddContactScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
      <Stack.Screen name="EnableBiometrics" component={EnableBiometricsScreen} />

      {/* Tracking */}
      <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
      <Stack.Screen name="AuditTrail" component={AuditTrailScreen} />
      <Stack.Screen name="OrganisationMembers" component={OrganisationScreen} />

      {/* Sending and signing */}

      {/* Profile, support and staff */}
      {helpScreens}
    </StackHost>
  )
}
