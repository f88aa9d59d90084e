import { type ReactElement, type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clamp } from '@/components/page-viewer/geometry'

import { moveItem } from '../moveItem'

const ROW_GAP = 8
const DRAG_THRESHOLD = 4
const LIFTED_SCALE = 1.02
const ROW_TIMING = { duration: 180 }

interface SortableListProps<Item> {
  items: Item[]
  rowHeight: number
  getKey: (item: Item) => string
  /** `dragGesture` belongs on the row's handle. */
  renderRow: (item: Item, index: number, dragGesture: PanGesture) => ReactNode
  onMove: (fromIndex: number, toIndex: number) => void
}

/** Rows of equal height that are reordered by dragging, on the UI thread. */
export function SortableList<Item>({
  items,
  rowHeight,
  getKey,
  renderRow,
  onMove,
}: SortableListProps<Item>): ReactElement {
  const keys = items.map(getKey)
  const displayedKeys = useSharedValue(keys)

  // After every render, so that the rows also return when a move is rejected.
  useEffect(() => displayedKeys.set(keys))

  return (
    <View role="list" style={{ height: items.length * (rowHeight + ROW_GAP) - ROW_GAP }}>
      {items.map((item, index) => (
        <SortableRow
          key={getKey(item)}
          rowKey={getKey(item)}
          index={index}
          height={rowHeight}
          displayedKeys={displayedKeys}
          onMove={onMove}
          renderContent={(dragGesture) => renderRow(item, index, dragGesture)}
        />
      ))}
    </View>
  )
}

interface SortableRowProps {
  rowKey: string
  index: number
  height: number
  /** The order on screen, which differs from React's order during a drag. */
  displayedKeys: SharedValue<string[]>
  onMove: (fromIndex: number, toIndex: number) => void
  renderContent: (dragGesture: PanGesture) => ReactNode
}

function SortableRow({
  rowKey,
  index,
  height,
  displayedKeys,
  onMove,
  renderContent,
}: SortableRowProps): ReactElement {
  const pitch = height + ROW_GAP
  const touchDownY = useSharedValue(0)
  const draggedTop = useSharedValue<number | null>(null)

  const dragGesture = Gesture.Pan()
    .withTestId(`reorder-${rowKey}`)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin((event) => touchDownY.set(event.absoluteY))
    .onUpdate((event) => {
      const keys = displayedKeys.get()
      const top = clamp(
        index * pitch + event.absoluteY - touchDownY.get(),
        0,
        (keys.length - 1) * pitch,
      )
      draggedTop.set(top)
      const fromIndex = keys.indexOf(rowKey)
      const toIndex = Math.round(top / pitch)
      if (toIndex !== fromIndex) displayedKeys.set(moveItem(keys, fromIndex, toIndex))
    })
    .onEnd(() => {
      draggedTop.set(null)
      const toIndex = displayedKeys.get().indexOf(rowKey)
      if (toIndex !== index) scheduleOnRN(onMove, index, toIndex)
    })

  const animatedStyle = useAnimatedStyle(() => {
    const top = draggedTop.get()
    const displayedIndex = displayedKeys.get().indexOf(rowKey)
    const restingTop = (displayedIndex < 0 ? index : displayedIndex) * pitch
    return {
      zIndex: top === null ? 0 : 1,
      transform: [
        { translateY: top ?? withTiming(restingTop, ROW_TIMING) },
        { scale: withTiming(top === null ? 1 : LIFTED_SCALE, ROW_TIMING) },
      ],
    }
  })

  return (
    <Animated.View
      role="listitem"
      style={[{ position: 'absolute', left: 0, right: 0, height }, animatedStyle]}
    >
      {renderContent(dragGesture)}
    </Animated.View>
  )
}
