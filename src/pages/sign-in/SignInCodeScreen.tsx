import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useRequestSignInCodeMutation, useSignIn } from '@/api/session'
import { CodeEntry } from '@/components/code-entry'
import type { ScreenProps } from '@/core/routeTypes'
import { useSession } from '@/dependencies'
import { Screen } from '@/ui'

export function SignInCodeScreen({ navigation }: ScreenProps<'SignInCode'>): ReactElement | null {
  const { t } = useTranslation('signIn')
  const pendingSignIn = useSession((state) => state.pendingSignIn)
  const signIn = useSignIn()
  const requestCode = useRequestSignInCodeMutation()
  if (!pendingSignIn) return null
  const { contact } = pendingSignIn

  return (
    <Screen title={t('codeHeader')} onBack={navigation.goBack}>
      <CodeEntry
        delivery={pendingSignIn}
        sentAt={pendingSignIn.sentAt}
        onSubmit={(code) => signIn(contact, code)}
        onResend={() => requestCode.mutateAsync(contact)}
      />
    </Screen>
  )
}
