import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'

import { useDependencies } from '@/dependencies'

import { QUERY_ROOTS } from './queryClient'
import type { Me } from './types'

export const ME_QUERY_KEY = [QUERY_ROOTS.me]

/** The signed-in user. `data` is loaded before any screen after onboarding shows. */
export function useMeQuery({ isEnabled = true } = {}): UseQueryResult<Me> {
  const { api, sessionStore } = useDependencies()
  return useQuery({
    queryKey: ME_QUERY_KEY,
    enabled: isEnabled,
    async queryFn({ signal }) {
      const me = await api.get('/me', { signal })
      sessionStore.getState().setPinLockout(me.pinLockedForSeconds)
      return me
    },
  })
}

/** Returns a function that stores the `Me` that a mutation answered with. */
export function useSetMe(): (me: Me) => void {
  const queryClient = useQueryClient()
  return useCallback(
    (me) => {
      // A refetch that started before the mutation would bring the old value back.
      void queryClient.cancelQueries({ queryKey: ME_QUERY_KEY }, { revert: false })
      queryClient.setQueryData(ME_QUERY_KEY, me)
    },
    [queryClient],
  )
}
