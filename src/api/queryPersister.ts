import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'

import type { KeyValueStorage } from '@/adapters/storage'

import { QUERY_ROOTS } from './queryClient'

const STORAGE_KEY = 'absah.queries'
const WRITE_INTERVAL_MS = 500
export const MAX_PERSISTED_DOCUMENT_QUERY_COUNT = 200

const PERSISTED_ROOTS: unknown[] = [
  QUERY_ROOTS.accounts,
  QUERY_ROOTS.documents,
  QUERY_ROOTS.me,
  QUERY_ROOTS.serviceInfo,
  QUERY_ROOTS.session,
  QUERY_ROOTS.support,
]

export const PERSIST_OPTIONS: Omit<PersistQueryClientOptions, 'queryClient' | 'persister'> = {
  maxAge: Infinity,
  // Change it when a persisted response changes shape.
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ queryKey, state }) =>
      state.data !== undefined && PERSISTED_ROOTS.includes(queryKey[0]),
  },
}

/** Drops the oldest document queries over the limit, and the errors of failed refetches. */
function serializeClient(client: PersistedClient): string {
  const evicted = client.clientState.queries
    .filter(({ queryKey }) => queryKey[0] === QUERY_ROOTS.documents)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_PERSISTED_DOCUMENT_QUERY_COUNT)
  const queries = client.clientState.queries
    .filter((query) => !evicted.includes(query))
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

/** Creates a persister that writes at most twice a second. Removal also drops an unwritten state. */
export function createQueryPersister(storage: KeyValueStorage): Persister {
  let unwrittenClient: PersistedClient | null = null

  function writeClient(): void {
    if (unwrittenClient) storage.setItem(STORAGE_KEY, serializeClient(unwrittenClient))
    unwrittenClient = null
  }

  return {
    persistClient(client) {
      if (!unwrittenClient) setTimeout(writeClient, WRITE_INTERVAL_MS)
      unwrittenClient = client
    },
    restoreClient() {
      const json = storage.getItem(STORAGE_KEY)
      return json === null ? undefined : (JSON.parse(json) as PersistedClient)
    },
    removeClient() {
      unwrittenClient = null
      storage.removeItem(STORAGE_KEY)
    },
  }
}
