import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import type { Point, Size } from './geometry'
import { PageGrid } from './PageGrid'
import type { OverlayRenderer } from './pageOverlay'
import { Pager } from './Pager'
import { useLayoutSize } from './useLayoutSize'
import type { PageNavigation } from './usePageNavigation'
import { ViewerControls } from './ViewerControls'
import { MIN_ZOOM } from './zoom'
import { ZoomablePage } from './ZoomablePage'

export interface PageViewerProps {
  fileUri: string
  /** Each page as displayed, in PDF points. */
  pages: Size[]
  pageNavigation: PageNavigation
  renderOverlay: OverlayRenderer
  /** A point of the current page to keep in view, in page fractions. */
  focusPoint?: Point
  /** Turn it off when the overlay handles taps. */
  isDoubleTapEnabled?: boolean
  onError: (error: Error) => void
}

/** A pager of zoomable pages under an overlay, or their grid. Fills its parent. */
export function PageViewer({
  fileUri,
  pages,
  pageNavigation,
  renderOverlay,
  focusPoint,
  isDoubleTapEnabled = true,
  onError,
}: PageViewerProps): ReactElement {
  const { pageNumber, isGridVisible, goToPage } = pageNavigation
  const [viewportSize, handleLayout] = useLayoutSize()
  const [zoomedPage, setZoomedPage] = useState({ pageNumber, zoom: MIN_ZOOM })
  const zoom = zoomedPage.pageNumber === pageNumber ? zoomedPage.zoom : MIN_ZOOM
  const setZoom = (nextZoom: number): void => setZoomedPage({ pageNumber, zoom: nextZoom })

  return (
    <View className="flex-1">
      <View
        testID="page-viewport"
        className="min-h-24 flex-1 overflow-hidden"
        onLayout={handleLayout}
      >
        {viewportSize && isGridVisible && (
          <PageGrid
            fileUri={fileUri}
            pages={pages}
            currentPageNumber={pageNumber}
            width={viewportSize.width}
            renderOverlay={renderOverlay}
            onSelect={goToPage}
            onError={onError}
          />
        )}
        {viewportSize && !isGridVisible && (
          <Pager
            pages={pages}
            pageNumber={pageNumber}
            viewportSize={viewportSize}
            onPageChange={goToPage}
            renderPage={(page, swipeHandlers) => {
              const isInteractive = page.pageNumber === pageNumber
              return (
                <ZoomablePage
                  {...page}
                  {...swipeHandlers}
                  fileUri={fileUri}
                  viewportSize={viewportSize}
                  zoom={isInteractive ? zoom : MIN_ZOOM}
                  focusPoint={isInteractive ? focusPoint : undefined}
                  isDoubleTapEnabled={isDoubleTapEnabled}
                  renderOverlay={(layoutSize) =>
                    renderOverlay({ ...page, layoutSize, isInteractive })
                  }
                  onZoomChange={setZoom}
                  onError={onError}
                />
              )
            }}
          />
        )}
      </View>
      {!isGridVisible && (
        <ViewerControls
          pageNumber={pageNumber}
          pageCount={pages.length}
          zoom={zoom}
          onPageChange={goToPage}
          onZoomChange={setZoom}
        />
      )}
    </View>
  )
}
