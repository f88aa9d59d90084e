import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type QueryCacheNotifyEvent,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query'

import type { KeyValueStorage } from '@/adapters/storage'

import { QUERY_ROOTS } from './queryClient'

const STORAGE_KEY = 'absah.queries'
/** Increment it when a persisted response changes shape. */
const FORMAT_VERSION = 1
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

interface StoredCache {
  version: number
  queries: DehydratedState['queries']
}

export interface QueryPersister {
  /** Erases the stored queries, and drops a write that is waiting. */
  clear(): void
}

function isPersisted({ queryKey }: { queryKey: QueryKey }): boolean {
  return PERSISTED_ROOTS.includes(queryKey[0])
}

/** Observers, fetches that start and download progress also raise events, many times a second. */
function isDataChange(event: QueryCacheNotifyEvent): boolean {
  return event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success')
}

/** Drops the oldest document queries over the limit, and the errors of failed refetches. */
function serializeQueries(queryClient: QueryClient): string {
  const dehydrated = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && isPersisted(query),
  }).queries
  const evicted = dehydrated
    .filter(({ queryKey }) => queryKey[0] === QUERY_ROOTS.documents)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_PERSISTED_DOCUMENT_QUERY_COUNT)
  const queries = dehydrated
    .filter((query) => !evicted.includes(query))
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success' as const,
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
  return JSON.stringify({ version: FORMAT_VERSION, queries } satisfies StoredCache)
}

function restoreQueries(queryClient: QueryClient, storage: KeyValueStorage): void {
  try {
    const cache = JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null') as StoredCache | null
    if (cache?.version !== FORMAT_VERSION) return
    hydrate(queryClient, { queries: cache.queries, mutations: [] })
  } catch {
    storage.removeItem(STORAGE_KEY)
  }
}

/**
 * Restores the stored queries into `queryClient` before it returns, so that the first render has
 * them, and then writes changes at most twice a second.
 */
export function createQueryPersister(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): QueryPersister {
  let writeTimer: ReturnType<typeof setTimeout> | undefined

  function writeQueries(): void {
    writeTimer = undefined
    storage.setItem(STORAGE_KEY, serializeQueries(queryClient))
  }

  restoreQueries(queryClient, storage)
  queryClient.getQueryCache().subscribe((event) => {
    if (isDataChange(event) && isPersisted(event.query)) {
      writeTimer ??= setTimeout(writeQueries, WRITE_INTERVAL_MS)
    }
  })

  return {
    clear() {
      clearTimeout(writeTimer)
      writeTimer = undefined
      storage.removeItem(STORAGE_KEY)
    },
  }
}
