import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'

import { ApiError, useErrorMessage } from '@/core/errors'

/** Returns a function that shows a refusal beside the field that it names, or else as `root`. */
export function useServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): (error: unknown) => void {
  const getErrorMessage = useErrorMessage()
  return (error) => {
    const field = error instanceof ApiError ? error.details.field : undefined
    const name = field && field in form.getValues() ? (field as Path<Values>) : 'root'
    form.setError(name, { message: getErrorMessage(error) }, { shouldFocus: true })
  }
}
