import { type ReactElement, useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, Ellipse, LinearGradient, Rect, Stop } from 'react-native-svg'

import { CERTIFICATE_GRADIENTS } from '@/theme'

const ROSETTE_SIZE = 280
const ROSETTE_CENTER = ROSETTE_SIZE / 2
const ROSETTE_ANGLES = Array.from({ length: 18 }, (_, index) => index * 10)

/** Fills its parent with the gradient and the guilloche rosette of a security document. */
export function CertificateBackground({ isActive }: { isActive: boolean }): ReactElement {
  const gradientId = useId()
  const [startColor, endColor] = CERTIFICATE_GRADIENTS[isActive ? 'active' : 'inactive']
  return (
    <View aria-hidden className="absolute inset-0" style={{ backgroundColor: startColor }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View className="absolute -right-[84px] -top-[48px]">
        <Svg width={ROSETTE_SIZE} height={ROSETTE_SIZE}>
          {ROSETTE_ANGLES.map((angle) => (
            <Ellipse
              key={angle}
              cx={ROSETTE_CENTER}
              cy={ROSETTE_CENTER}
              rx={ROSETTE_CENTER - 1}
              ry={ROSETTE_CENTER * 0.46}
              transform={`rotate(${angle} ${ROSETTE_CENTER} ${ROSETTE_CENTER})`}
              fill="none"
              stroke="white"
              strokeOpacity={0.14}
            />
          ))}
        </Svg>
      </View>
    </View>
  )
}
