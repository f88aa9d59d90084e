import type { ReactElement, ReactNode } from 'react'
import { Pressable } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

const chipStyles = tv({
  base: 'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full bg-surface px-4 active:opacity-60',
  variants: { isSelected: { true: 'bg-foreground' }, hasLeading: { true: 'gap-2 pl-1.5' } },
})

type ChipProps = {
  label: string
  onPress: () => void
  /** Shown after the label when it is above zero. */
  count?: number
  icon?: IconComponent
  leading?: ReactNode
  trailing?: ReactNode
  /** Makes the chip a tab, whose parent needs the `tablist` role. Without it, it is a button. */
  isSelected?: boolean
  accessibilityLabel?: string
  className?: string
}

export function Chip({
  label,
  onPress,
  count = 0,
  icon,
  leading,
  trailing,
  isSelected,
  accessibilityLabel,
  className,
}: ChipProps): ReactElement {
  const isTab = isSelected !== undefined
  const unselectedColor = isTab ? 'muted' : 'foreground'
  const textColor = isSelected ? 'inverse' : unselectedColor

  return (
    <Pressable
      role={isTab ? 'tab' : 'button'}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={chipStyles({ isSelected, hasLeading: Boolean(leading), className })}
    >
      {leading}
      {icon && <Icon icon={icon} size={18} color={isSelected ? 'background' : 'foreground'} />}
      <Text variant="label" color={textColor} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {count > 0 && <Text color={textColor}>{count}</Text>}
      {trailing}
    </Pressable>
  )
}
