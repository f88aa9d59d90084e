import { type ReactElement, type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { tv } from 'tailwind-variants'

const PULSE_DURATION_MS = 800
const PULSE_MIN_OPACITY = 0.55

const skeletonStyles = tv({ slots: { block: 'rounded-lg bg-surface-muted', group: 'gap-3' } })()

/** One placeholder block, sized by `className`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={skeletonStyles.block({ className })} />
}

/** The placeholder of a ListRow with an avatar and a description. */
export function ListRowSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-2">
      <Skeleton className="h-10 w-10 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    </View>
  )
}

type SkeletonGroupProps = { className?: string; children: ReactNode }

/** Pulses its Skeleton blocks together, and presents them to screen readers as "Loading". */
export function SkeletonGroup({ className, children }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation('ui')
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    )
  }, [opacity])

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className={skeletonStyles.group({ className })}>{children}</View>
    </Animated.View>
  )
}
