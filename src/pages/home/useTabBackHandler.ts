import { useIsFocused } from '@react-navigation/native'

import { useBackHandler } from '@/ui'

/** Handles Android's back button while this tab is in front. A tab stays mounted behind others. */
export function useTabBackHandler(onBack: () => void): void {
  useBackHandler(onBack, useIsFocused())
}
