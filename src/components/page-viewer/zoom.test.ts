import fc from 'fast-check'

import { fitSize } from './geometry'
import {
  centerOnPoint,
  clampTransform,
  getPageDelta,
  INITIAL_TRANSFORM,
  MAX_ZOOM,
  MIN_ZOOM,
  PAGE_MARGIN,
  zoomAroundPoint,
} from './zoom'

const PARAMETERS = { seed: 20270110, numRuns: 500 }
const TOLERANCE = 1e-6

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true })
const sizes = (min: number, max: number) =>
  fc.record({ width: between(min, max), height: between(min, max) })
const layouts = fc.tuple(sizes(200, 1400), sizes(72, 5000)).map(([viewportSize, pageSize]) => ({
  viewportSize,
  fittedSize: fitSize(pageSize, {
    width: viewportSize.width - 2 * PAGE_MARGIN.horizontal,
    height: viewportSize.height - 2 * PAGE_MARGIN.vertical,
  }),
}))
const offsets = { x: between(-9000, 9000), y: between(-9000, 9000) }
const phoneLayout = {
  viewportSize: { width: 390, height: 516 },
  fittedSize: { width: 358, height: 500 },
}

describe('clampTransform', () => {
  it('centers a page that is not zoomed', () => {
    fc.assert(
      fc.property(layouts, fc.record(offsets), (layout, offset) => {
        const { x, y } = clampTransform({ zoom: MIN_ZOOM, ...offset }, layout)

        expect(Math.hypot(x, y)).toBeLessThan(TOLERANCE)
      }),
      PARAMETERS,
    )
  })
})

describe('centerOnPoint', () => {
  it('brings any point of the page into the viewport', () => {
    const points = fc.record({ x: between(0, 1), y: between(0, 1) })
    fc.assert(
      fc.property(layouts, between(MIN_ZOOM, MAX_ZOOM), points, (layout, zoom, point) => {
        const { x, y } = centerOnPoint(zoom, point, layout)

        const distanceX = Math.abs(x + (point.x - 0.5) * layout.fittedSize.width * zoom)
        const distanceY = Math.abs(y + (point.y - 0.5) * layout.fittedSize.height * zoom)
        expect(distanceX).toBeLessThanOrEqual(layout.viewportSize.width / 2)
        expect(distanceY).toBeLessThanOrEqual(layout.viewportSize.height / 2)
      }),
      PARAMETERS,
    )
  })
})

describe('zoomAroundPoint', () => {
  it('keeps the content under the focal point in position', () => {
    const focalPoint = { x: 195 + 50, y: 258 - 80 }

    const transform = zoomAroundPoint(INITIAL_TRANSFORM, 2, focalPoint, phoneLayout)

    expect(transform).toEqual({ zoom: 2, x: -50, y: 80 })
  })

  it.each([
    [0.2, MIN_ZOOM],
    [40, MAX_ZOOM],
  ])('limits a zoom of %d to %d', (requestedZoom, expectedZoom) => {
    const { zoom } = zoomAroundPoint(INITIAL_TRANSFORM, requestedZoom, { x: 0, y: 0 }, phoneLayout)

    expect(zoom).toBe(expectedZoom)
  })
})

describe('getPageDelta', () => {
  it.each([
    ['a long drag to the left', -200, 0, 1],
    ['a long drag to the right', 200, 0, -1],
    ['a short fling to the left', -30, -900, 1],
    ['a short, slow drag', -30, -50, 0],
    ['a drag that is flung back', -120, 2000, 0],
    ['a fling inside a zoomed page', 0, -2000, 0],
  ])('handles %s', (_name, distance, velocity, expectedDelta) => {
    expect(getPageDelta(distance, velocity, 390)).toBe(expectedDelta)
  })
})
