import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

const trackStyles = tv({ base: 'h-1.5 overflow-hidden rounded-full bg-border' })

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number
  /** The accessible name. */
  label: string
  className?: string
}

export function ProgressBar({ fraction, label, className }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={trackStyles({ className })}
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  )
}
