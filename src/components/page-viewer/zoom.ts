import { clamp, type Point, type Size } from './geometry'

export const MIN_ZOOM = 1
export const MAX_ZOOM = 3

/** Space between a page edge and the viewport edge, in points. */
export const PAGE_MARGIN = { horizontal: 16, vertical: 8 }

const FLING_PROJECTION_SECONDS = 0.15
const PAGE_CHANGE_THRESHOLD_RATIO = 0.25

/** A page's scale, and the offset of its center from the viewport's center in points. */
export interface PageTransform extends Point {
  zoom: number
}

export const INITIAL_TRANSFORM: PageTransform = { zoom: MIN_ZOOM, x: 0, y: 0 }

export interface ViewerLayout {
  viewportSize: Size
  /** The page's size at zoom 1. */
  fittedSize: Size
}

/** Limits the offset so that no page edge moves further into the viewport than `PAGE_MARGIN`. */
export function clampTransform(transform: PageTransform, layout: ViewerLayout): PageTransform {
  'worklet'
  const { zoom } = transform
  const overflowWidth = layout.fittedSize.width * zoom - layout.viewportSize.width
  const overflowHeight = layout.fittedSize.height * zoom - layout.viewportSize.height
  const maxX = Math.max(0, overflowWidth / 2 + PAGE_MARGIN.horizontal)
  const maxY = Math.max(0, overflowHeight / 2 + PAGE_MARGIN.vertical)
  return { zoom, x: clamp(transform.x, -maxX, maxX), y: clamp(transform.y, -maxY, maxY) }
}

/** Zooms so that the content under `focalPoint`, in viewport coordinates, stays under it. */
export function zoomAroundPoint(
  transform: PageTransform,
  requestedZoom: number,
  focalPoint: Point,
  layout: ViewerLayout,
): PageTransform {
  'worklet'
  const zoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM)
  const ratio = zoom / transform.zoom
  const focalX = focalPoint.x - layout.viewportSize.width / 2
  const focalY = focalPoint.y - layout.viewportSize.height / 2
  return clampTransform(
    {
      zoom,
      x: focalX + (transform.x - focalX) * ratio,
      y: focalY + (transform.y - focalY) * ratio,
    },
    layout,
  )
}

/** Moves `pagePoint`, in page fractions, as near to the viewport's center as the edges allow. */
export function centerOnPoint(zoom: number, pagePoint: Point, layout: ViewerLayout): PageTransform {
  'worklet'
  return clampTransform(
    {
      zoom,
      x: (0.5 - pagePoint.x) * layout.fittedSize.width * zoom,
      y: (0.5 - pagePoint.y) * layout.fittedSize.height * zoom,
    },
    layout,
  )
}

/**
 * Returns the page change (-1, 0 or 1) for a swipe that moved the pager by `distance` points and
 * ended at `velocity` points per second.
 */
export function getPageDelta(distance: number, velocity: number, viewportWidth: number): number {
  'worklet'
  const projectedDistance = distance + velocity * FLING_PROJECTION_SECONDS
  const isPastThreshold = Math.abs(projectedDistance) > viewportWidth * PAGE_CHANGE_THRESHOLD_RATIO
  return isPastThreshold && projectedDistance * distance > 0 ? -Math.sign(distance) : 0
}
