import type { i18n } from 'i18next'

import { createClientError } from './failures'

export const REQUEST_TIMEOUT_MS = 30_000

export interface TransferOptions {
  signal?: AbortSignal
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void
}

/**
 * Runs an upload or a download of any duration. Rejects with `timeout` after 30 s without
 * progress, and with `cancelled` when `options.signal` aborts.
 */
export async function runTransfer<Result>(
  { signal, onProgress }: TransferOptions,
  translator: i18n,
  transfer: (signal: AbortSignal, reportProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw createClientError('cancelled', null, translator)

  const controller = new AbortController()
  const abort = (): void => controller.abort()
  let stallTimer = setTimeout(abort, REQUEST_TIMEOUT_MS)
  signal?.addEventListener('abort', abort)
  try {
    return await transfer(controller.signal, (fraction) => {
      clearTimeout(stallTimer)
      stallTimer = setTimeout(abort, REQUEST_TIMEOUT_MS)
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
