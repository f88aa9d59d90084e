import { ArrowsOutSimpleIcon } from 'phosphor-react-native/src/icons/ArrowsOutSimple'
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import {
  convertToPageFraction,
  type Point,
  type Rectangle,
} from '@/components/page-viewer/geometry'
import type { PageLayout } from '@/components/page-viewer/pageOverlay'
import { PAPER_PALETTE, PAPER_STYLE } from '@/components/page-viewer/paper'
import { PAPER_COLOR } from '@/theme'

import type { DraftField } from '../draftFields'
import { getMinimumSize, moveBounds, resizeBounds } from '../fieldGeometry'

const DRAG_THRESHOLD = 3
const MIN_TARGET_SIZE = 44

interface EditableFieldProps {
  field: DraftField
  page: PageLayout
  /** The accessible name. */
  label: string
  color: string
  isSelected: boolean
  onSelect: () => void
  onBoundsChange: (bounds: Rectangle) => void
  onDelete: () => void
  children: ReactNode
}

/** A field that is moved and resized on the UI thread. React renders once, when a drag ends. */
export function EditableField({
  field,
  page: { pageSize, layoutSize },
  label,
  color,
  isSelected,
  onSelect,
  onBoundsChange,
  onDelete,
  children,
}: EditableFieldProps): ReactElement {
  const { t } = useTranslation('send')
  const bounds = useSharedValue(field.bounds)
  const dragStart = useSharedValue({ bounds: field.bounds, x: 0, y: 0 })
  const minimumSize = getMinimumSize(field.type, pageSize)

  useEffect(() => bounds.set(field.bounds), [bounds, field.bounds])

  // The offset is measured from the touch-down position: a pan's own translation omits the
  // distance that it needed to activate.
  const createDrag = (applyOffset: (start: Rectangle, offset: Point) => Rectangle): PanGesture =>
    Gesture.Pan()
      .minDistance(DRAG_THRESHOLD)
      .maxPointers(1)
      .onBegin((event) => {
        'worklet'
        dragStart.set({ bounds: bounds.get(), x: event.absoluteX, y: event.absoluteY })
      })
      .onUpdate((event) => {
        'worklet'
        const start = dragStart.get()
        const offset = { x: event.absoluteX - start.x, y: event.absoluteY - start.y }
        bounds.set(applyOffset(start.bounds, convertToPageFraction(offset, layoutSize)))
      })
      .onEnd(() => {
        'worklet'
        scheduleOnRN(onBoundsChange, bounds.get())
      })
  const move = createDrag(moveBounds).withTestId(`move-${field.key}`)
  const resize = createDrag((start, offset) => {
    'worklet'
    return resizeBounds(start, offset, minimumSize)
  }).withTestId(`resize-${field.key}`)

  // Percentages follow the page when it is laid out again after a zoom.
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = bounds.get()
    return {
      left: `${x * 100}%`,
      top: `${y * 100}%`,
      width: `${width * 100}%`,
      height: `${height * 100}%`,
    }
  })
  const verticalSlop = Math.max(0, (MIN_TARGET_SIZE - field.bounds.height * layoutSize.height) / 2)

  return (
    <Animated.View style={[{ position: 'absolute', zIndex: isSelected ? 1 : 0 }, animatedStyle]}>
      <GestureDetector gesture={move.hitSlop({ vertical: verticalSlop })}>
        <Pressable
          role="button"
          aria-label={label}
          hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
          onPress={onSelect}
          className="flex-1 active:opacity-80"
        >
          {children}
        </Pressable>
      </GestureDetector>
      {isSelected && (
        <>
          <Pressable
            role="button"
            aria-label={t('placeFields.deleteField')}
            onPress={onDelete}
            className="absolute -right-7 -top-8 h-11 w-11 items-center justify-end pb-0.5 pr-2.5 active:opacity-60"
          >
            <View className="h-7 w-7 items-center justify-center rounded-full" style={PAPER_STYLE}>
              <TrashIcon color={PAPER_PALETTE.danger} size={16} weight="bold" />
            </View>
          </Pressable>
          <GestureDetector gesture={resize}>
            <View
              aria-hidden
              testID="resize-handle"
              collapsable={false}
              className="absolute -bottom-8 -right-7 h-11 w-11 items-center pr-2.5 pt-0.5 web:cursor-nwse-resize"
            >
              <View
                className="h-7 w-7 items-center justify-center rounded-full border-2 border-white"
                style={{ backgroundColor: color }}
              >
                <ArrowsOutSimpleIcon color={PAPER_COLOR} size={14} weight="bold" mirrored />
              </View>
            </View>
          </GestureDetector>
        </>
      )}
    </Animated.View>
  )
}
