import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { Card, ListRowSkeleton, SkeletonGroup } from '@/ui'

import { QueryErrorState } from './QueryErrorState'
import { StaleBanner } from './StaleBanner'

/** The stale, loading and error states of a screen that shows `query` as a card of rows. */
export function QueryListStates({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <>
      <StaleBanner query={query} />
      {query.isPending && (
        <SkeletonGroup>
          <Card className="py-2">
            <ListRowSkeleton />
            <ListRowSkeleton />
          </Card>
        </SkeletonGroup>
      )}
      {query.isLoadingError && <QueryErrorState query={query} />}
    </>
  )
}
