import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon } from './Icon'

const markStyles = tv({
  base: 'h-6 w-6 items-center justify-center rounded-full',
  variants: { isSelected: { true: 'bg-accent', false: 'border-2 border-foreground-muted' } },
})

type SelectionMarkProps = { isSelected: boolean; className?: string }

/** The indicator of a selectable item. The enclosing control has the role and the state. */
export function SelectionMark({ isSelected, className }: SelectionMarkProps): ReactElement {
  return (
    <View className={markStyles({ isSelected, className })}>
      {isSelected && <Icon icon={CheckIcon} color="onAccent" size={14} weight="bold" />}
    </View>
  )
}
