import { clamp, type Point, type Rectangle, type Size } from './geometry'

// The proportions are those of the appearance streams that the server writes, in PDF points; see
// docs/signature-format.md.
const PADDING_RATIO = 0.06
const MIN_CAPTIONED_SIZE: Size = { width: 90, height: 32 }
const MIN_QR_SIDE = 32
const MAX_QR_SIDE = 72
const MIN_CAPTION_FONT_SIZE = 4.5
const MAX_CAPTION_FONT_SIZE = 7
const LINE_HEIGHT_RATIO = 1.25
const MAX_DATE_FONT_SIZE = 12

/** React Native cannot measure text before drawing it, so widths come from this average, in em. */
const AVERAGE_GLYPH_WIDTH = 0.56

export interface StampCaption {
  label: string
  signerName: string
  timeText: string
}

/** `y` is the baseline. */
export interface TextLine extends Point {
  text: string
  fontSize: number
}

export interface StampLayout {
  qrCode: Rectangle | null
  signature: Rectangle
  captionLines: TextLine[]
}

function getPadding({ width, height }: Size): number {
  return PADDING_RATIO * Math.min(width, height)
}

function fitFontSize(text: string, maxFontSize: number, availableWidth: number): number {
  return Math.min(maxFontSize, availableWidth / (text.length * AVERAGE_GLYPH_WIDTH))
}

/** Arranges the QR code, the signature and the caption in a field of `size`, in PDF points. */
export function computeStampLayout(size: Size, caption: StampCaption): StampLayout {
  const padding = getPadding(size)
  const hasCaption =
    size.width >= MIN_CAPTIONED_SIZE.width && size.height >= MIN_CAPTIONED_SIZE.height
  const innerHeight = size.height - 2 * padding
  const qrSide = Math.min(innerHeight, 0.3 * size.width, MAX_QR_SIDE)
  const hasQrCode = hasCaption && qrSide >= MIN_QR_SIDE
  const x = hasQrCode ? 2 * padding + qrSide : padding
  const width = size.width - padding - x

  const fontSize = clamp(0.1 * size.height, MIN_CAPTION_FONT_SIZE, MAX_CAPTION_FONT_SIZE)
  const lineHeight = LINE_HEIGHT_RATIO * fontSize
  const nameAndTime = `${caption.signerName} · ${caption.timeText}`
  const detailTexts =
    fitFontSize(nameAndTime, fontSize, width) >= MIN_CAPTION_FONT_SIZE
      ? [nameAndTime]
      : [caption.signerName, caption.timeText]
  const texts = hasCaption ? [caption.label, ...detailTexts] : []
  const signatureHeight = innerHeight - texts.length * lineHeight

  return {
    qrCode: hasQrCode
      ? { x: padding, y: (size.height - qrSide) / 2, width: qrSide, height: qrSide }
      : null,
    signature: { x, y: padding, width, height: signatureHeight },
    captionLines: texts.map((text, index) => ({
      text,
      x,
      y: padding + signatureHeight + index * lineHeight + fontSize,
      fontSize: fitFontSize(text, fontSize, width),
    })),
  }
}

/** Centers `text` in a date field of `size`, in PDF points. `x` is the middle of the line. */
export function computeDateLine(size: Size, text: string): TextLine {
  const maxFontSize = Math.min(0.6 * size.height, MAX_DATE_FONT_SIZE)
  const fontSize = fitFontSize(text, maxFontSize, size.width - 2 * getPadding(size))
  return { text, fontSize, x: size.width / 2, y: size.height / 2 + 0.36 * fontSize }
}
