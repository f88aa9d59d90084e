import {
  type InfiniteData,
  type QueryClient,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useCallback } from 'react'

import { useApi, useSession } from '@/dependencies'

import { QUERY_ROOTS } from './queryClient'
import type { Document, DocumentFilter, DocumentList, DocumentSummary, FilterCounts } from './types'

type AccountId = string | null

/** Without `filter`, `query` searches every document of the account. */
type ListCriteria = { filter?: DocumentFilter; query?: string }

/** Every key holds the account, so no screen can read the cache of another account. */
export const documentKeys = {
  all: [QUERY_ROOTS.documents],
  lists: (accountId: AccountId) => [QUERY_ROOTS.documents, accountId, 'list'],
  counts: (accountId: AccountId) => [QUERY_ROOTS.documents, accountId, 'counts'],
  detail: (accountId: AccountId, id: string) => [QUERY_ROOTS.documents, accountId, 'detail', id],
}

export type DocumentListQuery = UseInfiniteQueryResult<InfiniteData<DocumentList>>

/** The documents of the active account, a page at a time. */
export function useDocumentListQuery({ filter, query }: ListCriteria): DocumentListQuery {
  const api = useApi()
  const queryClient = useQueryClient()
  const accountId = useSession((state) => state.activeAccountId)
  const isSearch = query !== undefined

  return useInfiniteQuery({
    queryKey: [...documentKeys.lists(accountId), { filter, query }],
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam: cursor, signal }) {
      const page = await api.get('/documents', {
        accountId,
        query: { accountId: accountId ?? undefined, filter, query, cursor },
        signal,
      })
      queryClient.setQueryData(documentKeys.counts(accountId), page.filterCounts)
      return page
    },
    getNextPageParam: (page) => page.nextCursor,
    // Search results stay out of the offline cache, and stay on screen while the user types on.
    gcTime: isSearch ? 0 : Infinity,
    placeholderData: (previousData, previousQuery) =>
      isSearch && previousQuery?.queryKey[1] === accountId ? previousData : undefined,
  })
}

/** Returns the documents of every loaded page. One that moved between pages is listed once. */
export function listDocuments(query: DocumentListQuery): DocumentSummary[] {
  const documents = query.data?.pages.flatMap((page) => page.items) ?? []
  return [...new Map(documents.map((document) => [document.id, document])).values()]
}

/**
 * Keeps only the first page of every list. A refetch requests each loaded page in turn, and shows
 * nothing new until the last has arrived.
 */
export function discardLaterPages(queryClient: QueryClient): void {
  const listQueries = queryClient.getQueryCache().findAll({
    queryKey: documentKeys.all,
    predicate: ({ queryKey }) => queryKey[2] === 'list',
  })
  for (const query of listQueries) {
    const data = query.state.data as InfiniteData<DocumentList> | undefined
    if (!data || data.pages.length === 1) continue
    // Unlike `setQueryData`, this keeps the time of the data and whether it is stale.
    query.setState({
      data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    })
    // A running fetch would restore the pages.
    if (query.state.fetchStatus === 'fetching') {
      void queryClient.refetchQueries({ queryKey: query.queryKey, exact: true })
    }
  }
}

/** Returns the counts that came with the newest list response of the active account. */
export function useFilterCounts(): FilterCounts | undefined {
  const accountId = useSession((state) => state.activeAccountId)
  return useQuery<FilterCounts>({ queryKey: documentKeys.counts(accountId), queryFn: skipToken })
    .data
}

export function useDocumentQuery(documentId: string): UseQueryResult<Document> {
  const api = useApi()
  const accountId = useSession((state) => state.activeAccountId)
  return useQuery({
    queryKey: documentKeys.detail(accountId, documentId),
    queryFn: ({ signal }) =>
      api.get('/documents/{id}', { path: { id: documentId }, accountId, signal }),
  })
}

/** Refetches the lists of `accountId`, and the waiting counts in the account switcher. */
export function invalidateDocumentLists(queryClient: QueryClient, accountId: string): void {
  void queryClient.invalidateQueries({ queryKey: documentKeys.lists(accountId) })
  void queryClient.invalidateQueries({ queryKey: [QUERY_ROOTS.accounts] })
}

/** Returns a function that stores the `Document` that a mutation answered with. */
export function useStoreDocument(): (document: Document) => void {
  const queryClient = useQueryClient()
  return useCallback(
    (document) => {
      const queryKey = documentKeys.detail(document.accountId, document.id)
      queryClient.setQueryData(queryKey, document)
      // A running fetch may have started before the mutation, and would restore the old state.
      if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey })
      invalidateDocumentLists(queryClient, document.accountId)
    },
    [queryClient],
  )
}
