import { createI18n } from '@/core/localization'

import type { TransferOptions } from './operationTypes'
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './timeout'

jest.useFakeTimers()

function startTransfer(options: TransferOptions = {}) {
  const controls = { reportProgress: (_fraction: number) => {}, finish: () => {} }
  const result = runWithTimeout(
    options,
    createI18n('en'),
    (signal, reportProgress) =>
      new Promise((resolve, reject) => {
        Object.assign(controls, { reportProgress, finish: () => resolve('finished') })
        signal.addEventListener('abort', () => reject(new Error('Aborted')))
      }),
  )
  return { ...controls, result }
}

it('outlasts the timeout while it makes progress', async () => {
  const transfer = startTransfer()

  for (const fraction of [0.25, 0.5, 0.75]) {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1)
    transfer.reportProgress(fraction)
  }
  transfer.finish()

  expect(await transfer.result).toBe('finished')
})

it('times out when it stalls', async () => {
  const transfer = startTransfer()

  transfer.reportProgress(0.5)
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS)

  await expect(transfer.result).rejects.toMatchObject({ code: 'timeout' })
})

it('tells a cancellation from a timeout', async () => {
  const controller = new AbortController()
  const transfer = startTransfer({ signal: controller.signal })

  controller.abort()

  await expect(transfer.result).rejects.toMatchObject({ code: 'cancelled' })
})
