import { type ReactElement, type ReactNode, useEffect } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { palettes } from '@/theme'

const AnimatedPath = Animated.createAnimatedComponent(Path)

// In a 300 by 384 view box. The ring starts at the top and runs clockwise.
const WINDOW = 'M150 14a136 178 0 0 1 0 356a136 178 0 0 1 0-356Z'
const RING = 'M150 4a146 188 0 0 1 0 376a146 188 0 0 1 0-376Z'
const RING_LENGTH = 1054
const ASPECT_RATIO = 300 / 384
const WINDOW_HEIGHT_FRACTION = 0.45
const MAX_HEIGHT = 400

interface FaceOvalProps {
  /** The filled part of the ring, from 0 to 1. */
  fraction: number
  /** The camera preview. */
  children: ReactNode
}

export function FaceOval({ fraction, children }: FaceOvalProps): ReactElement {
  const height = Math.min(
    MAX_HEIGHT,
    Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION),
  )
  const progress = useSharedValue(0)
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }))
  const { background, border, success } = palettes.dark

  useEffect(() => progress.set(withTiming(fraction, { duration: 350 })), [fraction, progress])

  return (
    <View className="self-center" style={{ height, width: Math.round(height * ASPECT_RATIO) }}>
      <View className="absolute inset-1 overflow-hidden bg-surface">{children}</View>
      {/* A mask, because Android does not clip a camera surface to a rounded parent. */}
      <Svg aria-hidden viewBox="0 0 300 384" style={StyleSheet.absoluteFill}>
        <Path d={`M0 0H300V384H0Z ${WINDOW}`} fillRule="evenodd" fill={background} />
        <Path d={RING} fill="none" stroke={border} strokeWidth={6} />
        {fraction > 0 && (
          <AnimatedPath
            d={RING}
            fill="none"
            stroke={success}
            strokeWidth={6}
            strokeLinecap="round"
            strokeDasharray={RING_LENGTH}
            animatedProps={ringProps}
          />
        )}
      </Svg>
    </View>
  )
}
