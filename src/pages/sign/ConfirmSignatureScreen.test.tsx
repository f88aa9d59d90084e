import { buildMe, buildOtpDelivery } from '@dev/testing/builders'
import { buildDocument } from '@dev/testing/documentBuilders'
import { FAKE_SHA256 } from '@dev/testing/fakeAdapters'
import { createRefusal } from '@dev/testing/FakeApi'
import { enterCode, enterPin } from '@dev/testing/interactions'
import { renderScreen } from '@dev/testing/renderScreen'
import type { TestOptions } from '@dev/testing/testDependencies'
import { screen, waitFor } from '@testing-library/react-native'

import { ConfirmSignatureScreen } from './ConfirmSignatureScreen'

const CHALLENGE_ROUTE = 'POST /signing-challenges'
const SIGN_ROUTE = 'POST /documents/{id}/sign'

function renderConfirmation({ routes, ...options }: TestOptions = {}, ids = ['lease']) {
  const context = renderScreen(ConfirmSignatureScreen, {
    ...options,
    params: { documents: ids.map((id) => ({ id, title: id, sha256: FAKE_SHA256 })) },
    routes: {
      [CHALLENGE_ROUTE]: { id: 'challenge-1', ...buildOtpDelivery({ resendInSeconds: 0 }) },
      [SIGN_ROUTE]: buildDocument(),
      ...routes,
    },
  })
  const enterPinAndCode = async () => {
    await enterPin(context.user, '246813')
    await enterCode('135790')
  }
  const press = async (name: string) =>
    context.user.press(await screen.findByRole('button', { name }))
  return { ...context, enterPinAndCode, press }
}

describe('one document', () => {
  it('signs with the hash, the code and the time zone', async () => {
    const { api, enterPinAndCode, getCurrentRoute } = renderConfirmation()

    await enterPinAndCode()

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'Signed', params: { documentId: 'lease' } }),
    )
    expect(api.findRequests(SIGN_ROUTE).map(({ body }) => body)).toEqual([
      { sha256: FAKE_SHA256, otp: '135790', timeZone: 'Asia/Jakarta' },
    ])
  })

  it('leads to a document that was cancelled meanwhile', async () => {
    const { enterPinAndCode, getCurrentRoute, press } = renderConfirmation({
      routes: { [SIGN_ROUTE]: createRefusal(409, 'document_closed', 'This request has ended.') },
    })
    await enterPinAndCode()
    await screen.findByText('This request has ended.')

    await press('View document')

    expect(getCurrentRoute()).toEqual({ name: 'DocumentDetail', params: { documentId: 'lease' } })
  })

  it('adds the coordinates when the user shares them', async () => {
    const { adapters, api, enterPinAndCode } = renderConfirmation()
    adapters.location.getCoordinates.mockResolvedValue({ lat: -6.9, lng: 107.6 })

    await enterPinAndCode()

    await waitFor(() =>
      expect(api.findRequests(SIGN_ROUTE)[0]?.body).toMatchObject({ lat: -6.9, lng: 107.6 }),
    )
  })

  it('uses biometrics in place of the PIN', async () => {
    const { api } = renderConfirmation({ me: buildMe({ biometricEnabled: true }) })

    await screen.findByText('Enter the code')

    expect(api.findRequests(CHALLENGE_ROUTE).map(({ body }) => body)).toEqual([
      { documentIds: ['lease'], biometricSecret: 'device-secret' },
    ])
  })

  it('takes the PIN after a cancelled biometric prompt', async () => {
    const { api, user } = renderConfirmation({
      me: buildMe({ biometricEnabled: true }),
      configureAdapters: ({ biometrics }) =>
        biometrics.readSecret.mockResolvedValue({ status: 'cancelled' }),
    })

    await enterPin(user, '246813')

    await screen.findByText('Enter the code')
    expect(api.findRequests(CHALLENGE_ROUTE)[0]?.body.pin).toBe('246813')
  })

  it('counts down a lockout', async () => {
    const lockout = createRefusal(423, 'pin_locked', 'Locked.', { retryAfterSeconds: 1800 })
    const { user } = renderConfirmation({ routes: { [CHALLENGE_ROUTE]: lockout } })

    await enterPin(user, '000001')

    expect(await screen.findByRole('timer')).toHaveTextContent(/^(30:00|29:\d\d)$/)
  })

  it('stays on the code after a wrong one', async () => {
    const { enterPinAndCode } = renderConfirmation({
      routes: { [SIGN_ROUTE]: createRefusal(422, 'wrong_code', 'That code is wrong.') },
    })

    await enterPinAndCode()

    expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen()
  })

  it('asks for the PIN again when the challenge is too old to resend its code', async () => {
    const { press, user } = renderConfirmation({
      routes: {
        'POST /signing-challenges/{id}/resend': createRefusal(
          422,
          'challenge_expired',
          'Start again.',
        ),
      },
    })
    await enterPin(user, '246813')

    await press('Resend code')

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen()
  })

  it.each(['certificate_expired', 'certificate_revoked'])(
    'offers renewal after %s',
    async (code) => {
      const { enterPinAndCode, press, getCurrentRoute } = renderConfirmation({
        routes: { [SIGN_ROUTE]: createRefusal(403, code, 'Your certificate is not active.') },
      })
      await enterPinAndCode()

      await press('Renew certificate')

      expect(getCurrentRoute().name).toBe('IdentityCapture')
    },
  )

  it('discards the local copy when the server reports a change', async () => {
    const { adapters, enterPinAndCode, press } = renderConfirmation({
      routes: { [SIGN_ROUTE]: createRefusal(409, 'document_changed', 'Document changed') },
    })
    await enterPinAndCode()

    await press('Download again')

    expect(adapters.files.removeCached).toHaveBeenCalledWith(`lease-${FAKE_SHA256}`)
  })
})

describe('several documents', () => {
  const ids = ['lease', 'invoice', 'offer']

  it('signs all with one PIN and one code', async () => {
    const { api, enterPinAndCode } = renderConfirmation({}, ids)

    await enterPinAndCode()

    expect(await screen.findByText('You signed 3 documents')).toBeOnTheScreen()
    expect(api.findRequests(CHALLENGE_ROUTE)).toHaveLength(1)
    expect(api.findRequests(SIGN_ROUTE)).toHaveLength(3)
  })

  it('signs the others when one is refused, and says why', async () => {
    const refusal = createRefusal(409, 'not_in_progress', 'It was cancelled.')
    const { enterPinAndCode } = renderConfirmation(
      { routes: { 'POST /documents/invoice/sign': refusal } },
      ids,
    )

    await enterPinAndCode()

    expect(await screen.findByText('2 of 3 signed')).toBeOnTheScreen()
    expect(screen.getByText('Not signed · It was cancelled.')).toBeOnTheScreen()
  })

  it('spends only one attempt on a wrong code', async () => {
    const { api, enterPinAndCode } = renderConfirmation(
      { routes: { [SIGN_ROUTE]: createRefusal(422, 'wrong_code', 'That code is wrong.') } },
      ids,
    )

    await enterPinAndCode()

    await screen.findByText('That code is wrong.')
    expect(api.findRequests(SIGN_ROUTE)).toHaveLength(1)
  })

  it('retries only the documents that are not signed', async () => {
    const refusal = createRefusal(503, 'server_busy', 'Absah is busy.')
    const { api, enterPinAndCode, press, user } = renderConfirmation(
      { routes: { 'POST /documents/invoice/sign': refusal } },
      ids,
    )
    await enterPinAndCode()

    await press('Try the rest again')
    await enterPin(user, '246813')

    await screen.findByText('Enter the code')
    expect(api.findRequests(CHALLENGE_ROUTE)[1]?.body.documentIds).toEqual(['invoice'])
  })
})
