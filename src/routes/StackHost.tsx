import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import {
  NavigationContainer,
  type NavigationContainerRef,
  NavigationIndependentTree,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement, ReactNode, Ref } from 'react'

import type { RootStackParamList } from '@/core/routeTypes'
import { useNavigationTheme } from '@/theme'

export const Stack = createNativeStackNavigator<RootStackParamList>()

interface StackHostProps {
  ref?: Ref<NavigationContainerRef<RootStackParamList>>
  onReady?: () => void
  /** `Stack.Screen` elements; the first is the initial screen. */
  children: ReactNode
}

/** A stack with its own history and sheets, so that Unlock can cover another stack entirely. */
export function StackHost({ ref, onReady, children }: StackHostProps): ReactElement {
  return (
    <NavigationIndependentTree>
      <NavigationContainer
        ref={ref}
        onReady={onReady}
        theme={useNavigationTheme()}
        documentTitle={{ enabled: false }}
      >
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </NavigationIndependentTree>
  )
}
