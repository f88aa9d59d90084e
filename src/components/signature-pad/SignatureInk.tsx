import type { ReactElement } from 'react'
import { G, Path } from 'react-native-svg'

import type { SignatureImage } from '@/api/types'
import { fitSize, type Rectangle } from '@/components/page-viewer/geometry'
import { SIGNATURE_INK_COLOR } from '@/theme'

interface SignatureInkProps {
  image: SignatureImage
  /** In the units of the enclosing Svg. */
  area: Rectangle
  alignment: 'left' | 'center'
}

/** Draws a stored signature, scaled to fit `area`, inside an Svg. */
export function SignatureInk({ image, area, alignment }: SignatureInkProps): ReactElement {
  const size = fitSize(image, area)
  const x = area.x + (alignment === 'center' ? (area.width - size.width) / 2 : 0)
  const y = area.y + (area.height - size.height) / 2
  const paint =
    image.strokeWidth === null
      ? { fill: SIGNATURE_INK_COLOR }
      : { fill: 'none', stroke: SIGNATURE_INK_COLOR, strokeWidth: image.strokeWidth }

  return (
    <G transform={`translate(${x} ${y}) scale(${size.width / image.width})`}>
      <Path d={image.path} strokeLinecap="round" strokeLinejoin="round" {...paint} />
    </G>
  )
}
