import fc from 'fast-check'

import {
  convertToLayout,
  convertToPageFraction,
  fitSize,
  getCenter,
  type Rectangle,
} from '@/components/page-viewer/geometry'

import { createBounds, getMinimumSize, moveBounds, resizeBounds } from './fieldGeometry'

const PARAMETERS = { seed: 20270110, numRuns: 1000 }
const SERVER_MIN_SIDE_FRACTION = 0.01
const A4 = { width: 595, height: 842 }

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true })
const points = (min: number, max: number) =>
  fc.record({ x: between(min, max), y: between(min, max) })
const sizes = (min: number, max: number) =>
  fc.record({ width: between(min, max), height: between(min, max) })
const newFields = fc
  .record({
    type: fc.constantFrom('signature' as const, 'date' as const),
    center: points(0, 1),
    pageSize: sizes(3, 14400),
  })
  .map((field) => ({ ...field, bounds: createBounds(field.type, field.center, field.pageSize) }))

function expectInsidePage({ x, y, width, height }: Rectangle) {
  expect(Math.min(x, y)).toBeGreaterThanOrEqual(0)
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(SERVER_MIN_SIDE_FRACTION)
  expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1)
}

describe('createBounds', () => {
  it('centers the field on the tap', () => {
    const center = getCenter(createBounds('signature', { x: 0.4, y: 0.7 }, A4))

    expect(center).toEqual({ x: expect.closeTo(0.4), y: expect.closeTo(0.7) })
  })

  it('stays inside a page of any size, wherever it is tapped', () => {
    fc.assert(
      fc.property(newFields, ({ bounds }) => expectInsidePage(bounds)),
      PARAMETERS,
    )
  })

  it('gives a signature field the same proportions on any ordinary page', () => {
    fc.assert(
      fc.property(sizes(300, 3000), (pageSize) => {
        const bounds = createBounds('signature', { x: 0.5, y: 0.5 }, pageSize)

        const { width, height } = convertToLayout(bounds, pageSize)
        expect(width / height).toBeCloseTo(2.5)
      }),
      PARAMETERS,
    )
  })
})

describe('moveBounds', () => {
  it('keeps the size', () => {
    fc.assert(
      fc.property(newFields, points(-2, 2), ({ bounds }, offset) => {
        const { width, height } = bounds
        expect(moveBounds(bounds, offset)).toMatchObject({ width, height })
      }),
      PARAMETERS,
    )
  })
})

describe('resizeBounds', () => {
  it('keeps the top left corner and the minimum size', () => {
    fc.assert(
      fc.property(newFields, points(-2, 2), ({ type, pageSize, bounds }, offset) => {
        const minimumSize = getMinimumSize(type, pageSize)

        const resized = resizeBounds(bounds, offset, minimumSize)

        expect(resized).toMatchObject({ x: bounds.x, y: bounds.y })
        expect(resized.width).toBeGreaterThanOrEqual(minimumSize.width)
        expect(resized.height).toBeGreaterThanOrEqual(minimumSize.height)
      }),
      PARAMETERS,
    )
  })
})

it('keeps a field inside the page through any sequence of moves and resizes', () => {
  const edits = fc.array(fc.record({ isResize: fc.boolean(), offset: points(-1, 1) }))
  fc.assert(
    fc.property(newFields, edits, ({ type, pageSize, bounds }, sequence) => {
      const minimumSize = getMinimumSize(type, pageSize)

      const result = sequence.reduce(
        (current, { isResize, offset }) =>
          isResize ? resizeBounds(current, offset, minimumSize) : moveBounds(current, offset),
        bounds,
      )

      expectInsidePage(result)
    }),
    PARAMETERS,
  )
})

it('shows a field at the same page position on any screen size', () => {
  fc.assert(
    fc.property(newFields, sizes(200, 2000), ({ pageSize, bounds }, screenSize) => {
      const layoutSize = fitSize(pageSize, screenSize)

      const { left, top } = convertToLayout(bounds, layoutSize)

      expect(convertToPageFraction({ x: left, y: top }, layoutSize)).toEqual({
        x: expect.closeTo(bounds.x, 9),
        y: expect.closeTo(bounds.y, 9),
      })
    }),
    PARAMETERS,
  )
})
