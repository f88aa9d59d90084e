import createQrCode from 'qrcode-generator'
import { type ReactElement, useMemo } from 'react'
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg'

import type { SignatureImage } from '@/api/types'
import { SignatureInk } from '@/components/signature-pad/SignatureInk'
import { fontFamilies, PAPER_COLOR } from '@/theme'

import type { Rectangle, Size } from './geometry'
import { PAPER_PALETTE } from './paper'
import { computeDateLine, computeStampLayout, type StampCaption } from './stampLayout'

const QR_MARGIN_MODULE_COUNT = 2

interface SignatureStampProps {
  /** The field's size in PDF points. */
  size: Size
  image: SignatureImage
  caption: StampCaption
  statusUrl: string | null
}

/** A signed signature field as the signed PDF shows it. Fills its parent. */
export function SignatureStamp({
  size,
  image,
  caption,
  statusUrl,
}: SignatureStampProps): ReactElement {
  const { qrCode, signature, captionLines } = computeStampLayout(size, caption)
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
      {qrCode && statusUrl ? <QrCode area={qrCode} content={statusUrl} /> : null}
      <SignatureInk
        image={image}
        area={signature}
        alignment={captionLines.length > 0 ? 'left' : 'center'}
      />
      {captionLines.map(({ text, ...position }, index) => (
        <SvgText
          key={index}
          {...position}
          fontFamily={fontFamilies.medium}
          fill={index === 0 ? PAPER_PALETTE.foregroundMuted : PAPER_PALETTE.foreground}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  )
}

/** A date field of `size`, in PDF points, as the signed PDF shows it. Fills its parent. */
export function DateStamp({ size, dateText }: { size: Size; dateText: string }): ReactElement {
  const { text, ...position } = computeDateLine(size, dateText)
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
      <SvgText
        {...position}
        textAnchor="middle"
        fontFamily={fontFamilies.medium}
        fill={PAPER_PALETTE.foreground}
      >
        {text}
      </SvgText>
    </Svg>
  )
}

/** Returns path data with one unit per module, and the side length with the margin. */
function buildQrPath(content: string): { path: string; side: number } {
  const qrCode = createQrCode(0, 'M')
  qrCode.addData(content)
  qrCode.make()
  const moduleCount = qrCode.getModuleCount()
  let path = ''
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (!qrCode.isDark(row, column)) continue
      path += `M${column + QR_MARGIN_MODULE_COUNT} ${row + QR_MARGIN_MODULE_COUNT}h1v1h-1z`
    }
  }
  return { path, side: moduleCount + 2 * QR_MARGIN_MODULE_COUNT }
}

function QrCode({ area, content }: { area: Rectangle; content: string }): ReactElement {
  const { path, side } = useMemo(() => buildQrPath(content), [content])
  return (
    <G transform={`translate(${area.x} ${area.y}) scale(${area.width / side})`}>
      <Rect width={side} height={side} fill={PAPER_COLOR} />
      <Path d={path} fill={PAPER_PALETTE.foreground} />
    </G>
  )
}
