import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useAdapters } from '@/dependencies'

import { fitSize, type Size } from './geometry'
import { PAPER_STYLE } from './paper'
import { type PageGestureOptions, usePageGestures } from './usePageGestures'
import { MIN_ZOOM, PAGE_MARGIN } from './zoom'

interface ZoomablePageProps extends Omit<PageGestureOptions, 'layout'> {
  fileUri: string
  pageNumber: number
  /** In PDF points. */
  pageSize: Size
  viewportSize: Size
  renderOverlay: (layoutSize: Size) => ReactNode
  onError: (error: Error) => void
}

/**
 * One page, centered in the viewport. The outer view carries the animated scale. The inner view is
 * laid out at the resting zoom and scaled back by the same factor in the same commit, so the page
 * is sharp at rest and does not jump when it is laid out again.
 */
export function ZoomablePage({
  fileUri,
  pageNumber,
  pageSize,
  viewportSize,
  renderOverlay,
  onError,
  ...gestureOptions
}: ZoomablePageProps): ReactElement {
  const { PdfPage } = useAdapters()
  const { zoom } = gestureOptions
  const fittedSize = fitSize(pageSize, {
    width: viewportSize.width - 2 * PAGE_MARGIN.horizontal,
    height: viewportSize.height - 2 * PAGE_MARGIN.vertical,
  })
  const layoutSize = { width: fittedSize.width * zoom, height: fittedSize.height * zoom }
  const { gesture, transform } = usePageGestures({
    ...gestureOptions,
    layout: { viewportSize, fittedSize },
  })
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, zoom: scale } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })
  const pdfPageProps = { uri: fileUri, pageNumber, onError }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 items-center justify-center overflow-hidden">
        <Animated.View style={[PAPER_STYLE, fittedSize, animatedStyle]}>
          <PdfPage {...pdfPageProps} {...fittedSize} />
          <View
            style={{
              position: 'absolute',
              left: (fittedSize.width - layoutSize.width) / 2,
              top: (fittedSize.height - layoutSize.height) / 2,
              ...layoutSize,
              transform: [{ scale: 1 / zoom }],
            }}
          >
            {zoom > MIN_ZOOM && <PdfPage key={zoom} {...pdfPageProps} {...layoutSize} />}
            {renderOverlay(layoutSize)}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
