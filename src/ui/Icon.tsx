import type { Icon as IconComponent, IconWeight } from 'phosphor-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { type ColorToken, useTheme } from '@/theme'

export type { IconComponent }

type IconProps = {
  icon: IconComponent
  color?: ColorToken
  size?: number
  weight?: IconWeight
  className?: string
}

/** A Phosphor icon in a theme color. It is hidden from screen readers: label its control. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  weight = 'regular',
  className,
}: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden className={className}>
      <Glyph color={colors[color]} size={size} weight={weight} />
    </View>
  )
}
