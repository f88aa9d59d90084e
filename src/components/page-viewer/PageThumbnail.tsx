import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useBaseFileProgress } from '@/api/documentFile'
import type { Document } from '@/api/types'
import { useAdapters } from '@/dependencies'
import { Icon, ProgressBar } from '@/ui'

import { FieldsOverlay } from './FieldsOverlay'
import { fitSize, type Size } from './geometry'
import { PAPER_STYLE } from './paper'
import { useDisplayedFile } from './useDisplayedFile'

interface PageThumbnailProps {
  document: Document
  width: number
}

/**
 * The first page with its fields, fitted in a portrait frame of `width` points. It downloads the
 * file, which keeps the document readable offline.
 */
export function PageThumbnail({ document, width }: PageThumbnailProps): ReactElement {
  const frameSize = { width, height: Math.round(width * Math.SQRT2) }
  const [pageSize] = document.pages
  return (
    <View aria-hidden className="items-center justify-center" style={frameSize}>
      {pageSize && document.allowedActions.read?.isAllowed ? (
        <FirstPage document={document} pageSize={pageSize} frameSize={frameSize} />
      ) : (
        <Placeholder />
      )}
    </View>
  )
}

interface FirstPageProps {
  document: Document
  pageSize: Size
  frameSize: Size
}

function FirstPage({ document, pageSize, frameSize }: FirstPageProps): ReactElement {
  const { PdfPage } = useAdapters()
  const { file, isDownloading, reportRenderError } = useDisplayedFile(document)
  const fraction = useBaseFileProgress(document)
  const layoutSize = fitSize(pageSize, frameSize)

  if (!file) return <Placeholder downloadedFraction={isDownloading ? fraction : undefined} />
  return (
    <View className="overflow-hidden rounded-lg" style={[PAPER_STYLE, layoutSize]}>
      <PdfPage uri={file.uri} pageNumber={1} onError={reportRenderError} {...layoutSize} />
      <FieldsOverlay
        document={document}
        page={{ pageNumber: 1, pageSize, layoutSize, isInteractive: false }}
      />
    </View>
  )
}

function Placeholder({ downloadedFraction }: { downloadedFraction?: number }): ReactElement {
  const { t } = useTranslation('viewer')
  return (
    <View className="h-full w-full justify-center gap-3 rounded-lg bg-background px-3">
      <Icon icon={FileTextIcon} color="foregroundMuted" size={28} className="self-center" />
      {downloadedFraction !== undefined && (
        <ProgressBar fraction={downloadedFraction} label={t('downloading')} />
      )}
    </View>
  )
}
