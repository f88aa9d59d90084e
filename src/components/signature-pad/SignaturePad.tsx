import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated'
import Svg, { G, Line, Path } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point, Size } from '@/components/page-viewer/geometry'
import { PAPER_PALETTE } from '@/components/page-viewer/paper'
import { SIGNATURE_INK_COLOR } from '@/theme'
import { Text } from '@/ui'

import { buildStrokePath, convertToPadPoint, PAD_SIZE, type Stroke } from './strokes'

const AnimatedPath = Animated.createAnimatedComponent(Path)

// In pad units.
const STROKE_WIDTH = 5
const BASELINE_Y = 260
const BASELINE_INSET = 44

interface SignaturePadProps {
  /** On screen, with the aspect ratio of `PAD_SIZE`. */
  size: Size
  strokes: Stroke[]
  onStrokeEnd: (stroke: Stroke) => void
}

/** A drawing surface. The stroke under the finger is drawn on the UI thread. */
export function SignaturePad({ size, strokes, onStrokeEnd }: SignaturePadProps): ReactElement {
  const { t } = useTranslation('signature')
  const activeStroke = useSharedValue<Stroke>([])
  const isDrawing = useSharedValue(false)
  const activePathProps = useAnimatedProps(() => ({ d: buildStrokePath(activeStroke.get()) }))

  // A finished stroke stays on the active path until React has drawn it, so that it does not blink.
  useEffect(() => {
    if (!isDrawing.get()) activeStroke.set([])
  }, [strokes, activeStroke, isDrawing])

  const addPoint = (touch: Point): void => {
    'worklet'
    activeStroke.set([...activeStroke.get(), convertToPadPoint(touch, size)])
  }
  const pan = Gesture.Pan()
    .withTestId('signature-pad')
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      isDrawing.set(true)
      activeStroke.set([convertToPadPoint(event, size)])
    })
    .onUpdate(addPoint)
    .onFinalize(() => {
      if (isDrawing.get()) scheduleOnRN(onStrokeEnd, activeStroke.get())
      isDrawing.set(false)
    })

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('pad')}
        className="items-center justify-end rounded-3xl border border-border bg-white"
        style={size}
      >
        <View className="pointer-events-none absolute inset-0">
          <Svg width="100%" height="100%" viewBox={`0 0 ${PAD_SIZE.width} ${PAD_SIZE.height}`}>
            <Line
              x1={BASELINE_INSET}
              x2={PAD_SIZE.width - BASELINE_INSET}
              y1={BASELINE_Y}
              y2={BASELINE_Y}
              stroke={PAPER_PALETTE.border}
              strokeWidth={2}
            />
            <G
              fill="none"
              stroke={SIGNATURE_INK_COLOR}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path d={strokes.map(buildStrokePath).join('')} />
              <AnimatedPath animatedProps={activePathProps} />
            </G>
          </Svg>
        </View>
        {strokes.length === 0 && (
          <Text
            variant="caption"
            className="pointer-events-none mb-3"
            style={{ color: PAPER_PALETTE.foregroundMuted }}
          >
            {t('padHint')}
          </Text>
        )}
      </View>
    </GestureDetector>
  )
}
