import type { Unsubscribe } from '@/adapters/system'
import type { Dependencies } from '@/dependencies'

export const PROBE_INTERVAL_MS = 5000

/**
 * Keeps the connection store current: follows the device's network, probes an unreachable server,
 * and refetches what is on screen after a reconnection or a return to the foreground.
 */
export function watchConnection(dependencies: Dependencies): Unsubscribe {
  const { adapters, api, connectionStore, queryClient } = dependencies

  function probeServer(): void {
    // The client records the outcome in the connection store.
    if (!connectionStore.getState().isOnline) api.get('/health').catch(() => undefined)
  }

  function refetchStaleQueries(): void {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false })
  }

  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS)
  const subscriptions = [
    adapters.connectivity.subscribe((isConnected) =>
      isConnected ? probeServer() : connectionStore.setState({ isOnline: false }),
    ),
    adapters.appState.subscribe((visibility) => visibility === 'active' && refetchStaleQueries()),
    connectionStore.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) refetchStaleQueries()
    }),
  ]
  return () => {
    clearInterval(probeTimer)
    for (const unsubscribe of subscriptions) unsubscribe()
  }
}
