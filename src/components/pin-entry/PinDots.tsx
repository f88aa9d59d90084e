import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated'
import { tv } from 'tailwind-variants'

import { PIN_LENGTH } from '@/core/pin'

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0]
const SHAKE_STEP_MS = 55

const dotStyles = tv({
  base: 'h-4 w-4 rounded-full',
  variants: { isFilled: { true: 'bg-accent', false: 'bg-border' } },
})

interface PinDotsProps {
  enteredCount: number
  /** The dots shake each time this count grows. */
  failureCount: number
}

export function PinDots({ enteredCount, failureCount }: PinDotsProps): ReactElement {
  const { t } = useTranslation('pin')
  const offset = useSharedValue(0)
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  useEffect(() => {
    if (failureCount === 0) return
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))),
    )
  }, [failureCount, offset])

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={t('entry.progress', { enteredCount, length: PIN_LENGTH })}
        aria-live="polite"
        className="flex-row justify-center gap-4"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} className={dotStyles({ isFilled: index < enteredCount })} />
        ))}
      </View>
    </Animated.View>
  )
}
