import { hasErrorCode } from '@/core/errors'
import { useDependencies } from '@/dependencies'

import { useSetMe } from './me'
import { markSessionActive } from './session'
import type { Registration } from './types'

/** The details that the identity check compares with the ID card. */
export type IdentityDetails = Pick<Registration, 'name' | 'nationalId' | 'dob'>

/** Each command updates the cache before it resolves, and rejects with `ApiError`. */
interface RegistrationCommands {
  registerUser(registration: Registration): Promise<void>
  correctDetails(details: IdentityDetails): Promise<void>
}

export function useRegistrationCommands(): RegistrationCommands {
  const { api, queryClient } = useDependencies()
  const setMe = useSetMe()

  return {
    async registerUser(body) {
      try {
        setMe(await api.post('/auth/register', { body }))
      } catch (error) {
        // An earlier request may have succeeded without its response arriving.
        if (!hasErrorCode(error, 'already_registered')) throw error
      }
      markSessionActive(queryClient)
    },
    correctDetails: async (body) => setMe(await api.put('/me/registration', { body })),
  }
}
