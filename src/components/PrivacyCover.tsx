import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'

import { useAdapters, useSession } from '@/dependencies'
import { Logo } from '@/ui'

/** Hides a signed-in user's screen while the app is not in the foreground. */
export function PrivacyCover(): ReactElement | null {
  const { appState } = useAdapters()
  const isSignedIn = useSession((state) => state.token !== null)
  const [isActive, setIsActive] = useState(true)

  useEffect(
    () => appState.subscribe((visibility) => setIsActive(visibility === 'active')),
    [appState],
  )

  if (isActive || !isSignedIn) return null
  return (
    <View
      testID="privacy-cover"
      className="absolute inset-0 items-center justify-center bg-background"
    >
      <Logo hasWordmark={false} size={96} />
    </View>
  )
}
