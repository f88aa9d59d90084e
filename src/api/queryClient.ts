import { QueryClient } from '@tanstack/react-query'

/** The first element of every query key. Live updates and the offline cache select by it. */
export const QUERY_ROOTS = {
  accounts: 'accounts',
  documents: 'documents',
  files: 'files',
  invitation: 'invitation',
  kyc: 'kyc',
  me: 'me',
  serviceInfo: 'service-info',
  session: 'session',
  staff: 'staff',
  support: 'support',
} as const

const STALE_TIME_MS = 15_000

/**
 * Offline, a request fails at once with `needs_connection` instead of pausing, so no signature is
 * ever queued. A query keeps its last `data` beside the error.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      // A mutation's variables can hold a PIN, so none outlives its screen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}
