import type { DocumentFilter, FilterCounts } from '@/api/types'

const countKeys: Record<DocumentFilter, keyof FilterCounts> = {
  need_action: 'needAction',
  waiting: 'waiting',
  completed: 'completed',
  drafts: 'drafts',
  declined: 'declined',
}

/** In the order of the chips. */
export const FILTERS = Object.keys(countKeys) as DocumentFilter[]

export function getFilterCount(counts: FilterCounts, filter: DocumentFilter): number {
  return counts[countKeys[filter]]
}

/** Returns the first filter that has a document, or undefined when the account has none. */
export function findNonEmptyFilter(counts: FilterCounts): DocumentFilter | undefined {
  return FILTERS.find((filter) => getFilterCount(counts, filter) > 0)
}
