import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { LocalFile } from '@/adapters/files'
import { useApi, useDependencies } from '@/dependencies'

import { QUERY_ROOTS } from './queryClient'
import type { StaffCase, StaffCaseSummary, StaffDecision } from './types'

const CASES_QUERY_KEY = [QUERY_ROOTS.staff, 'cases']

export function useCaseListQuery(): UseQueryResult<StaffCaseSummary[]> {
  const api = useApi()
  return useQuery({
    queryKey: CASES_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/staff/cases', { signal }),
  })
}

export function useCaseQuery(id: string): UseQueryResult<StaffCase> {
  const api = useApi()
  return useQuery({
    queryKey: [...CASES_QUERY_KEY, id],
    queryFn: ({ signal }) => api.get('/staff/cases/{id}', { path: { id }, signal }),
    gcTime: 0,
  })
}

/** Downloads one image of a case. It is another person's, so unmounting deletes it. */
export function useCaseImageQuery(id: string, index: number): UseQueryResult<LocalFile> {
  const { adapters, api } = useDependencies()
  const cacheKey = `case-${id}-${index}`
  useEffect(() => () => adapters.files.removeCached(cacheKey), [adapters, cacheKey])
  return useQuery({
    queryKey: [QUERY_ROOTS.files, cacheKey],
    queryFn: ({ signal }) =>
      api.download('/staff/cases/{id}/images/{index}', {
        path: { id, index },
        cacheKey,
        fileName: 'image.jpg',
        signal,
      }),
    gcTime: 0,
    staleTime: Infinity,
  })
}

/** Returns a function that records the decision and refetches the queue. */
export function useDecideCase(id: string): (decision: StaffDecision) => Promise<void> {
  const api = useApi()
  const queryClient = useQueryClient()
  return async (body) => {
    await api.post('/staff/cases/{id}/decision', { path: { id }, body })
    await queryClient.invalidateQueries({ queryKey: CASES_QUERY_KEY, exact: true })
  }
}
