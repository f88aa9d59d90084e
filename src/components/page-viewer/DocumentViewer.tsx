import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { useBaseFileProgress } from '@/api/documentFile'
import type { Document } from '@/api/types'
import { hasErrorCode, useErrorMessage } from '@/core/errors'
import { EmptyState, ErrorState, TransferProgress } from '@/ui'

import { PageSkeleton } from './PageSkeleton'
import { PageViewer, type PageViewerProps } from './PageViewer'
import type { DisplayedFile } from './useDisplayedFile'

interface DocumentViewerProps extends Omit<PageViewerProps, 'fileUri' | 'pages' | 'onError'> {
  document: Document
  displayedFile: DisplayedFile
}

/** The page viewer for a document's base file, with the states of its download. */
export function DocumentViewer({
  document,
  displayedFile,
  ...viewerProps
}: DocumentViewerProps): ReactElement {
  const { t } = useTranslation('viewer')
  const getErrorMessage = useErrorMessage()
  const { file, error, hasRenderError, downloadAgain } = displayedFile

  if (file) {
    return (
      <PageViewer
        {...viewerProps}
        fileUri={file.uri}
        pages={document.pages}
        onError={displayedFile.reportRenderError}
      />
    )
  }
  if (displayedFile.isDownloading) {
    return <DownloadProgress document={document} onCancel={displayedFile.cancel} />
  }
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow px-4">
      {error || hasRenderError ? (
        <ErrorState
          message={hasRenderError ? t('renderFailed') : getErrorMessage(error)}
          isOffline={hasErrorCode(error, 'needs_connection')}
          onRetry={downloadAgain}
        />
      ) : (
        <EmptyState
          icon={DownloadSimpleIcon}
          title={t('downloadCancelled')}
          message={t('downloadCancelledMessage')}
          actionLabel={t('downloadAgain')}
          onAction={downloadAgain}
        />
      )}
    </ScrollView>
  )
}

interface DownloadProgressProps {
  document: Document
  onCancel: () => void
}

function DownloadProgress({ document, onCancel }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation('viewer')
  const fraction = useBaseFileProgress(document)
  return (
    <View className="flex-1 px-4 pb-2">
      <PageSkeleton />
      <TransferProgress label={t('downloading')} fraction={fraction} onCancel={onCancel} />
    </View>
  )
}
