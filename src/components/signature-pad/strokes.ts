import { clamp, type Point, type Size } from '@/components/page-viewer/geometry'

export type StrokePoint = [x: number, y: number]
export type Stroke = StrokePoint[]

/** Strokes are stored in this coordinate space, so they survive a change of the pad's size. */
export const PAD_SIZE: Size = { width: 600, height: 340 }

/** The diagonal below which the strokes are an accidental touch, in pad units. */
const MIN_SIGNATURE_DIAGONAL = 40

/** Converts a touch on a pad of `layoutSize` to whole pad units inside `PAD_SIZE`. */
export function convertToPadPoint(touch: Point, layoutSize: Size): StrokePoint {
  'worklet'
  const scale = PAD_SIZE.width / layoutSize.width
  return [
    clamp(Math.round(touch.x * scale), 0, PAD_SIZE.width),
    clamp(Math.round(touch.y * scale), 0, PAD_SIZE.height),
  ]
}

/** Builds SVG path data of quadratic curves through the segment midpoints. One point is a dot. */
export function buildStrokePath(stroke: Stroke): string {
  'worklet'
  let path = ''
  let previous: StrokePoint | undefined
  for (const point of stroke) {
    path += previous
      ? `Q${previous[0]} ${previous[1]} ${(previous[0] + point[0]) / 2} ${(previous[1] + point[1]) / 2}`
      : `M${point[0]} ${point[1]}`
    previous = point
  }
  return previous ? `${path}L${previous[0]} ${previous[1]}` : ''
}

export function isLargeEnough(strokes: Stroke[]): boolean {
  const points = strokes.flat()
  if (points.length === 0) return false
  const measureExtent = (axis: 0 | 1): number => {
    const values = points.map((point) => point[axis])
    return Math.max(...values) - Math.min(...values)
  }
  return Math.hypot(measureExtent(0), measureExtent(1)) >= MIN_SIGNATURE_DIAGONAL
}
