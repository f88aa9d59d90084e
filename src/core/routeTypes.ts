import type { NavigatorScreenParams } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

export type TabParamList = {
  Documents: undefined
  Verify: undefined
  Support: undefined
  Profile: undefined
}

/** Every stack screen. The navigators in `src/routes` decide which ones exist in each state. */
export type RootStackParamList = {
  // Sign-in and onboarding
  Welcome: undefined
  SignInCode: undefined
  Registration: undefined
  SetPin: undefined
  Unlock: undefined
  ForgotPin: undefined
  /** Verify and the FAQs, for a user who is signed out or locked out. */
  PublicVerify: undefined
  Help: undefined

  Tabs: NavigatorScreenParams<TabParamList> | undefined
  /** The first identity check, a retry, or a certificate renewal; the server decides which. */
  IdentityCapture: undefined
  EditRegistration: undefined
  Invitation: { token: string }

  // Tracking
  DocumentDetail: { documentId: string }
  AuditTrail: { documentId: string }
  OrganisationMembers: { accountId: string }

  // Sending and signing
  NewDocument: { replaceDocumentId?: string } | undefined
  Recipients: { documentId: string }
  PlaceFields: { documentId: string }
  Read: { documentId: string; pageNumber?: number }
  Sign: { documentId: string }
  BulkSign: { documentIds: string[] }
  ConfirmSignature: { documents: { id: string; title: string; sha256: string }[] }
  Signed: { documentId: string }
  Signature: undefined

  // Profile
  ChangePin: undefined
  EnableBiometrics: undefined
  RevokeCertificate: undefined
  Contacts: undefined
  /** `contact` is a known, unverified contact; `maskedContact` is the one that was invited. */
  AddContact: { contact?: string; maskedContact?: string } | undefined
  Devices: undefined
  Privacy: undefined
  DeleteAccount: undefined
  About: undefined

  // Support and staff
  SupportChat: undefined
  StaffCases: undefined
  StaffCase: { caseId: string }
  StaffInbox: undefined
  StaffConversation: { userId: string; userName: string }
}

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the declarations
    interface RootParamList extends RootStackParamList {}
  }
}
