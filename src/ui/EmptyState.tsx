import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import type { Tone } from '@/theme'

import { Button } from './Button'
import type { IconComponent } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

const emptyStateStyles = tv({ base: 'grow items-center justify-center gap-2 px-4 py-6' })

type EmptyStateProps = {
  illustration?: ReactNode
  /** Shown in a tile when there is no `illustration`. */
  icon?: IconComponent
  tone?: Tone
  title: string
  message?: string
  actionLabel?: string
  onAction?: () => void
  isActionLoading?: boolean
  className?: string
  /** Shown last, for example a secondary action. */
  children?: ReactNode
}

export function EmptyState({
  illustration,
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  isActionLoading,
  className,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className={emptyStateStyles({ className })}>
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} size="large" />)}
      <Text variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {actionLabel && onAction ? (
        <Button
          label={actionLabel}
          onPress={onAction}
          isLoading={isActionLoading}
          className="mt-4 self-stretch"
        />
      ) : null}
      {children}
    </View>
  )
}
