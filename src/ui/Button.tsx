import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'
import { tv, type VariantProps } from 'tailwind-variants'

import { type ColorToken, useTheme } from '@/theme'

import { DisabledReason } from './DisabledReason'
import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

const buttonStyles = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-2xl active:opacity-70',
  variants: {
    variant: {
      primary: 'bg-accent',
      secondary: 'bg-surface-muted',
      tonal: 'bg-accent-subtle',
      danger: 'bg-danger',
      dangerTonal: 'bg-danger-subtle',
      text: '',
    },
    size: {
      large: 'min-h-14 px-4 py-2',
      medium: 'min-h-12 px-4 py-2',
      small: 'min-h-11 min-w-11 rounded-xl px-3 py-1',
    },
    isInactive: { true: 'bg-surface-muted' },
  },
  compoundVariants: [{ variant: 'text', isInactive: true, class: 'bg-transparent' }],
})

type ButtonVariant = NonNullable<VariantProps<typeof buttonStyles>['variant']>

const contentColors: Record<ButtonVariant, ColorToken> = {
  primary: 'onAccent',
  secondary: 'foreground',
  tonal: 'accent',
  danger: 'onAccent',
  dangerTonal: 'danger',
  text: 'accent',
}

type ButtonProps = Pick<VariantProps<typeof buttonStyles>, 'variant' | 'size'> & {
  label: string
  onPress: () => void
  icon?: IconComponent
  /** Shows a spinner in place of the icon, and ignores presses. */
  isLoading?: boolean
  isDisabled?: boolean
  /** Disables the button, and is shown above it. */
  disabledReason?: string | null
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  className?: string
  testID?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  accessibilityLabel = label,
  className,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const isInactive = isDisabled || Boolean(disabledReason)
  const contentColor = isInactive ? 'foregroundMuted' : contentColors[variant]

  return (
    <View className={className}>
      {disabledReason ? <DisabledReason text={disabledReason} className="mb-3" /> : null}
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isInactive || isLoading}
        onPress={() => onPress()}
        testID={testID}
        className={buttonStyles({ variant, size, isInactive })}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
        {!isLoading && icon && (
          <Icon icon={icon} color={contentColor} size={size === 'small' ? 18 : 20} />
        )}
        <Text
          variant={size === 'large' && variant !== 'text' ? 'subheading' : 'label'}
          className="shrink text-center"
          style={{ color: colors[contentColor] }}
        >
          {label}
        </Text>
      </Pressable>
    </View>
  )
}
