import { buildStrokePath, convertToPadPoint, isLargeEnough, PAD_SIZE } from './strokes'

describe('convertToPadPoint', () => {
  it('gives the same point in portrait and in landscape', () => {
    const portraitPoint = convertToPadPoint({ x: 75, y: 85 }, { width: 300, height: 170 })
    const landscapePoint = convertToPadPoint({ x: 112.5, y: 127.5 }, { width: 450, height: 255 })

    expect(portraitPoint).toEqual([150, 170])
    expect(landscapePoint).toEqual(portraitPoint)
  })

  it('keeps a touch that leaves the pad on its edge', () => {
    const point = convertToPadPoint({ x: -20, y: 900 }, { width: 300, height: 170 })

    expect(point).toEqual([0, PAD_SIZE.height])
  })
})

describe('buildStrokePath', () => {
  it('draws a single point as a dot', () => {
    expect(buildStrokePath([[4, 6]])).toBe('M4 6L4 6')
  })

  it('curves through the midpoints and ends at the last point', () => {
    expect(
      buildStrokePath([
        [0, 0],
        [10, 20],
      ]),
    ).toBe('M0 0Q0 0 5 10L10 20')
  })
})

describe('isLargeEnough', () => {
  it('rejects an accidental touch', () => {
    expect(
      isLargeEnough([
        [
          [100, 100],
          [103, 102],
        ],
      ]),
    ).toBe(false)
  })

  it('measures all strokes together', () => {
    expect(isLargeEnough([[[100, 100]], [[200, 120]]])).toBe(true)
  })
})
