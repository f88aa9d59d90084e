import { useNavigation } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'
import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDocumentQuery } from '@/api/documents'
import type { Document } from '@/api/types'
import { QueryErrorState } from '@/components/QueryErrorState'
import { hasErrorCode } from '@/core/errors'
import type { RootNavigation } from '@/core/routeTypes'
import { Card, EmptyState, ListRowSkeleton, Screen, Skeleton, SkeletonGroup } from '@/ui'

export interface LoadedDocumentProps {
  document: Document
  query: UseQueryResult<Document>
}

interface DocumentBoundaryProps {
  documentId: string
  title: string
  children: (props: LoadedDocumentProps) => ReactElement
}

/** Shows the loading, failed and not-found states of a screen about one document. */
export function DocumentBoundary({
  documentId,
  title,
  children,
}: DocumentBoundaryProps): ReactElement {
  const { t } = useTranslation('document')
  const navigation = useNavigation<RootNavigation>()
  const query = useDocumentQuery(documentId)
  // This takes precedence over a cached copy: the user has lost access to it.
  const isUnavailable = hasErrorCode(query.error, 'not_found', 'account_access_denied')

  if (query.data && !isUnavailable) return children({ document: query.data, query })

  return (
    <Screen title={title} onBack={navigation.goBack}>
      {query.isPending && <DocumentSkeleton />}
      {query.isError && !isUnavailable && <QueryErrorState query={query} />}
      {isUnavailable && (
        <EmptyState
          icon={FileDashedIcon}
          tone="neutral"
          title={t('unavailableTitle')}
          message={t('unavailableMessage')}
          actionLabel={t('backToDocuments')}
          onAction={navigation.popToTop}
        />
      )}
    </Screen>
  )
}

function DocumentSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card className="flex-row gap-4">
        <Skeleton className="h-31 w-22" />
        <View className="flex-1 gap-3">
          <Skeleton className="h-6 w-28" />
          <Skeleton className="h-5 w-full" />
          <Skeleton className="h-3 w-3/4" />
        </View>
      </Card>
      <Card>
        <Skeleton className="mb-2 h-5 w-24" />
        <ListRowSkeleton />
        <ListRowSkeleton />
        <ListRowSkeleton />
      </Card>
    </SkeletonGroup>
  )
}
