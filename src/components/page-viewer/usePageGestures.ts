import { useEffect, useEffectEvent } from 'react'
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from './geometry'
import {
  centerOnPoint,
  clampTransform,
  INITIAL_TRANSFORM,
  MIN_ZOOM,
  type PageTransform,
  type ViewerLayout,
  zoomAroundPoint,
} from './zoom'

export const VIEWER_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) }

const DOUBLE_TAP_ZOOM = 2.5
const MOMENTUM_SECONDS = 0.12
/** Larger than a field's drag threshold, so that a drag which starts on a field moves the field. */
const PAN_THRESHOLD = 12

export interface SwipeHandlers {
  /** Worklet. `distance` is the part of a horizontal drag that the page could not absorb. */
  onSwipe: (distance: number) => void
  /** Worklet. `velocity` is in points per second. */
  onSwipeEnd: (distance: number, velocity: number) => void
}

export interface PageGestureOptions extends SwipeHandlers {
  layout: ViewerLayout
  /** The zoom at rest. A change that no gesture caused is animated. */
  zoom: number
  /** A point in page fractions to bring into view. */
  focusPoint?: Point
  isDoubleTapEnabled: boolean
  onZoomChange: (zoom: number) => void
}

/** Pinch, pan and double tap for one page. React renders only when a zoom ends. */
export function usePageGestures({
  layout,
  zoom,
  focusPoint,
  isDoubleTapEnabled,
  onZoomChange,
  onSwipe,
  onSwipeEnd,
}: PageGestureOptions): { gesture: ComposedGesture; transform: SharedValue<PageTransform> } {
  const transform = useSharedValue(INITIAL_TRANSFORM)
  const targetZoom = useSharedValue(MIN_ZOOM)
  const swipeDistance = useSharedValue(0)
  const { viewportSize } = layout

  const animateTo = (target: PageTransform): void => {
    'worklet'
    targetZoom.set(target.zoom)
    transform.set(withTiming({ ...target }, VIEWER_TIMING))
  }

  const applyZoom = useEffectEvent(() => {
    const viewportCenter = { x: viewportSize.width / 2, y: viewportSize.height / 2 }
    animateTo(
      focusPoint
        ? centerOnPoint(zoom, focusPoint, layout)
        : zoomAroundPoint(transform.get(), zoom, viewportCenter, layout),
    )
  })
  useEffect(() => {
    if (targetZoom.get() !== zoom) applyZoom()
  }, [zoom, targetZoom])
  useEffect(() => {
    applyZoom()
  }, [focusPoint?.x, focusPoint?.y, viewportSize.width, viewportSize.height])

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      const current = transform.get()
      const focalPoint = { x: event.focalX, y: event.focalY }
      const next = zoomAroundPoint(current, current.zoom * event.scaleChange, focalPoint, layout)
      transform.set(next)
      targetZoom.set(next.zoom)
    })
    .onEnd(() => scheduleOnRN(onZoomChange, targetZoom.get()))

  const pan = Gesture.Pan()
    .minDistance(PAN_THRESHOLD)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onChange((event) => {
      const current = transform.get()
      const x = current.x + swipeDistance.get() + event.changeX
      const y = current.y + event.changeY
      // Writing the transform cancels a running zoom animation, so the drag takes its target.
      const next = clampTransform({ zoom: targetZoom.get(), x, y }, layout)
      transform.set(next)
      swipeDistance.set(event.numberOfPointers > 1 ? 0 : x - next.x)
      onSwipe(swipeDistance.get())
    })
    .onEnd((event) => {
      const current = transform.get()
      const x = current.x + event.velocityX * MOMENTUM_SECONDS
      const y = current.y + event.velocityY * MOMENTUM_SECONDS
      animateTo(clampTransform({ zoom: targetZoom.get(), x, y }, layout))
      onSwipeEnd(swipeDistance.get(), event.velocityX)
      swipeDistance.set(0)
    })

  const doubleTap = Gesture.Tap()
    .enabled(isDoubleTapEnabled)
    .numberOfTaps(2)
    .maxDistance(2 * PAN_THRESHOLD)
    .onEnd((event) => {
      const nextZoom = targetZoom.get() > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM
      animateTo(zoomAroundPoint(transform.get(), nextZoom, event, layout))
      scheduleOnRN(onZoomChange, nextZoom)
    })

  return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap), transform }
}
