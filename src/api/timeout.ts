import type { i18n } from 'i18next'

import { createClientError } from './failures'
import type { CommonOptions, TransferOptions } from './operationTypes'

export const REQUEST_TIMEOUT_MS = 30_000

/**
 * Runs a request. Rejects with `timeout` after `timeoutMs` without progress, and with `cancelled`
 * when `signal` aborts. XMLHttpRequest's own timeout cannot serve: it ignores progress, and React
 * Native on Android reports it as a network failure.
 */
export async function runWithTimeout<Result>(
  { signal, onProgress, timeoutMs = REQUEST_TIMEOUT_MS }: CommonOptions & TransferOptions,
  translator: i18n,
  sendRequest: (signal: AbortSignal, reportProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw createClientError('cancelled', null, translator)

  const controller = new AbortController()
  const abort = (): void => controller.abort()
  let stallTimer = setTimeout(abort, timeoutMs)
  signal?.addEventListener('abort', abort)
  try {
    return await sendRequest(controller.signal, (fraction) => {
      clearTimeout(stallTimer)
      stallTimer = setTimeout(abort, timeoutMs)
      onProgress?.(fraction)
    })
  } catch (error) {
    if (!controller.signal.aborted) throw error
    throw createClientError(signal?.aborted ? 'cancelled' : 'timeout', null, translator)
  } finally {
    clearTimeout(stallTimer)
    signal?.removeEventListener('abort', abort)
  }
}
