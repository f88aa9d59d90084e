import type { ReactElement } from 'react'
import Svg from 'react-native-svg'

import type { SignatureImage } from '@/api/types'

import { SignatureInk } from './SignatureInk'

/** A stored signature, centered in its parent. The parent needs a size and a white background. */
export function SignaturePreview({ image }: { image: SignatureImage }): ReactElement {
  const { width, height } = image
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <SignatureInk image={image} area={{ x: 0, y: 0, width, height }} alignment="center" />
    </Svg>
  )
}
