import { type RefObject, useEffect, useRef, useState } from 'react'
import type { LayoutChangeEvent, ScrollView } from 'react-native'

/** How much of the previous item stays visible, in points. */
const SCROLL_MARGIN = 48

interface ScrollToItem {
  scrollViewRef: RefObject<ScrollView | null>
  /** Call it from the `onLayout` of the item with `key`. */
  recordItemLayout: (key: string, event: LayoutChangeEvent) => void
}

/** Keeps the item with `activeKey` in view in a horizontal ScrollView. */
export function useScrollToItem(activeKey: string): ScrollToItem {
  const scrollViewRef = useRef<ScrollView>(null)
  const [offsets, setOffsets] = useState<Record<string, number>>({})
  const activeOffset = offsets[activeKey] ?? 0

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, activeOffset - SCROLL_MARGIN) })
  }, [activeOffset])

  return {
    scrollViewRef,
    recordItemLayout: (key, { nativeEvent: { layout } }) =>
      setOffsets((previous) => ({ ...previous, [key]: layout.x })),
  }
}
