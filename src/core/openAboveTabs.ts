import { CommonActions, type NavigationProp } from '@react-navigation/native'

import type { RootStackParamList } from './routeTypes'

type StackNavigation = Pick<NavigationProp<RootStackParamList>, 'dispatch'>

/** Ends a flow: opens the screen `name` directly above the tabs, which keep their state. */
export function openAboveTabs<Name extends keyof RootStackParamList>(
  navigation: StackNavigation,
  name: Name,
  params: RootStackParamList[Name],
): void {
  navigation.dispatch((state) =>
    CommonActions.reset({
      index: 1,
      routes: [...state.routes.slice(0, 1), { name, params }],
    } as Parameters<typeof CommonActions.reset>[0]),
  )
}
