import { useCallback, useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 250

/**
 * Returns the whole seconds left until `endTime`, in milliseconds since the epoch; 0 when it is
 * null or past. It reads the clock, so it stays right after the app was in the background.
 */
export function useCountdown(endTime: number | null): number {
  const subscribe = useCallback(
    (notify: () => void) => {
      if (endTime === null) return () => undefined
      const timer = setInterval(() => {
        notify()
        if (Date.now() >= endTime) clearInterval(timer)
      }, POLL_INTERVAL_MS)
      return () => clearInterval(timer)
    },
    [endTime],
  )
  return useSyncExternalStore(subscribe, () =>
    endTime === null ? 0 : Math.max(0, Math.ceil((endTime - Date.now()) / 1000)),
  )
}
