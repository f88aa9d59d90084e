import { buildOtpDelivery } from '@dev/testing/builders'
import { createRefusal, type FakeRoutes } from '@dev/testing/FakeApi'
import { enterCode } from '@dev/testing/interactions'
import { renderScreen } from '@dev/testing/renderScreen'
import { act, screen, waitFor } from '@testing-library/react-native'

import { SignInCodeScreen } from './SignInCodeScreen'
import { WelcomeScreen } from './WelcomeScreen'

jest.useFakeTimers()

function renderWelcome(routes: FakeRoutes = {}) {
  const context = renderScreen(WelcomeScreen, {
    me: null,
    routes: { 'POST /auth/otp/request': buildOtpDelivery(), ...routes },
    screens: { SignInCode: SignInCodeScreen },
  })
  async function submitContact(text: string) {
    await context.user.paste(screen.getByLabelText('Phone number or e-mail'), text)
    await context.user.press(screen.getByRole('button', { name: 'Send code' }))
  }
  return { ...context, submitContact }
}

it('requests a code for the normalized contact', async () => {
  const { api, submitContact } = renderWelcome()

  await submitContact('0812-3456-7890')

  expect(await screen.findByText('Enter the code')).toBeVisible()
  expect(api.findRequests('POST /auth/otp/request')[0]?.body).toEqual({ contact: '+6281234567890' })
})

it('explains an invalid contact without a request', async () => {
  const { api, submitContact } = renderWelcome()

  await submitContact('budi')

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a mobile number/)
  expect(api.requests).toEqual([])
})

it("shows the server's refusal beside the field", async () => {
  const refusal = createRefusal(422, 'landline_not_supported', 'A landline cannot receive a code.')
  const { submitContact } = renderWelcome({ 'POST /auth/otp/request': refusal })

  await submitContact('021 5550123')

  expect(await screen.findByRole('alert')).toHaveTextContent(/landline/)
})

it('says that it needs a connection', async () => {
  const { api, submitContact } = renderWelcome()
  api.isReachable = false

  await submitContact('siti@example.com')

  expect(await screen.findByRole('alert')).toHaveTextContent(/Needs connection/)
})

it('reuses a code that is still valid after going back', async () => {
  const { api, submitContact, user } = renderWelcome()
  await submitContact('siti@example.com')
  await user.press(await screen.findByRole('button', { name: 'Back' }))

  await submitContact('siti@example.com')

  expect(await screen.findByText('Enter the code')).toBeVisible()
  expect(api.findRequests('POST /auth/otp/request')).toHaveLength(1)
})

it('stores the token of a verified code', async () => {
  const { dependencies, submitContact } = renderWelcome({
    'POST /auth/otp/verify': { token: 'new-token', isNew: true },
  })
  await submitContact('siti@example.com')

  await enterCode('123456')

  await waitFor(() => expect(dependencies.sessionStore.getState().token).toBe('new-token'))
})

it('switches to Indonesian', async () => {
  const { user } = renderWelcome()

  await user.press(screen.getByRole('button', { name: /Bahasa Indonesia/ }))

  expect(await screen.findByRole('button', { name: 'Kirim kode' })).toBeVisible()
})

it('tells an invited user who already has an account how to go on', async () => {
  const invitation = {
    senderName: 'Budi',
    maskedContact: 's•••@work.example',
    channel: 'email',
    documentId: null,
  }
  const { dependencies, user } = renderWelcome({ 'GET /invitations/{token}': invitation })
  await act(async () =>
    dependencies.sessionStore.getState().setPendingLink({ type: 'invitation', token: 'abc' }),
  )

  await user.press(await screen.findByText('I already have an account'))

  expect(screen.getByText(/You can then add s•••@work.example/)).toBeVisible()
})
