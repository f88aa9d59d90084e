import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Calls `onBack` in place of the default action of Android's back button, while `isEnabled`. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [onBack, isEnabled])
}
