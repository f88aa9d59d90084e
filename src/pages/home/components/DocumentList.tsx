import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useQueryClient } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { discardLaterPages, type DocumentListQuery } from '@/api/documents'
import type { DocumentSummary } from '@/api/types'
import { resumeDraft } from '@/components/document-status/resumeDraft'
import { QueryErrorState } from '@/components/QueryErrorState'
import { StaleBanner } from '@/components/StaleBanner'
import type { RootNavigation } from '@/core/routeTypes'
import { useIsOnline } from '@/dependencies'
import { Button, useRefreshControl } from '@/ui'

import type { SigningSelection } from '../useSigningSelection'
import { DocumentCard } from './DocumentCard'
import { DocumentListSkeleton } from './DocumentListSkeleton'

// The bottom padding lets the last card scroll clear of the floating button.
const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 80 }

interface DocumentListProps {
  query: DocumentListQuery
  documents: DocumentSummary[]
  emptyState?: ReactNode
  banner?: ReactNode
  /** Enables selection for bulk signing. */
  selection?: SigningSelection
}

export function DocumentList({
  query,
  documents,
  emptyState,
  banner,
  selection,
}: DocumentListProps): ReactElement {
  const { t } = useTranslation('home')
  const navigation = useNavigation<RootNavigation>()
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const refreshControl = useRefreshControl(query.refetch)

  function renderCard(document: DocumentSummary): ReactElement {
    const { id } = document
    if (selection?.isActive) {
      return (
        <DocumentCard
          document={document}
          isSelected={selection.selectedIds.includes(id)}
          onPress={() => selection.toggle(id)}
        />
      )
    }
    const openDetails = (): void => navigation.navigate('DocumentDetail', { documentId: id })
    const isDraft = document.displayStatus === 'draft'
    return (
      <DocumentCard
        document={document}
        onPress={isDraft ? () => resumeDraft(navigation, document) : openDetails}
        onOpenDetails={isDraft ? openDetails : undefined}
        onLongPress={
          selection?.selectableIds.includes(id) ? () => selection.select([id]) : undefined
        }
      />
    )
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
  }

  // Offline the pages cannot be loaded again, and a selection can hold documents from any of them.
  function handleStartReached(): void {
    if (isOnline && !selection?.isActive) discardLaterPages(queryClient)
  }

  const banners = (
    <>
      <StaleBanner query={query} className="mb-2.5" />
      {banner}
    </>
  )

  if (documents.length === 0) {
    return (
      <ScrollView
        contentContainerClassName="grow px-4 pb-4"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {banners}
        {query.isPending && <DocumentListSkeleton />}
        {query.isLoadingError && <QueryErrorState query={query} />}
        {query.data && emptyState}
      </ScrollView>
    )
  }

  return (
    <FlashList
      data={documents}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderCard(item)}
      // A document that arrives at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_PADDING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onStartReached={handleStartReached}
      onEndReached={loadNextPage}
      ListHeaderComponent={banners}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={t('loadMore')}
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  )
}
