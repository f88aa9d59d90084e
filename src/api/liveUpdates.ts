import type { Socket, Unsubscribe } from '@/adapters/system'
import type { Dependencies } from '@/dependencies'

import { QUERY_ROOTS } from './queryClient'

const MIN_RECONNECT_DELAY_MS = 1000
export const MAX_RECONNECT_DELAY_MS = 30_000

const { accounts, documents, invitation, kyc, me, staff, support } = QUERY_ROOTS

/** The queries that each event type makes stale. */
const STALE_ROOTS: Record<string, string[]> = {
  document: [documents, accounts],
  // Verification and renewal change which actions a document allows.
  profile: [me, kyc, documents],
  accounts: [accounts, documents],
  support: [support, me],
  staff: [staff],
  resync: [accounts, documents, invitation, kyc, me, staff, support],
}

/** Holds the `/live` socket open while the app is in the foreground, and refetches what it names. */
export function startLiveUpdates(dependencies: Dependencies, token: string): Unsubscribe {
  const { adapters, api, connectionStore, queryClient } = dependencies
  const url = `${api.baseUrl.replace(/^http/, 'ws')}/live`
  let socket: Socket | null = null
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isInBackground = false

  function invalidateQueries(eventType: string): void {
    for (const root of STALE_ROOTS[eventType] ?? []) {
      void queryClient.invalidateQueries({ queryKey: [root] })
    }
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer)
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    socket = null
  }

  function scheduleReconnect(): void {
    // An ended session closes the socket, and only an HTTP request learns of the 401.
    if (failureCount === 0) void queryClient.invalidateQueries({ queryKey: [me] })
    const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount)
    failureCount += 1
    // Jitter keeps all devices from reconnecting at once after a server restart.
    reconnectTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2))
  }

  function connect(): void {
    disconnect()
    socket = adapters.network.openSocket(url, ['absah', token])
    socket.onopen = (): void => {
      failureCount = 0
      // Events are not replayed, so any of them may have been missed.
      invalidateQueries('resync')
    }
    socket.onmessage = ({ data }: MessageEvent<string>): void =>
      invalidateQueries((JSON.parse(data) as { type: string }).type)
    socket.onclose = scheduleReconnect
  }

  connect()
  const subscriptions = [
    disconnect,
    adapters.appState.subscribe((visibility) => {
      if (visibility === 'inactive') return
      if (visibility === 'background') disconnect()
      else if (isInBackground) connect()
      isInBackground = visibility === 'background'
    }),
    connectionStore.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline && !isInBackground) connect()
    }),
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
