import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import { tv, type VariantProps } from 'tailwind-variants'

import { Icon, type IconComponent } from './Icon'

const iconButtonStyles = tv({
  base: 'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
  variants: {
    variant: { surface: 'bg-surface', muted: 'bg-surface-muted', accent: 'bg-accent', plain: '' },
    isDisabled: { true: 'opacity-40' },
  },
})

type IconButtonProps = VariantProps<typeof iconButtonStyles> & {
  icon: IconComponent
  /** The accessible name. */
  label: string
  onPress: () => void
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={iconButtonStyles({ variant, isDisabled, className })}
    >
      <Icon icon={icon} color={variant === 'accent' ? 'onAccent' : 'foreground'} />
    </Pressable>
  )
}
