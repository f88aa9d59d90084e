import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { useTheme } from '@/theme'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

const segmentedStyles = tv({
  slots: {
    group: 'flex-row rounded-2xl bg-surface-muted p-1',
    segment:
      'min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-xl px-2 py-1 active:opacity-60',
  },
  variants: {
    isSelected: { true: { segment: 'bg-surface' } },
    colorScheme: { light: {}, dark: {} },
  },
  // The selected segment is lighter than its track in both color schemes.
  compoundVariants: [{ isSelected: true, colorScheme: 'dark', class: { segment: 'bg-border' } }],
})

type SegmentedControlProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string
  options: { value: Value; label: string; icon?: IconComponent }[]
  value: Value
  onChange: (value: Value) => void
  className?: string
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const { colorScheme } = useTheme()
  const styles = segmentedStyles()
  return (
    <View role="radiogroup" aria-label={label} className={styles.group({ className })}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={styles.segment({ isSelected, colorScheme })}
          >
            {option.icon && (
              <Icon
                icon={option.icon}
                size={18}
                color={isSelected ? 'foreground' : 'foregroundMuted'}
              />
            )}
            <Text
              variant="label"
              color={isSelected ? 'foreground' : 'muted'}
              className="shrink text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
