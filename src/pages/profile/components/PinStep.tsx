import type { ReactElement } from 'react'

import { PinEntry } from '@/components/pin-entry'
import { Screen, useBackHandler } from '@/ui'

interface PinStepProps {
  title: string
  /** Completes "Enter your PIN". */
  description: string
  onSubmit: (pin: string) => Promise<void>
  onBack: () => void
}

/** The last step of a screen whose action needs the PIN. Back returns to the step before. */
export function PinStep({ title, description, onSubmit, onBack }: PinStepProps): ReactElement {
  useBackHandler(onBack)
  return (
    <Screen title={title} onBack={onBack}>
      <PinEntry description={description} onSubmit={onSubmit} />
    </Screen>
  )
}
