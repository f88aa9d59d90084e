import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { Keyboard, View } from 'react-native'

import { useSession } from '@/dependencies'

import { LockNavigator } from './LockNavigator'

/**
 * Covers `children` with Unlock while the app is locked. They mount at the first unlock and then
 * stay mounted, so the user returns to the same screen with the same typed text.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useSession((state) => state.isAppLocked)
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked)
  if (!isLocked && !hasUnlocked) setHasUnlocked(true)

  useEffect(() => {
    if (isLocked) Keyboard.dismiss()
  }, [isLocked])

  return (
    <View className="flex-1">
      <View
        aria-hidden={isLocked}
        collapsable={false}
        className={isLocked ? 'flex-1 opacity-0 web:invisible' : 'flex-1'}
      >
        {hasUnlocked && children}
      </View>
      {isLocked && (
        <View className="absolute inset-0 bg-background">
          <LockNavigator />
        </View>
      )}
    </View>
  )
}
