import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import type { IconComponent } from './Icon'
import { IconTile } from './IconTile'
import { SelectionMark } from './SelectionMark'
import { Text } from './Text'

interface ChoiceRowProps {
  title: string
  description?: string
  icon?: IconComponent
  isSelected: boolean
  onPress: () => void
}

/** One option of a radio group in a sheet. */
export function ChoiceRow({
  title,
  description,
  icon,
  isSelected,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 rounded-2xl px-3 py-2 active:opacity-60 ${isSelected ? 'bg-accent-subtle' : ''}`}
    >
      {icon && <IconTile icon={icon} size="small" tone={isSelected ? 'accent' : 'neutral'} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <SelectionMark isSelected={isSelected} />
    </Pressable>
  )
}
