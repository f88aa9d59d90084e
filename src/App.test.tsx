import { buildAccount, buildMe, buildOtpDelivery } from '@dev/testing/builders'
import { buildDocument } from '@dev/testing/documentBuilders'
import type { FakeAdapters } from '@dev/testing/fakeAdapters'
import { createRefusal } from '@dev/testing/FakeApi'
import { enterCode, enterPin } from '@dev/testing/interactions'
import { buildKycState } from '@dev/testing/kycBuilders'
import { renderApp } from '@dev/testing/renderApp'
import { createSessionRoutes } from '@dev/testing/testDependencies'
import { act, screen, waitFor } from '@testing-library/react-native'

jest.useFakeTimers()

const MINUTE_MS = 60_000
const DOCUMENT_ID = '22222222-2222-4222-8222-222222222222'
const ORGANISATION_ID = '33333333-3333-4333-8333-333333333333'
const DOCUMENT = buildDocument({ id: DOCUMENT_ID })
const DOCUMENT_LINK = `absah://app/documents/${DOCUMENT_ID}`
const DOCUMENT_ROUTES = { 'GET /documents/{id}': DOCUMENT, 'POST /auth/unlock': null }

const findHome = () => screen.findByRole('heading', { name: 'Documents' })

function createSessionRoute(status: string, hasPin = true) {
  return {
    'GET /auth/session': { status, contact: 'siti@example.com', hasPin, pinLockedForSeconds: null },
  }
}

async function leaveApp(adapters: FakeAdapters, durationMs: number) {
  await act(async () => adapters.appState.emit('background'))
  jest.setSystemTime(Date.now() + durationMs)
  await act(async () => adapters.appState.emit('active'))
}

describe('first screen', () => {
  it('is Registration for a new contact', async () => {
    renderApp({ routes: createSessionRoute('registration') })

    expect(await screen.findByText('About you')).toBeVisible()
  })

  it('is Unlock for a new session of a returning user', async () => {
    renderApp({ routes: createSessionRoute('locked') })

    expect(await screen.findByText('Enter your PIN to finish signing in')).toBeVisible()
  })

  it('leads a new session without a PIN to confirm the identity', async () => {
    const reset = { step: 'not_started', reason: null, delivery: null }
    const { user } = renderApp({
      routes: { ...createSessionRoute('locked', false), 'GET /auth/pin-reset': reset },
    })

    await user.press(await screen.findByRole('button', { name: 'Continue here' }))

    expect(await screen.findByText('Confirm that it is you')).toBeVisible()
  })

  it('is Set PIN once the capture is submitted', async () => {
    renderApp({ me: buildMe({ hasPin: false, kycStatus: 'pending', certificate: null }) })

    expect(await screen.findByText('Create your PIN')).toBeVisible()
  })

  it('is Set PIN after "Later" on Identity Capture', async () => {
    const me = buildMe({ hasPin: false, kycStatus: 'none', certificate: null })
    const { user } = renderApp({ me, routes: { 'GET /kyc/status': buildKycState() } })

    await user.press(await screen.findByRole('button', { name: 'Later' }))

    expect(await screen.findByText('Create your PIN')).toBeVisible()
  })

  it('offers a retry when the session cannot be loaded', async () => {
    const { api, user } = renderApp({ isOnline: false })
    const retryButton = await screen.findByRole('button', { name: 'Try again' })
    api.isReachable = true

    await user.press(retryButton)

    expect(await findHome()).toBeVisible()
  })
})

describe('session', () => {
  it('returns to Welcome on 401', async () => {
    renderApp({
      routes: { 'GET /documents': createRefusal(401, 'unauthenticated', 'Signed out.') },
    })

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible()
  })

  it('shows Unlock when another device changed the PIN', async () => {
    const { api, dependencies } = renderApp()
    await findHome()
    api.setRoute('GET /me', createRefusal(403, 'session_locked', 'Enter your PIN.'))
    api.setRoute('GET /auth/session', createSessionRoute('locked')['GET /auth/session'])

    await act(() => dependencies.api.get('/me').catch(() => undefined))

    expect(await screen.findByText('Enter your PIN to finish signing in')).toBeVisible()
  })

  it('selects Personal again when the active account is lost', async () => {
    const { dependencies } = renderApp()
    await findHome()

    await act(async () => dependencies.sessionStore.getState().setActiveAccountId(null))

    await waitFor(() =>
      expect(dependencies.sessionStore.getState().activeAccountId).toBe(buildAccount().id),
    )
  })
})

describe('lock', () => {
  it('stays open after less than 5 minutes away', async () => {
    const { adapters } = renderApp()
    await findHome()

    await leaveApp(adapters, 4 * MINUTE_MS)

    expect(await findHome()).toBeVisible()
  })

  it('locks when the clock was set back', async () => {
    const { adapters } = renderApp()
    await findHome()

    await leaveApp(adapters, -MINUTE_MS)

    expect(await screen.findByText('Welcome back')).toBeVisible()
  })

  it('returns to the screen that was open', async () => {
    const { adapters, user } = renderApp({ routes: DOCUMENT_ROUTES })
    await findHome()
    await act(async () => adapters.links.emit(DOCUMENT_LINK))
    await screen.findByText(DOCUMENT.title)
    await leaveApp(adapters, 5 * MINUTE_MS)
    expect(screen.queryByText(DOCUMENT.title)).toBeNull()

    await enterPin(user, '246813')

    expect(await screen.findByText(DOCUMENT.title)).toBeVisible()
  })

  it('covers the screen in the app switcher', async () => {
    const { adapters } = renderApp()
    await findHome()

    await act(async () => adapters.appState.emit('inactive'))

    expect(screen.getByTestId('privacy-cover')).toBeVisible()
  })
})

describe('links', () => {
  it('requests no linked document while the app is locked', async () => {
    const { adapters, api } = renderApp({ routes: DOCUMENT_ROUTES })
    await findHome()
    await leaveApp(adapters, 6 * MINUTE_MS)

    await act(async () => adapters.links.emit(DOCUMENT_LINK))
    await act(() => jest.advanceTimersByTimeAsync(1000))

    expect(api.findRequests('GET /documents/{id}')).toEqual([])
  })

  it('opens a document link after sign-in', async () => {
    const { adapters, user } = renderApp({
      me: null,
      routes: {
        ...createSessionRoutes(buildMe()),
        ...DOCUMENT_ROUTES,
        'POST /auth/otp/request': buildOtpDelivery(),
        'POST /auth/otp/verify': { token: 'token', isNew: false },
      },
    })
    await act(async () => adapters.links.emit(DOCUMENT_LINK))

    await user.paste(await screen.findByLabelText('Phone number or e-mail'), 'siti@example.com')
    await user.press(screen.getByRole('button', { name: 'Send code' }))
    await enterCode('123456')

    expect(await screen.findByText(DOCUMENT.title)).toBeVisible()
  })

  it('switches to the account that a document link names', async () => {
    const accounts = [buildAccount(), buildAccount({ id: ORGANISATION_ID, type: 'organisation' })]
    const { adapters, api } = renderApp({
      routes: { ...DOCUMENT_ROUTES, 'GET /accounts': { accounts, invitations: [] } },
    })
    await findHome()

    await act(async () => adapters.links.emit(`${DOCUMENT_LINK}?accountId=${ORGANISATION_ID}`))

    await screen.findByText(DOCUMENT.title)
    expect(api.findRequests('GET /documents/{id}')[0]?.headers['X-Account-Id']).toBe(
      ORGANISATION_ID,
    )
  })

  it("keeps the active account when a link names someone else's", async () => {
    const { adapters, dependencies } = renderApp({ routes: DOCUMENT_ROUTES })
    await findHome()

    await act(async () => adapters.links.emit(`${DOCUMENT_LINK}?accountId=${ORGANISATION_ID}`))

    await screen.findByText(DOCUMENT.title)
    expect(dependencies.sessionStore.getState().activeAccountId).toBe(buildAccount().id)
  })

  it('resumes code entry after a restart', async () => {
    renderApp({
      me: null,
      arrange: ({ sessionStore }) =>
        sessionStore
          .getState()
          .setPendingSignIn({ ...buildOtpDelivery(), sentAt: Date.now() - 2 * MINUTE_MS }),
    })

    expect(await screen.findByText(/^Valid for (3:00|2:5\d)$/)).toBeVisible()
  })
})
