import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { render, userEvent } from '@testing-library/react-native'
import type { ComponentType, ReactElement } from 'react'

import { AppProviders } from '@/AppProviders'

import { createTestDependencies, type TestOptions } from './testDependencies'

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each screen has its own props
type AnyScreen = ComponentType<any>

interface ScreenOptions extends TestOptions {
  params?: object
  /** Other real screens, by route name. Navigation to any other name is only recorded. */
  screens?: Record<string, AnyScreen>
}

interface Route {
  name: string
  params?: object
}

const Stack = createNativeStackNavigator()

/**
 * Renders `Screen` in a stack under the app's providers. `getCurrentRoute()` returns where it
 * navigated; going back from it gives the name `(back)`.
 */
export function renderScreen(Screen: AnyScreen, options: ScreenOptions = {}) {
  const context = createTestDependencies(options)
  const navigation = createNavigationContainerRef()
  let recordedRoute: Route | null = null

  function recordAction({ type, payload }: { type: string; payload?: object }) {
    const { name, params, routes } = (payload ?? {}) as Partial<Route> & { routes?: Route[] }
    recordedRoute = routes?.at(-1) ?? {
      name: name ?? (type === 'POP_TO_TOP' ? 'Tabs' : '(back)'),
      params,
    }
  }

  function getCurrentRoute(): Route {
    const route = recordedRoute ?? (navigation.getCurrentRoute() as Route)
    return { name: route.name, params: route.params }
  }

  render(
    <AppProviders dependencies={context.dependencies}>
      <NavigationContainer ref={navigation} onUnhandledAction={recordAction}>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={Screen} initialParams={options.params} />
            {Object.entries(options.screens ?? {}).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </AppProviders>,
  )
  return { ...context, getCurrentRoute, user: userEvent.setup() }
}

/** Renders a component that is not a screen, with the same providers and options. */
export function renderComponent(element: ReactElement, options: ScreenOptions = {}) {
  return renderScreen(() => element, options)
}
