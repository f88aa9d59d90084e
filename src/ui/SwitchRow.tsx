import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { tv } from 'tailwind-variants'

import { ListRow, type ListRowProps } from './ListRow'

const THUMB_TRAVEL = 20
const THUMB_DURATION_MS = 150

const switchStyles = tv({
  slots: { track: 'h-8 w-13 rounded-full border-2 p-0.5', thumb: 'rounded-full' },
  variants: {
    value: {
      true: { track: 'border-accent bg-accent', thumb: 'h-6 w-6 bg-white' },
      false: {
        track: 'border-foreground-muted bg-surface-muted',
        thumb: 'm-1 h-4 w-4 bg-foreground-muted',
      },
    },
    isDisabled: { true: { track: 'opacity-40' } },
  },
})

type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'isDisabled' | 'className'
> & {
  value: boolean
  onValueChange: (value: boolean) => void
}

/** A list row whose whole area toggles its switch. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { title, isDisabled } = rowProps
  const styles = switchStyles({ value, isDisabled })
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }))

  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      className="active:opacity-60"
    >
      <ListRow
        {...rowProps}
        trailing={
          <View className={styles.track()}>
            <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
              <View className={styles.thumb()} />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  )
}
