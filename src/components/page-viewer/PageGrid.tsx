import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { useAdapters } from '@/dependencies'
import { Text } from '@/ui'

import { fitSize, type Size } from './geometry'
import type { OverlayRenderer } from './pageOverlay'
import { PAPER_STYLE } from './paper'

const COLUMN_COUNT = 3
const GRID_PADDING = 8
const CELL_PADDING = 8
const CELL_ASPECT_RATIO = Math.SQRT2

interface PageGridProps {
  fileUri: string
  pages: Size[]
  currentPageNumber: number
  width: number
  renderOverlay: OverlayRenderer
  onSelect: (pageNumber: number) => void
  onError: (error: Error) => void
}

/** Thumbnails of all pages. Only the visible rows are mounted. */
export function PageGrid({
  fileUri,
  pages,
  currentPageNumber,
  width,
  renderOverlay,
  onSelect,
  onError,
}: PageGridProps): ReactElement {
  const { t } = useTranslation('viewer')
  const { PdfPage } = useAdapters()
  const cellWidth = (width - 2 * GRID_PADDING) / COLUMN_COUNT - 2 * CELL_PADDING
  const cellSize = { width: cellWidth, height: cellWidth * CELL_ASPECT_RATIO }

  return (
    <FlashList
      data={pages}
      numColumns={COLUMN_COUNT}
      initialScrollIndex={currentPageNumber - 1}
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING }}
      renderItem={({ item: pageSize, index }) => {
        const pageNumber = index + 1
        const isCurrent = pageNumber === currentPageNumber
        const layoutSize = fitSize(pageSize, cellSize)
        return (
          <Pressable
            role="button"
            aria-label={t('pageLabel', { pageNumber })}
            onPress={() => onSelect(pageNumber)}
            className="items-center gap-2 py-2 active:opacity-60"
          >
            <View aria-hidden className="items-center justify-center" style={cellSize}>
              <View key={pageNumber} style={[PAPER_STYLE, layoutSize]}>
                <PdfPage uri={fileUri} pageNumber={pageNumber} onError={onError} {...layoutSize} />
                {renderOverlay({ pageNumber, pageSize, layoutSize, isInteractive: false })}
              </View>
            </View>
            <View className={`rounded-full px-3 py-1 ${isCurrent ? 'bg-foreground' : ''}`}>
              <Text variant="captionStrong" color={isCurrent ? 'inverse' : 'muted'}>
                {pageNumber}
              </Text>
            </View>
          </Pressable>
        )
      }}
    />
  )
}
