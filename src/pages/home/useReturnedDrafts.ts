import { useReturnedDraftsQuery } from '@/api/documents'
import type { DocumentSummary, FilterCounts } from '@/api/types'

/** Returns the drafts that a reviewer has returned. An account without drafts costs no request. */
export function useReturnedDrafts(counts: FilterCounts | undefined): DocumentSummary[] {
  const hasDrafts = (counts?.drafts ?? 0) > 0
  const { data } = useReturnedDraftsQuery(hasDrafts)
  return hasDrafts && data ? data : []
}
