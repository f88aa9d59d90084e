import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import { type Tone, toneTokens } from '@/theme'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'
import { toneBackgroundClasses } from './toneClasses'

const statusChipStyles = tv({
  base: 'max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1',
  variants: { tone: toneBackgroundClasses },
})

export type StatusChipProps = { label: string; icon: IconComponent; tone: Tone; className?: string }

/** A status as an icon and a word, so that color is never the only signal. */
export function StatusChip({ label, icon, tone, className }: StatusChipProps): ReactElement {
  return (
    <View className={statusChipStyles({ tone, className })}>
      <Icon icon={icon} color={toneTokens[tone].foreground} size={14} weight="bold" />
      <Text variant="captionStrong" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  )
}
