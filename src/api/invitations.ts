import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useApi } from '@/dependencies'

import { QUERY_ROOTS } from './queryClient'
import type { Invitation } from './types'

/** The invitation behind a link. It names the document only when the caller holds its contact. */
export function useInvitationQuery(token: string | null): UseQueryResult<Invitation> {
  const api = useApi()
  return useQuery({
    queryKey: [QUERY_ROOTS.invitation, token],
    staleTime: 0,
    queryFn: token
      ? ({ signal }) => api.get('/invitations/{token}', { path: { token }, signal })
      : skipToken,
  })
}
