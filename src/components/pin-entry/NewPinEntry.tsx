import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useErrorMessage } from '@/core/errors'
import { isTrivialPin } from '@/core/pin'
import { useAdapters } from '@/dependencies'
import { Button } from '@/ui'

import { PinPad } from './PinPad'

interface NewPinEntryProps {
  title?: string
  /** Called once both entries match. When it rejects, entry starts again with its message. */
  onSubmit: (pin: string) => Promise<unknown>
}

/** Asks for a new PIN twice. */
export function NewPinEntry({ title, onSubmit }: NewPinEntryProps): ReactElement {
  const { t } = useTranslation('pin')
  const { haptics } = useAdapters()
  const getErrorMessage = useErrorMessage()
  const [firstPin, setFirstPin] = useState<string | null>(null)
  const [error, setError] = useState<string | null>(null)

  function restartEntry(message: string | null): void {
    if (message) haptics.playError()
    setError(message)
    setFirstPin(null)
  }

  async function submitFirstPin(pin: string): Promise<void> {
    if (isTrivialPin(pin)) restartEntry(t('create.trivial'))
    else setFirstPin(pin)
  }

  async function submitSecondPin(pin: string): Promise<void> {
    if (pin !== firstPin) return restartEntry(t('create.mismatch'))
    await onSubmit(pin).catch((cause: unknown) => restartEntry(getErrorMessage(cause)))
  }

  return firstPin === null ? (
    <PinPad
      key="first"
      title={title ?? t('create.title')}
      description={t('create.description')}
      error={error}
      onSubmit={submitFirstPin}
    />
  ) : (
    <PinPad
      key="second"
      title={t('create.confirmTitle')}
      description={t('create.confirmDescription')}
      onSubmit={submitSecondPin}
      action={
        <Button
          variant="text"
          size="small"
          label={t('create.startAgain')}
          onPress={() => restartEntry(null)}
        />
      }
    />
  )
}
