import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useRequestSignInCodeMutation } from '@/api/session'
import { CodeEntry } from '@/components/code-entry'
import type { ScreenProps } from '@/core/routeTypes'
import { useDependencies, useSession } from '@/dependencies'
import { Screen } from '@/ui'

export function SignInCodeScreen({ navigation }: ScreenProps<'SignInCode'>): ReactElement | null {
  const { t } = useTranslation('signIn')
  const { adapters, api } = useDependencies()
  const pendingSignIn = useSession((state) => state.pendingSignIn)
  const signIn = useSession((state) => state.signIn)
  const requestCode = useRequestSignInCodeMutation()
  if (!pendingSignIn) return null
  const { contact } = pendingSignIn

  async function submitCode(code: string): Promise<void> {
    const deviceName = adapters.device.getName() ?? undefined
    const { token } = await api.post('/auth/otp/verify', { body: { contact, code, deviceName } })
    signIn(token)
  }

  return (
    <Screen title={t('codeHeader')} onBack={navigation.goBack}>
      <CodeEntry
        delivery={pendingSignIn}
        sentAt={pendingSignIn.sentAt}
        onSubmit={submitCode}
        onResend={() => requestCode.mutateAsync(contact)}
      />
    </Screen>
  )
}
