import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { tv } from 'tailwind-variants'

import { ListRow, type ListRowProps } from './ListRow'

const THUMB_TRAVEL = 20
const THUMB_DURATION_MS = 150

const trackStyles = tv({
  base: 'h-8 w-13 rounded-full p-1',
  variants: {
    value: { true: 'bg-accent', false: 'bg-foreground-muted' },
    isDisabled: { true: 'opacity-40' },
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
          <View className={trackStyles({ value, isDisabled })}>
            <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
              <View className="h-6 w-6 rounded-full bg-white" />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  )
}
