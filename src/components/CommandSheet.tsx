import { useMutation } from '@tanstack/react-query'
import type { ComponentProps, ReactElement } from 'react'

import { useErrorMessage } from '@/core/errors'
import { ConfirmSheet } from '@/ui'

import { useOfflineReason } from './useOfflineReason'

type CommandSheetProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isLoading' | 'error' | 'disabledReason'
> & {
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>
}

/** Confirms a request to the server, and shows its progress and its refusal. */
export function CommandSheet({ onConfirm, onClose, ...props }: CommandSheetProps): ReactElement {
  const getErrorMessage = useErrorMessage()
  const offlineReason = useOfflineReason()
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess: onClose,
  })

  return (
    <ConfirmSheet
      {...props}
      onConfirm={mutate}
      onClose={() => {
        if (error) reset()
        onClose()
      }}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
      disabledReason={offlineReason}
    />
  )
}
