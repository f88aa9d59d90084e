import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'

import { Card, ListRowSkeleton, SkeletonGroup } from '@/ui'

import { QueryErrorState } from './QueryErrorState'
import { StaleBanner } from './StaleBanner'

const ROWS_SKELETON = (
  <Card className="py-2">
    <ListRowSkeleton />
    <ListRowSkeleton />
  </Card>
)

interface QueryListStatesProps {
  query: UseQueryResult
  /** The shape of the content; by default a card of rows. */
  skeleton?: ReactNode
}

/** The stale, loading and error states of a screen that shows `query` as a list. */
export function QueryListStates({
  query,
  skeleton = ROWS_SKELETON,
}: QueryListStatesProps): ReactElement {
  return (
    <>
      <StaleBanner query={query} />
      {query.isPending && <SkeletonGroup>{skeleton}</SkeletonGroup>}
      {query.isLoadingError && <QueryErrorState query={query} />}
    </>
  )
}
