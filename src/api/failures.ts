import { isAxiosError } from 'axios'
import type { i18n } from 'i18next'

import { DownloadError } from '@/adapters/files'
import { ApiError, type ApiErrorDetails } from '@/core/errors'

type ClientErrorCode = 'cancelled' | 'needs_connection' | 'timeout' | 'unexpected_response'

interface ErrorBody {
  code: string
  message: string
  details?: ApiErrorDetails | null
}

/** What a reverse proxy answers while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504]

export function createClientError(
  code: ClientErrorCode,
  status: number | null,
  translator: i18n,
): ApiError {
  return new ApiError({ status, code, message: translator.t(`errors.${code}`) })
}

function isErrorBody(body: unknown): body is ErrorBody {
  const { code, message } = (body ?? {}) as Partial<ErrorBody>
  return typeof code === 'string' && typeof message === 'string'
}

function convertStatus(status: number | null, translator: i18n): ApiError {
  return status === null || GATEWAY_STATUSES.includes(status)
    ? createClientError('needs_connection', null, translator)
    : createClientError('unexpected_response', status, translator)
}

/** Converts a failure of axios or of a download to an `ApiError`. Returns others unchanged. */
export function convertFailure(error: unknown, translator: i18n): unknown {
  if (error instanceof DownloadError) return convertStatus(error.status, translator)
  if (!isAxiosError(error)) return error

  const { response } = error
  return response && isErrorBody(response.data)
    ? new ApiError({ ...response.data, status: response.status })
    : convertStatus(response?.status || null, translator)
}
