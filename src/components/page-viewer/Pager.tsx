import { type ReactElement, type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clamp, type Size } from './geometry'
import { type SwipeHandlers, VIEWER_TIMING } from './usePageGestures'
import { getPageDelta } from './zoom'

/** How far the pager follows a drag beyond the first or last page, in pages. */
const MAX_OVERSCROLL = 0.08

interface PagerProps {
  pages: Size[]
  /** One-based. */
  pageNumber: number
  viewportSize: Size
  onPageChange: (pageNumber: number) => void
  renderPage: (page: { pageNumber: number; pageSize: Size }, handlers: SwipeHandlers) => ReactNode
}

/** A horizontal pager that mounts the current page and its two neighbors. */
export function Pager({
  pages,
  pageNumber,
  viewportSize,
  onPageChange,
  renderPage,
}: PagerProps): ReactElement {
  const { width, height } = viewportSize
  const pageCount = pages.length
  const position = useSharedValue(pageNumber)

  useEffect(() => {
    const isAdjacent = Math.abs(position.get() - pageNumber) < 2
    position.set(isAdjacent ? withTiming(pageNumber, VIEWER_TIMING) : pageNumber)
  }, [pageNumber, position])

  const swipeHandlers: SwipeHandlers = {
    onSwipe: (distance) => {
      'worklet'
      position.set(
        clamp(pageNumber - distance / width, 1 - MAX_OVERSCROLL, pageCount + MAX_OVERSCROLL),
      )
    },
    onSwipeEnd: (distance, velocity) => {
      'worklet'
      const target = clamp(pageNumber + getPageDelta(distance, velocity, width), 1, pageCount)
      position.set(withTiming(target, VIEWER_TIMING))
      if (target !== pageNumber) scheduleOnRN(onPageChange, target)
    },
  }

  return (
    <>
      {pages
        .map((pageSize, index) => ({ pageNumber: index + 1, pageSize }))
        .filter((page) => Math.abs(page.pageNumber - pageNumber) <= 1)
        .map((page) => (
          <PagerItem
            key={page.pageNumber}
            pageNumber={page.pageNumber}
            position={position}
            width={width}
            height={height}
          >
            <View className="flex-1" aria-hidden={page.pageNumber !== pageNumber}>
              {renderPage(page, swipeHandlers)}
            </View>
          </PagerItem>
        ))}
    </>
  )
}

interface PagerItemProps extends Size {
  pageNumber: number
  /** The fractional page number at the viewport's center. */
  position: SharedValue<number>
  children: ReactNode
}

function PagerItem({
  pageNumber,
  position,
  width,
  height,
  children,
}: PagerItemProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageNumber - position.get()) * width }],
  }))
  return (
    <Animated.View style={[{ position: 'absolute', width, height }, animatedStyle]}>
      {children}
    </Animated.View>
  )
}
