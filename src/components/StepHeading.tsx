import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/theme'
import { type IconComponent, IconTile, Text } from '@/ui'

import { useIsShortWindow } from './useIsShortWindow'

interface StepHeadingProps {
  icon: IconComponent
  tone?: Tone
  title: string
  description?: string
}

/** The centered icon, title and description that open a step such as PIN or code entry. */
export function StepHeading({ icon, tone, title, description }: StepHeadingProps): ReactElement {
  const hasIcon = !useIsShortWindow()
  return (
    <View className="items-center gap-2 px-2">
      {hasIcon && <IconTile icon={icon} tone={tone} size="large" className="my-3" />}
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {description ? (
        <Text color="muted" numberOfLines={4} className="text-center">
          {description}
        </Text>
      ) : null}
    </View>
  )
}
