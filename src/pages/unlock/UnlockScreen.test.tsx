import { buildMe } from '@dev/testing/builders'
import { createRefusal } from '@dev/testing/FakeApi'
import { enterPin } from '@dev/testing/interactions'
import { renderScreen } from '@dev/testing/renderScreen'
import type { TestOptions } from '@dev/testing/testDependencies'
import { act, screen, waitFor } from '@testing-library/react-native'

import { UnlockScreen } from './UnlockScreen'

jest.useFakeTimers()

function renderUnlock(options: TestOptions = {}) {
  const context = renderScreen(UnlockScreen, options)
  const { sessionStore } = context.dependencies
  act(() => sessionStore.getState().setAppLocked(true))
  return { ...context, isLocked: () => sessionStore.getState().isAppLocked }
}

it('trusts the server over the stored hash', async () => {
  const routes = { 'POST /auth/unlock': createRefusal(422, 'wrong_pin', 'Wrong PIN.') }
  const { dependencies, isLocked, user } = renderUnlock({ routes })
  dependencies.offlinePin.save('246813')

  await enterPin(user, '246813')

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong PIN.')
  expect(isLocked()).toBe(true)
})

it('uses the stored hash when the server turns out to be unreachable', async () => {
  const { api, dependencies, isLocked, user } = renderUnlock()
  dependencies.offlinePin.save('246813')
  await enterPin(user, '24681')
  api.isReachable = false

  await enterPin(user, '3')

  await waitFor(() => expect(isLocked()).toBe(false))
})

it('counts a wrong PIN offline', async () => {
  const { dependencies, user } = renderUnlock({ isOnline: false })
  dependencies.offlinePin.save('246813')

  await enterPin(user, '000000')

  expect(await screen.findByRole('alert')).toHaveTextContent(/Wrong PIN. 4 /)
})

it('needs a connection when no hash is stored', async () => {
  const { isLocked, user } = renderUnlock({ isOnline: false })

  await enterPin(user, '246813')

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection')
  expect(isLocked()).toBe(true)
})

it('offers no biometrics during a lockout', async () => {
  const me = buildMe({ biometricEnabled: true, pinLockedForSeconds: 600 })
  const { adapters } = renderUnlock({ me, isOnline: false })

  await act(() => jest.advanceTimersByTimeAsync(1000))

  expect(screen.getByText('Signing is locked')).toBeVisible()
  expect(adapters.biometrics.authenticate).not.toHaveBeenCalled()
})

it('signs out even without a connection', async () => {
  const { dependencies, user } = renderUnlock({ isOnline: false })
  await user.press(screen.getByRole('button', { name: 'Sign out' }))

  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!)

  await waitFor(() => expect(dependencies.sessionStore.getState().token).toBeNull())
})
