import { buildCertificate, buildMe } from '@dev/testing/builders'
import { createRefusal } from '@dev/testing/FakeApi'
import { buildKycChallenge, buildKycState } from '@dev/testing/kycBuilders'
import { renderScreen } from '@dev/testing/renderScreen'
import type { TestOptions } from '@dev/testing/testDependencies'
import { act, screen } from '@testing-library/react-native'

import type { KycState } from '@/api/types'

import { IdentityCaptureScreen } from './IdentityCaptureScreen'

jest.useFakeTimers()

const PENDING = buildKycState({
  kycStatus: 'pending',
  checkStatus: 'pending',
  purpose: 'enrollment',
})
const REJECTED = buildKycState({
  kycStatus: 'rejected',
  checkStatus: 'rejected',
  purpose: 'enrollment',
  reason: 'The number on the card was blurred.',
  remainingAttemptCount: 2,
})

function renderCapture(state: KycState = buildKycState(), options: TestOptions = {}) {
  const context = renderScreen(IdentityCaptureScreen, {
    me: buildMe({ kycStatus: state.kycStatus, certificate: null }),
    ...options,
    routes: {
      'GET /kyc/status': state,
      'POST /kyc/challenges': buildKycChallenge(),
      'POST /kyc': () => {
        context.api.setRoute('GET /kyc/status', PENDING)
        return PENDING
      },
      ...options.routes,
    },
  })
  const press = async (name: string) =>
    context.user.press(await screen.findByRole('button', { name }))

  async function giveConsent() {
    await context.user.press(await screen.findByRole('checkbox'))
    await press('Start')
  }
  async function captureCard() {
    await giveConsent()
    await press('Take photo')
    await press('Use this photo')
  }
  async function captureSelfie() {
    await press('I am ready')
    await act(() => jest.advanceTimersByTimeAsync(10_000))
  }
  return { ...context, captureCard, captureSelfie, giveConsent, press }
}

describe('capture', () => {
  it('cannot start without consent', async () => {
    renderCapture()

    expect(await screen.findByRole('button', { name: 'Start' })).toBeDisabled()
  })

  it("uploads the card and frames for each of the server's prompts", async () => {
    const { api, captureCard, captureSelfie } = renderCapture()

    await captureCard()
    await captureSelfie()

    expect(await screen.findByText('Pending')).toBeVisible()
    const form = api.findRequests('POST /kyc')[0]?.body
    const partNames = ['challengeId', 'card', 'neutral', 'turn_left', 'blink', 'turn_right']
    expect(partNames.map((name) => form.getAll(name).length)).toEqual([1, 1, 2, 3, 3, 3])
  })

  it('deletes the pictures after the upload', async () => {
    const { adapters, captureCard, captureSelfie } = renderCapture()

    await captureCard()
    await captureSelfie()

    await screen.findByText('Pending')
    expect(adapters.files.removeTemporary.mock.calls).toEqual([
      ['file:///back.jpg'],
      ['file:///front.jpg'],
    ])
  })

  it('explains a blocked camera and links to the settings', async () => {
    const { adapters, giveConsent, press } = renderCapture()
    adapters.camera.getPermission.mockResolvedValue('blocked')

    await giveConsent()
    await press('Open Settings')

    expect(screen.getByText('Absah needs the camera')).toBeVisible()
    expect(adapters.links.openSettings).toHaveBeenCalled()
  })

  it('uploads nothing when the app was left during the selfie', async () => {
    const { adapters, api, captureCard, press } = renderCapture()
    await captureCard()
    await press('I am ready')

    adapters.appState.emit('background')
    await act(() => jest.advanceTimersByTimeAsync(10_000))

    expect(screen.getByRole('button', { name: 'I am ready' })).toBeVisible()
    expect(api.findRequests('POST /kyc')).toEqual([])
  })

  it('sends the same pictures again after a lost connection', async () => {
    const { api, captureCard, captureSelfie, press } = renderCapture()
    await captureCard()
    api.isReachable = false
    await captureSelfie()
    await screen.findByText('Your photos were not sent')
    api.isReachable = true

    await press('Try again')

    expect(await screen.findByText('Pending')).toBeVisible()
  })

  it('keeps the card when the challenge has expired', async () => {
    const routes = {
      'POST /kyc': createRefusal(409, 'kyc_challenge_expired', 'That took too long.'),
    }
    const { captureCard, captureSelfie, press } = renderCapture(undefined, { routes })
    await captureCard()
    await captureSelfie()

    await press('Take a new selfie')

    expect(await screen.findByRole('button', { name: 'I am ready' })).toBeVisible()
  })

  it('renews an expired certificate with a selfie alone', async () => {
    const { api, giveConsent } = renderCapture(
      buildKycState({ kycStatus: 'verified', checkStatus: 'verified' }),
      {
        me: buildMe({ certificate: buildCertificate({ state: 'expired', isRenewable: true }) }),
        routes: {
          'POST /kyc/challenges': buildKycChallenge({ purpose: 'renewal', isCardRequired: false }),
        },
      },
    )

    await giveConsent()

    expect(await screen.findByRole('button', { name: 'I am ready' })).toBeVisible()
    expect(api.findRequests('POST /kyc/challenges')[0]?.body).toEqual({
      hasConsented: true,
      purpose: 'renewal',
    })
  })
})

describe('result', () => {
  it('turns from Pending to Verified, with the expiry date', async () => {
    const { api } = renderCapture(PENDING)
    await screen.findByText('Pending')

    api.setRoute(
      'GET /kyc/status',
      buildKycState({ kycStatus: 'verified', checkStatus: 'verified' }),
    )
    api.setRoute('GET /me', buildMe())

    expect(await screen.findByText('Verified')).toBeVisible()
    expect(screen.getByText(/valid until 4 Nov 2027/)).toBeVisible()
  })

  it('gives the reason of a rejection and the attempts left', async () => {
    renderCapture(REJECTED)

    expect(await screen.findByText('The number on the card was blurred.')).toBeVisible()
    expect(screen.getByText(/^2 attempts left/)).toBeVisible()
  })

  it('names the time of the next attempt after the third', async () => {
    renderCapture({ ...REJECTED, remainingAttemptCount: 0, nextAttemptAt: '2099-01-11T02:00:00Z' })

    expect(await screen.findByText(/Next attempt: 11 Jan 2099, 09:00 WIB/)).toBeVisible()
    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled()
  })

  it('lets a rejected user ask for a person', async () => {
    const { api, press } = renderCapture({ ...REJECTED, canRequestReview: true })
    await screen.findByText('Rejected')
    for (const route of ['POST /kyc/review-request', 'GET /kyc/status']) {
      api.setRoute(route, { ...PENDING, checkStatus: 'staff_review' })
    }

    await press('Ask a person to look')

    expect(await screen.findByText('A person is taking a look')).toBeVisible()
  })
})
