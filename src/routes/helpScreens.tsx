import { HelpScreen } from '@/pages/support/HelpScreen'
import { PublicVerifyScreen } from '@/pages/verify/VerifyScreen'

import { Stack } from './StackHost'

/** The screens that every navigator has, because they need no session. */
export const helpScreens = (
  <Stack.Group>
    <Stack.Screen name="PublicVerify" component={PublicVerifyScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
  </Stack.Group>
)
