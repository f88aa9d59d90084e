import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

const dividerStyles = tv({ base: 'h-px bg-border' })

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={dividerStyles({ className })} />
}
