import fc from 'fast-check'

import { computeDateLine, computeStampLayout } from './stampLayout'

const caption = {
  label: 'Signed electronically',
  signerName: 'Sukarni',
  timeText: '10 Jan 2027 09:29 WIB',
}

describe('computeStampLayout', () => {
  it('shows the QR code and two caption lines in a field of the default size', () => {
    const layout = computeStampLayout({ width: 200, height: 80 }, caption)

    expect(layout.qrCode).toEqual({ x: 4.8, y: 10, width: 60, height: 60 })
    expect(layout.captionLines.map((line) => line.text)).toEqual([
      'Signed electronically',
      'Sukarni · 10 Jan 2027 09:29 WIB',
    ])
  })

  it('shows only the signature in a small field', () => {
    const layout = computeStampLayout({ width: 80, height: 30 }, caption)

    expect(layout).toMatchObject({ qrCode: null, captionLines: [] })
  })

  it('gives a long name its own line', () => {
    const signerName = 'Dr. Ir. H. Budi Santoso, S.T., M.M.'

    const layout = computeStampLayout({ width: 200, height: 80 }, { ...caption, signerName })

    expect(layout.captionLines.map((line) => line.text)).toContain(signerName)
  })

  it('leaves room for the signature inside a field of any size', () => {
    const sides = fc.double({ min: 10, max: 900, noNaN: true })
    fc.assert(
      fc.property(sides, sides, (width, height) => {
        const { signature } = computeStampLayout({ width, height }, caption)

        expect(Math.min(signature.width, signature.height)).toBeGreaterThan(0)
        expect(signature.x + signature.width).toBeLessThan(width)
        expect(signature.y + signature.height).toBeLessThan(height)
      }),
      { seed: 20270110, numRuns: 500 },
    )
  })
})

describe('computeDateLine', () => {
  it('shrinks the date to fit a narrow field', () => {
    const wideLine = computeDateLine({ width: 140, height: 36 }, '10 Januari 2027')
    const narrowLine = computeDateLine({ width: 60, height: 36 }, '10 Januari 2027')

    expect(wideLine.fontSize).toBe(12)
    expect(narrowLine.fontSize).toBeLessThan(7)
  })
})
