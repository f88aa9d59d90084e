import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import { tv } from 'tailwind-variants'

import { SelectionMark } from './SelectionMark'
import { Text } from './Text'

const checkboxStyles = tv({ base: 'min-h-11 flex-row gap-3 py-2.5 active:opacity-60' })

type CheckboxProps = {
  label: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  className?: string
}

export function Checkbox({ label, isChecked, onChange, className }: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={checkboxStyles({ className })}
    >
      <SelectionMark isSelected={isChecked} className="rounded-lg" />
      <Text className="flex-1 pt-0.5">{label}</Text>
    </Pressable>
  )
}
