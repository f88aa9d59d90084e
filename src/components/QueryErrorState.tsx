import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { hasErrorCode, useErrorMessage } from '@/core/errors'
import { ErrorState } from '@/ui'

interface QueryErrorStateProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown }
}

/** Shows why `query` has no data, with a retry. */
export function QueryErrorState({ query }: QueryErrorStateProps): ReactElement {
  const getErrorMessage = useErrorMessage()
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      isOffline={hasErrorCode(query.error, 'needs_connection')}
      isRetrying={query.isFetching}
      onRetry={() => query.refetch()}
    />
  )
}
