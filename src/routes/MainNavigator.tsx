import { useNavigationContainerRef } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'

import { useLocaleSync } from '@/api/profile'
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
import { AboutScreen } from '@/pages/profile/AboutScreen'
import { ContactsScreen } from '@/pages/profile/ContactsScreen'
import { DeleteAccountScreen } from '@/pages/profile/DeleteAccountScreen'
import { DevicesScreen } from '@/pages/profile/DevicesScreen'
import { PrivacyScreen } from '@/pages/profile/PrivacyScreen'
import { RevokeCertificateScreen } from '@/pages/profile/RevokeCertificateScreen'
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
import { StaffCaseScreen } from '@/pages/staff/StaffCaseScreen'
import { StaffCasesScreen } from '@/pages/staff/StaffCasesScreen'
import { StaffConversationScreen } from '@/pages/staff/StaffConversationScreen'
import { StaffInboxScreen } from '@/pages/staff/StaffInboxScreen'
import { SupportChatScreen } from '@/pages/support/SupportChatScreen'

import { helpScreens } from './helpScreens'
import { Stack, StackHost } from './StackHost'
import { TabNavigator } from './TabNavigator'
import { usePendingLink } from './usePendingLink'

export function MainNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RootStackParamList>()
  const [isReady, setIsReady] = useState(false)
  usePendingLink(navigation, isReady)
  useLocaleSync()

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
      <Stack.Screen name="RevokeCertificate" component={RevokeCertificateScreen} />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="SupportChat" component={SupportChatScreen} />
      <Stack.Screen name="StaffCases" component={StaffCasesScreen} />
      <Stack.Screen name="StaffCase" component={StaffCaseScreen} />
      <Stack.Screen name="StaffInbox" component={StaffInboxScreen} />
      <Stack.Screen name="StaffConversation" component={StaffConversationScreen} />
      {helpScreens}
    </StackHost>
  )
}
