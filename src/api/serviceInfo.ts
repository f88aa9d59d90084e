import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useApi } from '@/dependencies'

import { QUERY_ROOTS } from './queryClient'
import type { ServiceInfo } from './types'

/** The operator's name, support mailbox and accreditations. It needs no session. */
export function useServiceInfoQuery(): UseQueryResult<ServiceInfo> {
  const api = useApi()
  return useQuery({
    queryKey: [QUERY_ROOTS.serviceInfo],
    queryFn: ({ signal }) => api.get('/service-info', { signal }),
  })
}
