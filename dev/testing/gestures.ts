import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import type { Point, Size } from '@/components/page-viewer/geometry'

/** The size on screen of an A4 page in the viewport of `layOutViewer`. */
export const PAGE_LAYOUT_SIZE = { width: 357, height: 505.2 }

export async function layOut(testID: string, size: Size) {
  fireEvent(await screen.findByTestId(testID), 'layout', { nativeEvent: { layout: size } })
}

/** Waits for the page viewer, and gives it a size: Jest runs no layout pass. */
export async function layOutViewer() {
  await layOut('page-viewport', { width: 389, height: 600 })
}

/** Gesture Handler takes the callbacks of a render in an immediate, so this waits for one. */
export async function findGesture(gestureTestId: string) {
  await act(() => new Promise((resolve) => setImmediate(resolve)))
  return getByGestureTestId(gestureTestId)
}

export async function tap(gestureTestId: string, point: Point) {
  const gesture = await findGesture(gestureTestId)
  await act(async () => fireGestureHandler(gesture, [point]))
}

/** Drags through `points`, which serve as both view and screen coordinates. */
export async function drag(gestureTestId: string, points: Point[]) {
  const events = points.map(({ x, y }) => ({ x, y, absoluteX: x, absoluteY: y }))
  const gesture = await findGesture(gestureTestId)
  await act(async () =>
    fireGestureHandler(gesture, [
      { ...events[0], state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: State.END },
    ]),
  )
}
