import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

export interface ApiErrorDetails {
  field?: string
  retryAfterSeconds?: number
  remainingAttemptCount?: number
  [name: string]: unknown
}

/**
 * A failed request. `message` is text for the user, in their language. `code` is the server's, or
 * `needs_connection`, `timeout`, `cancelled` or `unexpected_response`. `status` is null when no
 * response arrived.
 */
export class ApiError extends Error {
  readonly status: number | null
  readonly code: string
  readonly details: ApiErrorDetails

  constructor(fields: {
    status: number | null
    code: string
    message: string
    details?: ApiErrorDetails | null
  }) {
    super(fields.message)
    this.status = fields.status
    this.code = fields.code
    this.details = fields.details ?? {}
  }
}

/** Returns whether `error` is an `ApiError` with one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code)
}

/** Returns whether the server refused an uploaded file itself, so that a retry cannot succeed. */
export function isFileRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    (error.status === 413 || error.status === 422) &&
    error.code !== 'hash_mismatch' &&
    error.details.field !== 'title'
  )
}

/** Returns a function that turns any thrown value into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('common')
  return useCallback(
    (error) => (error instanceof ApiError ? error.message : t('errors.unexpected_response')),
    [t],
  )
}
