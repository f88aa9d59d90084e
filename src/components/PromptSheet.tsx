import { yupResolver } from '@hookform/resolvers/yup'
import type { ComponentProps, ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { object, type StringSchema } from 'yup'

import { ApiError, useErrorMessage } from '@/core/errors'
import { ConfirmSheet, FormTextField, type TextField } from '@/ui'

import { useOfflineReason } from './useOfflineReason'

const INVALID_INPUT_STATUS = 422

type PromptSheetProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isLoading' | 'error' | 'disabledReason'
> & {
  field: Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText' | 'error' | 'ref'>
  schema: StringSchema<string>
  initialText?: string
  /** Receives the text as `schema` casts it. The sheet closes when this resolves. */
  onSubmit: (text: string) => Promise<unknown>
}

/** A sheet with one text field. The text outlasts a refusal, and closing the sheet. */
export function PromptSheet({
  field,
  schema,
  initialText = '',
  onSubmit,
  children,
  ...sheetProps
}: PromptSheetProps): ReactElement {
  const getErrorMessage = useErrorMessage()
  const offlineReason = useOfflineReason()
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: yupResolver(object({ text: schema })),
    values: { text: initialText },
  })

  const submit = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text)
      sheetProps.onClose()
      reset()
    } catch (error) {
      const isInvalidText = error instanceof ApiError && error.status === INVALID_INPUT_STATUS
      setError(isInvalidText ? 'text' : 'root', { message: getErrorMessage(error) })
    }
  })
  const canSubmitByKeyboard = !field.multiline && !formState.isSubmitting

  return (
    <ConfirmSheet
      {...sheetProps}
      onConfirm={() => void submit()}
      isLoading={formState.isSubmitting}
      error={formState.errors.root?.message}
      disabledReason={offlineReason}
    >
      <FormTextField
        control={control}
        name="text"
        onSubmitEditing={canSubmitByKeyboard ? () => void submit() : undefined}
        {...field}
      />
      {children}
    </ConfirmSheet>
  )
}
