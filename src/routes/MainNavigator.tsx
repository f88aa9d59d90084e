import { useNavigationContainerRef } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'

import type { RootStackParamList } from '@/core/routeTypes'
import { OrganisationScreen } from '@/pages/accounts/OrganisationScreen'
import { AddContactScreen } from '@/pages/add-contact/AddContactScreen'
import { AuditTrailScreen } from '@/pages/document/AuditTrailScreen'
import { DocumentDetailScreen } from '@/pages/document/DocumentDetailScreen'
import { ForgotPinScreen } from '@/pages/forgot-pin/ForgotPinScreen'
import { IdentityCaptureScreen } from '@/pages/identity-capture/IdentityCaptureScreen'
import { InvitationScreen } from '@/pages/invitation/InvitationScreen'
import { NewDocumentScreen } from '@/pages/new-document/NewDocumentScreen'
import { PlaceFieldsScreen } from '@/pages/place-fields/PlaceFieldsScreen'
import { ReadScreen } from '@/pages/read/ReadScreen'
import { RecipientsScreen } from '@/pages/recipients/RecipientsScreen'
import { EditRegistrationScreen } from '@/pages/registration/EditRegistrationScreen'
import { ChangePinScreen } from '@/pages/set-pin/ChangePinScreen'
import { EnableBiometricsScreen } from '@/pages/set-pin/EnableBiometricsScreen'
import { BulkSignScreen } from '@/pages/sign/BulkSignScreen'
import { ConfirmSignatureScreen } from '@/pages/sign/ConfirmSignatureScreen'
import { SignedScreen } from '@/pages/sign/SignedScreen'
import { SignScreen } from '@/pages/sign/SignScreen'
import { SignatureScreen } from '@/pages/signature/SignatureScreen'

import { helpScreens } from './helpScreens'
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
      <Stack.Screen name="NewDocument" component={NewDocumentScreen} />
      <Stack.Screen name="Recipients" component={RecipientsScreen} />
      <Stack.Screen name="ConfirmSignature" component={ConfirmSignatureScreen} />
      <Stack.Screen name="Signed" component={SignedScreen} />
      {/* iOS swipes back from anywhere by default, which would take these screens' gestures. */}
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="PlaceFields" component={PlaceFieldsScreen} />
        <Stack.Screen name="Read" component={ReadScreen} />
        <Stack.Screen name="Sign" component={SignScreen} />
        <Stack.Screen name="BulkSign" component={BulkSignScreen} />
        <Stack.Screen name="Signature" component={SignatureScreen} />
      </Stack.Group>

      {/* Profile, support and staff */}
      {helpScreens}
    </StackHost>
  )
}
