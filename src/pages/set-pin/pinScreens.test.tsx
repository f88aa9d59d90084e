import { buildMe } from '@dev/testing/builders'
import { createRefusal } from '@dev/testing/FakeApi'
import { enterPin } from '@dev/testing/interactions'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import { ChangePinScreen } from './ChangePinScreen'
import { EnableBiometricsScreen } from './EnableBiometricsScreen'
import { SetPinScreen } from './SetPinScreen'

jest.useFakeTimers()

const routes = {
  'POST /auth/unlock': null,
  'PUT /me/pin': buildMe(),
  'POST /me/pin/change': buildMe(),
  'PUT /me/biometrics': { biometricSecret: 'device-secret' },
  'DELETE /me/biometrics': null,
}

it.each(['no_hardware', 'not_enrolled'])(
  'finishes onboarding without an offer when biometrics are %s',
  async (availability) => {
    const { adapters, dependencies, user } = renderScreen(SetPinScreen, {
      me: buildMe({ hasPin: false }),
      routes,
    })
    adapters.biometrics.getAvailability.mockResolvedValue(availability)

    await enterPin(user, '246813')
    await enterPin(user, '246813')

    await waitFor(() => expect(dependencies.sessionStore.getState().onboardingStep).toBeNull())
  },
)

it("stores the server's secret behind biometrics", async () => {
  const { adapters, user } = renderScreen(EnableBiometricsScreen, { routes })

  await enterPin(user, '246813')

  await waitFor(() =>
    expect(adapters.biometrics.saveSecret).toHaveBeenCalledWith(
      'device-secret',
      expect.any(String),
    ),
  )
})

it('undoes the enrollment when the system prompt is cancelled', async () => {
  const { adapters, api, user } = renderScreen(EnableBiometricsScreen, { routes })
  adapters.biometrics.saveSecret.mockRejectedValue(new Error('User canceled the authentication'))

  await enterPin(user, '246813')

  await waitFor(() => expect(api.findRequests('DELETE /me/biometrics')).toHaveLength(1))
})

it('changes the PIN on the server and for offline use', async () => {
  const { api, dependencies, getCurrentRoute, user } = renderScreen(ChangePinScreen, { routes })

  for (const pin of ['246813', '975310', '975310']) await enterPin(user, pin)

  await waitFor(() => expect(getCurrentRoute().name).toBe('(back)'))
  expect(api.findRequests('POST /me/pin/change')[0]?.body).toEqual({
    currentPin: '246813',
    newPin: '975310',
  })
  expect(dependencies.offlinePin.check('975310').status).toBe('correct')
})

it('offers biometrics again after a change turned them off', async () => {
  const { user } = renderScreen(ChangePinScreen, {
    me: buildMe({ biometricEnabled: true }),
    routes,
  })

  for (const pin of ['246813', '975310', '975310']) await enterPin(user, pin)

  expect(await screen.findByRole('button', { name: 'Turn on biometrics' })).toBeVisible()
})

it('goes on when the first PIN was saved but its response was lost', async () => {
  const refusal = createRefusal(409, 'pin_already_set', 'You already have a PIN.')
  const { user } = renderScreen(SetPinScreen, { routes: { ...routes, 'PUT /me/pin': refusal } })

  await enterPin(user, '246813')
  await enterPin(user, '246813')

  expect(await screen.findByRole('button', { name: 'Turn on biometrics' })).toBeVisible()
})
