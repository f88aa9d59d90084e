import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { Skeleton, SkeletonGroup } from '@/ui'

import { QueryErrorState } from './QueryErrorState'

/** Stands for a step with an icon, a title and a description until `query` has data. */
export function StepPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  if (query.isError) return <QueryErrorState query={query} />
  return (
    <SkeletonGroup className="items-center gap-3 pt-24">
      <Skeleton className="mb-2 h-18 w-18 rounded-3xl" />
      <Skeleton className="h-7 w-48" />
      <Skeleton className="h-4 w-64" />
      <Skeleton className="h-4 w-52" />
    </SkeletonGroup>
  )
}
