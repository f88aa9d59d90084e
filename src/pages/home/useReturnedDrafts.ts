import { listDocuments, useDocumentListQuery } from '@/api/documents'
import type { DocumentSummary, FilterCounts } from '@/api/types'

/** Returns the drafts that a reviewer has returned, among the loaded pages of the Drafts filter. */
export function useReturnedDrafts(counts: FilterCounts | undefined): DocumentSummary[] {
  const hasDrafts = (counts?.drafts ?? 0) > 0
  const drafts = listDocuments(useDocumentListQuery({ filter: 'drafts' }, hasDrafts))
  return hasDrafts ? drafts.filter(({ displayStatus }) => displayStatus === 'returned') : []
}
