import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import type { Size } from './geometry'

/**
 * Returns a view's size, null until it is measured, and the `onLayout` handler that measures it.
 * A screen that the navigator hides reports an empty size, which is ignored.
 */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null)
  const handleLayout = (event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout
    if (width > 0 && height > 0) setSize({ width, height })
  }
  return [size, handleLayout]
}
