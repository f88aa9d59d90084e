import type { FieldType } from '@/api/types'
import { clamp, type Point, type Rectangle, type Size } from '@/components/page-viewer/geometry'

/** Width of an A4 page in PDF points. */
const REFERENCE_PAGE_WIDTH = 595

/** The server refuses a side below 0.01 of the page, which matters on a long till receipt. */
const MIN_SIDE_FRACTION = 0.011

/** In PDF points on an A4 page. The signature size has room for the QR code and the caption. */
const DEFAULT_SIZES: Record<FieldType, Size> = {
  signature: { width: 200, height: 80 },
  date: { width: 140, height: 36 },
}
const MINIMUM_SIZES: Record<FieldType, Size> = {
  signature: { width: 48, height: 24 },
  date: { width: 60, height: 16 },
}

/** Scales by the page's shorter side, because scanners often write pixels as the page size. */
function convertToFractionalSize(referenceSize: Size, pageSize: Size): Size {
  const scale = Math.min(pageSize.width, pageSize.height) / REFERENCE_PAGE_WIDTH
  return {
    width: Math.max(MIN_SIDE_FRACTION, (referenceSize.width * scale) / pageSize.width),
    height: Math.max(MIN_SIDE_FRACTION, (referenceSize.height * scale) / pageSize.height),
  }
}

/** Returns the smallest size of a field, in fractions of a page of `pageSize`. */
export function getMinimumSize(type: FieldType, pageSize: Size): Size {
  return convertToFractionalSize(MINIMUM_SIZES[type], pageSize)
}

/** Moves `bounds` by `offset`, stopping at the page's edges. All values are page fractions. */
export function moveBounds(bounds: Rectangle, offset: Point): Rectangle {
  'worklet'
  return {
    x: clamp(bounds.x + offset.x, 0, 1 - bounds.width),
    y: clamp(bounds.y + offset.y, 0, 1 - bounds.height),
    width: bounds.width,
    height: bounds.height,
  }
}

/**
 * Moves the bottom right corner of `bounds` by `offset`, between `minimumSize` and the page's
 * edges. All values are page fractions.
 */
export function resizeBounds(bounds: Rectangle, offset: Point, minimumSize: Size): Rectangle {
  'worklet'
  return {
    x: bounds.x,
    y: bounds.y,
    width: clamp(bounds.width + offset.x, minimumSize.width, 1 - bounds.x),
    height: clamp(bounds.height + offset.y, minimumSize.height, 1 - bounds.y),
  }
}

/** Returns the bounds of a new field around `center`, in fractions of a page of `pageSize`. */
export function createBounds(type: FieldType, center: Point, pageSize: Size): Rectangle {
  const size = convertToFractionalSize(DEFAULT_SIZES[type], pageSize)
  return moveBounds({ ...center, ...size }, { x: -size.width / 2, y: -size.height / 2 })
}
