import { InfoIcon } from 'phosphor-react-native/src/icons/Info'
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { type Tone, toneTokens } from '@/theme'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'
import { toneBackgroundClasses } from './toneClasses'
import { useAlertAnnouncement } from './useAlertAnnouncement'

const bannerStyles = tv({
  base: 'flex-row gap-2.5 rounded-2xl px-4 py-3',
  variants: { tone: toneBackgroundClasses },
})

type BannerProps = {
  tone?: Tone
  icon?: IconComponent
  title?: string
  message: string
  actionLabel?: string
  onAction?: () => void
  className?: string
}

/** An inline notice. Screen readers announce one with the `danger` tone as an alert. */
export function Banner({
  tone = 'accent',
  icon = tone === 'danger' ? WarningCircleIcon : InfoIcon,
  title,
  message,
  actionLabel,
  onAction,
  className,
}: BannerProps): ReactElement {
  useAlertAnnouncement(tone === 'danger' ? message : null)
  return (
    <View className={bannerStyles({ tone, className })}>
      <Icon icon={icon} color={toneTokens[tone].foreground} />
      <View className="flex-1">
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          className="gap-0.5"
        >
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text color={title ? 'foreground' : tone} className={title ? undefined : 'font-medium'}>
            {message}
          </Text>
        </View>
        {actionLabel && onAction ? (
          <Pressable
            role="button"
            onPress={() => onAction()}
            className="-mb-2.5 -mt-1 min-h-11 justify-center active:opacity-60"
          >
            <Text color={tone} className="font-bold underline">
              {actionLabel}
            </Text>
          </Pressable>
        ) : null}
      </View>
    </View>
  )
}
