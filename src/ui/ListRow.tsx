import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { useTheme } from '@/theme'

import { Icon, type IconComponent } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

const rowStyles = tv({
  base: 'min-h-13 flex-row items-center gap-3 py-2',
  variants: { isPressable: { true: 'active:opacity-60' } },
})

export type ListRowProps = {
  title: string
  description?: string | null
  icon?: IconComponent
  /** Replaces `icon`, for example with an Avatar. */
  leading?: ReactNode
  /** The current setting, shown at the end. */
  value?: string
  /** Replaces the caret of a pressable row; null removes it. */
  trailing?: ReactNode
  onPress?: () => void
  isDestructive?: boolean
  isDisabled?: boolean
  isLoading?: boolean
  className?: string
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  isLoading = false,
  className,
}: ListRowProps): ReactElement {
  const { colors } = useTheme()
  const enabledTitleColor = isDestructive ? 'danger' : 'foreground'
  const caret = onPress && <Icon icon={CaretRightIcon} color="foregroundMuted" size={16} />
  const accessory = trailing === undefined ? caret : trailing
  const rowClassName = rowStyles({ isPressable: Boolean(onPress), className })

  const content = (
    <>
      {leading}
      {icon && (
        <IconTile
          icon={icon}
          size="small"
          tone={isDestructive && !isDisabled ? 'danger' : 'neutral'}
          className={isDisabled ? 'opacity-50' : undefined}
        />
      )}
      <View className="flex-1">
        <Text variant="label" color={isDisabled ? 'muted' : enabledTitleColor}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {isLoading ? <ActivityIndicator aria-hidden color={colors.accent} /> : accessory}
    </>
  )

  return onPress ? (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={rowClassName}
    >
      {content}
    </Pressable>
  ) : (
    <View className={rowClassName}>{content}</View>
  )
}
