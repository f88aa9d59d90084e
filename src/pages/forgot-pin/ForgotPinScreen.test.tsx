import { buildOtpDelivery } from '@dev/testing/builders'
import type { FakeRoutes } from '@dev/testing/FakeApi'
import { enterCode, enterPin } from '@dev/testing/interactions'
import { buildKycState } from '@dev/testing/kycBuilders'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import type { PinReset } from '@/api/types'

import { ForgotPinScreen } from './ForgotPinScreen'

jest.useFakeTimers()

function buildReset(step: PinReset['step'], reason: string | null = null): PinReset {
  return { step, reason, delivery: step === 'code' ? buildOtpDelivery() : null }
}

function renderReset(reset: PinReset, routes: FakeRoutes = {}) {
  return renderScreen(ForgotPinScreen, {
    routes: { 'GET /auth/pin-reset': reset, 'GET /kyc/status': buildKycState(), ...routes },
  })
}

it('asks a verified user for a selfie', async () => {
  const { user } = renderReset(buildReset('not_started'), {
    'POST /auth/pin-reset': buildReset('liveness'),
  })

  await user.press(await screen.findByRole('button', { name: 'Start' }))

  expect(await screen.findByText('Show that it is you')).toBeVisible()
})

it('says why the last selfie failed', async () => {
  renderReset(buildReset('liveness', 'Your eyes stayed open.'))

  expect(await screen.findByText('Your eyes stayed open.')).toBeVisible()
})

it('goes on when the check has passed', async () => {
  const { api } = renderReset(buildReset('checking'))
  await screen.findByText('Checking your selfie')

  api.setRoute('GET /auth/pin-reset', buildReset('code'))

  expect(await screen.findByText('Enter the code')).toBeVisible()
})

it('sets a new PIN after the code', async () => {
  const { dependencies, user } = renderReset(buildReset('code'), {
    'POST /auth/pin-reset/code': buildReset('new_pin'),
    'POST /auth/pin-reset/complete': null,
  })

  await enterCode('123456')
  await enterPin(user, '975310')
  await enterPin(user, '975310')

  await waitFor(() => expect(dependencies.offlinePin.check('975310').status).toBe('correct'))
})

it('hands over to staff when the code cannot be received', async () => {
  const state = buildKycState({ canRequestReview: true })
  const { api, user } = renderReset(buildReset('code'), {
    'GET /kyc/status': state,
    'POST /kyc/review-request': state,
  })
  const button = await screen.findByRole('button', { name: 'I cannot receive this code' })
  api.setRoute('GET /auth/pin-reset', buildReset('staff_review'))

  await user.press(button)

  expect(await screen.findByText('Our team is checking')).toBeVisible()
})
