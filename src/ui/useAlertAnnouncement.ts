import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Has VoiceOver read each new `message`. iOS has no live regions, so `aria-live` does not. */
export function useAlertAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
