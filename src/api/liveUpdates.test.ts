import { createTestDependencies } from '@dev/testing/testDependencies'

import { MAX_RECONNECT_DELAY_MS, startLiveUpdates } from './liveUpdates'

jest.useFakeTimers()

function startUpdates() {
  const { adapters, dependencies } = createTestDependencies()
  const { queryClient } = dependencies
  for (const root of ['documents', 'support']) queryClient.setQueryData([root], [])
  const stop = startLiveUpdates(dependencies, 'token')
  const { openSocket } = adapters.network
  return {
    adapters,
    openSocket,
    stop,
    getSocket: () => openSocket.mock.results.at(-1)?.value,
    isStale: (root: string) => queryClient.getQueryState([root])?.isInvalidated,
  }
}

it('sends the token as a subprotocol, not in the URL', () => {
  const { openSocket } = startUpdates()

  expect(openSocket).toHaveBeenCalledWith('wss://absah.test/live', ['absah', 'token'])
})

it('invalidates only what an event names', () => {
  const { getSocket, isStale } = startUpdates()

  getSocket().onmessage({ data: '{"type":"document","documentId":"1"}' })

  expect([isStale('documents'), isStale('support')]).toEqual([true, false])
})

it('reconnects after a drop, and refetches what it may have missed', () => {
  const { getSocket, isStale, openSocket } = startUpdates()

  getSocket().onclose()
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS)
  getSocket().onopen()

  expect(openSocket).toHaveBeenCalledTimes(2)
  expect(isStale('support')).toBe(true)
})

it('closes in the background and opens again in the foreground', () => {
  const { adapters, getSocket, openSocket } = startUpdates()
  const firstSocket = getSocket()

  adapters.appState.emit('background')
  adapters.appState.emit('active')

  expect(firstSocket.close).toHaveBeenCalled()
  expect(openSocket).toHaveBeenCalledTimes(2)
})

it('does not reconnect once stopped', () => {
  const { getSocket, openSocket, stop } = startUpdates()
  getSocket().onclose()

  stop()
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS)

  expect(openSocket).toHaveBeenCalledTimes(1)
})
