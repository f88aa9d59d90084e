import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type { BiometricAvailability } from '@/adapters/biometrics'
import { useDependencies } from '@/dependencies'

import { ME_QUERY_KEY, useMeQuery } from './me'

export interface Biometrics {
  /** Undefined until the device has answered. */
  availability: BiometricAvailability | undefined
  /** The user turned biometrics on, and the device can use them now. */
  isEnabled: boolean
  /** Enrolls this device. Resolves to false when the user cancels the system prompt. */
  enable(pin: string): Promise<boolean>
  disable(): Promise<void>
  /**
   * Shows the system prompt and resolves to the secret that replaces the PIN for signing, or to
   * null when the PIN is needed. A secret that the system erased turns biometrics off.
   */
  requestSecret(promptMessage: string): Promise<string | null>
}

function useBiometricAvailability(): BiometricAvailability | undefined {
  const { biometrics } = useDependencies().adapters
  return useQuery({
    queryKey: ['biometric-availability'],
    queryFn: () => biometrics.getAvailability(),
    staleTime: 0,
  }).data
}

export function useBiometrics(): Biometrics {
  const { t } = useTranslation('pin')
  const { adapters, api } = useDependencies()
  const queryClient = useQueryClient()
  const me = useMeQuery().data
  const availability = useBiometricAvailability()
  const refetchMe = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY })

  async function disable(): Promise<void> {
    await api.delete('/me/biometrics')
    await adapters.biometrics.removeSecret()
    await refetchMe()
  }

  return {
    availability,
    isEnabled: availability === 'available' && me?.biometricEnabled === true,
    disable,

    async enable(pin) {
      const { biometricSecret } = await api.put('/me/biometrics', { body: { pin } })
      try {
        await adapters.biometrics.saveSecret(biometricSecret, t('biometrics.enablePrompt'))
      } catch {
        await disable()
        return false
      }
      await refetchMe()
      return true
    },

    async requestSecret(promptMessage) {
      const result = await adapters.biometrics.readSecret(promptMessage)
      if (result.status === 'released') return result.secret
      // If this request fails, the next prompt finds the secret missing and repeats it.
      if (result.status === 'missing') await disable().catch(() => undefined)
      return null
    },
  }
}
