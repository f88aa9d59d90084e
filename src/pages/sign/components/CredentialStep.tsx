import { useMutation, useQueryClient } from '@tanstack/react-query'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { useBiometrics } from '@/api/biometrics'
import { ME_QUERY_KEY } from '@/api/me'
import type { SigningCredential } from '@/api/signing'
import { PinEntry } from '@/components/pin-entry'
import { useErrorMessage } from '@/core/errors'
import { useCountdown } from '@/core/useCountdown'
import { useSession } from '@/dependencies'

interface CredentialStepProps {
  /** What is signed: a document's title, or a number of documents. */
  subject: string
  onSubmit: (credential: SigningCredential) => Promise<void>
}

/** The PIN pad, under the biometric prompt when biometrics are on. */
export function CredentialStep({ subject, onSubmit }: CredentialStepProps): ReactElement {
  const { t } = useTranslation('sign')
  const queryClient = useQueryClient()
  const getErrorMessage = useErrorMessage()
  const biometrics = useBiometrics()
  const isLocked = useCountdown(useSession((state) => state.signingLockedUntil)) > 0

  const biometricCheck = useMutation({
    async mutationFn() {
      const prompt = t('confirmation.biometricPrompt', { title: subject })
      const biometricSecret = await biometrics.requestSecret(prompt)
      if (biometricSecret) await onSubmit({ biometricSecret })
    },
    // The profile says whether the server has turned biometrics off or locked signing.
    onError: () => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }),
  })
  const promptBiometrics = (): void => {
    if (!isLocked && !biometricCheck.isPending) biometricCheck.mutate()
  }

  const promptOnOpen = useEffectEvent(promptBiometrics)
  useEffect(() => {
    if (biometrics.isEnabled) promptOnOpen()
  }, [biometrics.isEnabled])

  return (
    <PinEntry
      description={t('confirmation.purpose', { title: subject })}
      error={biometricCheck.error && getErrorMessage(biometricCheck.error)}
      onSubmit={(pin) => onSubmit({ pin })}
      onBiometricsPress={biometrics.isEnabled ? promptBiometrics : undefined}
    />
  )
}
