export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

export type Rectangle = Point & Size

/** Limits `value` to `[minimum, maximum]`. `maximum` wins when the range is empty. */
export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet'
  return Math.min(Math.max(value, minimum), maximum)
}

/** Returns the largest size with the aspect ratio of `content` that fits in `container`. */
export function fitSize(content: Size, container: Size): Size {
  'worklet'
  const scale = Math.min(container.width / content.width, container.height / content.height)
  return { width: content.width * scale, height: content.height * scale }
}

/** Converts a point on a page of `pageSize` to fractions of that page. */
export function convertToPageFraction(point: Point, pageSize: Size): Point {
  'worklet'
  return { x: point.x / pageSize.width, y: point.y / pageSize.height }
}

/** Converts `bounds`, in page fractions, to an absolute-position style on a page of `pageSize`. */
export function convertToLayout(
  bounds: Rectangle,
  pageSize: Size,
): Size & { left: number; top: number } {
  'worklet'
  return {
    left: bounds.x * pageSize.width,
    top: bounds.y * pageSize.height,
    width: bounds.width * pageSize.width,
    height: bounds.height * pageSize.height,
  }
}

/** Reads the bounds of a field or an existing signature from the API's `x`, `y`, `w` and `h`. */
export function getBounds({ x, y, w, h }: Point & { w: number; h: number }): Rectangle {
  return { x, y, width: w, height: h }
}

export function getCenter(bounds: Rectangle): Point {
  return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 }
}

/** Rectangles that only share an edge do not intersect. */
export function hasIntersection(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  )
}
