import { createTestDependencies } from '@dev/testing/testDependencies'

import { PROBE_INTERVAL_MS, watchConnection } from './connection'

jest.useFakeTimers()

it('goes offline when the device loses its network', () => {
  const { adapters, dependencies } = createTestDependencies()
  watchConnection(dependencies)

  adapters.connectivity.emit(false)

  expect(dependencies.connectionStore.getState().isOnline).toBe(false)
})

it('goes online when an unreachable server answers again', async () => {
  const { api, dependencies } = createTestDependencies({ isOnline: false })
  watchConnection(dependencies)

  api.isReachable = true
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS)

  expect(dependencies.connectionStore.getState().isOnline).toBe(true)
})

it('sends no probe while online', async () => {
  const { api, dependencies } = createTestDependencies()
  watchConnection(dependencies)

  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS)

  expect(api.requests).toEqual([])
})
