import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import { type Tone, toneTokens } from '@/theme'

import { Icon, type IconComponent } from './Icon'
import { toneBackgroundClasses } from './toneClasses'

const ICON_SIZES = { small: 18, medium: 24, large: 32 }

const tileStyles = tv({
  base: 'items-center justify-center',
  variants: {
    tone: toneBackgroundClasses,
    size: {
      small: 'h-9 w-9 rounded-full',
      medium: 'h-12 w-12 rounded-2xl',
      large: 'h-18 w-18 rounded-3xl',
    },
  },
})

type IconTileProps = {
  icon: IconComponent
  tone?: Tone
  size?: keyof typeof ICON_SIZES
  className?: string
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 'medium',
  className,
}: IconTileProps): ReactElement {
  const color = tone === 'neutral' ? 'foreground' : toneTokens[tone].foreground
  return (
    <View className={tileStyles({ tone, size, className })}>
      <Icon icon={icon} color={color} size={ICON_SIZES[size]} />
    </View>
  )
}
