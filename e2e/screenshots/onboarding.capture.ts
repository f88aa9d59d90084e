import type { KycState, PinReset } from '@/api/types'

import { buildOtpDelivery } from '../../dev/testing/builders'
import { buildKycState } from '../../dev/testing/kycBuilders'
import { createEmailAddress, enterCode, enterPin, openAppAs, storeSession } from '../support'
import { createNationalId } from '../support/onboarding'
import { LONG_NAME, test } from './fixtures'

const REJECTION = { kycStatus: 'rejected', checkStatus: 'rejected' } as const

const identityResults: Record<string, Partial<KycState>> = {
  pending: { kycStatus: 'pending', checkStatus: 'pending' },
  'staff-review': { kycStatus: 'pending', checkStatus: 'staff_review' },
  'no-attempts': { ...REJECTION, remainingAttemptCount: 0, nextAttemptAt: '2027-01-11T03:00:00Z' },
  rejected: { ...REJECTION, remainingAttemptCount: 2, canRequestReview: true },
}

const pinResetSteps: PinReset['step'][] = ['checking', 'code', 'staff_review', 'new_pin']

test('sign-in and onboarding', async ({ app, page, server }) => {
  const { common, identity, pin, registration, signIn } = app.text
  const email = createEmailAddress('Siti')
  await page.goto('/')
  await app.waitForText(signIn.welcome.sendCode)
  await app.capture('welcome')
  await app.captureOffline('welcome')
  await app.fill(signIn.welcome.contactLabel, 'siti@')
  await app.press(signIn.welcome.sendCode)
  await app.capture('welcome-invalid')

  await app.fill(signIn.welcome.contactLabel, email)
  const code = await server.waitForCode(email, () => app.press(signIn.welcome.sendCode))
  await app.capture('sign-in-code')
  await enterCode(page, code === '000000' ? '000001' : '000000')
  await app.capture('sign-in-code-wrong')
  await enterCode(page, code)

  await app.waitForText(registration.title)
  await app.capture('registration')
  await app.press(common.continue)
  await app.capture('registration-invalid')
  await app.fill(registration.name, 'Siti Rahmawati')
  await app.fill(registration.nationalId, createNationalId())
  await app.fill(registration.dob, '5/8/1990')
  await app.fill(registration.phone, '081234567890')
  await app.press(common.continue)

  await page.getByRole('checkbox').click()
  await app.capture('identity-consent')
  await app.press(identity.consent.start)
  await app.capture('identity-card')
  await app.press(identity.card.capture)
  await app.capture('identity-card-review')
  await app.press(identity.card.use)
  await app.capture('identity-selfie')
  await app.captureFailure('identity-upload', '**/kyc', async () => {
    const upload = page.waitForRequest('**/kyc', { timeout: 90_000 })
    await app.press(identity.liveness.start)
    await app.waitForText(identity.liveness.prompts.neutral.title)
    await app.captureWhileLoading('identity-selfie-prompt')
    await upload
  })
  await app.press(common.retry)
  await app.waitForText(identity.result.verified.title)
  await app.capture('identity-result-verified')

  await app.press(identity.result.setPin)
  await app.capture('set-pin')
  await enterPin(page, '123456')
  await app.capture('set-pin-trivial')
  await enterPin(page)
  await app.waitForText(pin.create.confirmTitle)
  await app.capture('set-pin-confirm')
  await enterPin(page)
  await app.waitForText(pin.biometrics.title)
  await app.capture('set-pin-biometrics')
})

test('an expired code', async ({ app, page }) => {
  const { pin, signIn } = app.text
  await app.overrideResponse('**/auth/otp/request', { expiresInSeconds: 1, resendInSeconds: 1 })
  await page.goto('/')
  await app.fill(signIn.welcome.contactLabel, createEmailAddress('Siti'))
  await app.press(signIn.welcome.sendCode)
  await app.waitForText(pin.code.expired)
  await app.capture('sign-in-code-expired')
})

test('identity results', async ({ app, page, server }) => {
  const { home, identity } = app.text
  await openAppAs(page, await server.createUser('Dewi Lestari', { isVerified: false }))
  await app.waitForText(home.firstDocument.title)
  await app.capture('home-not-verified')
  await app.captureQueryStates('identity', '**/kyc/status', () =>
    app.pressRow(home.identity.none.action),
  )

  for (const [name, state] of Object.entries(identityResults)) {
    await app.overrideResponse('**/kyc/status', buildKycState({ purpose: 'enrollment', ...state }))
    await page.reload()
    await enterPin(page)
    await app.pressRow(home.identity.none.action)
    await app.capture(`identity-result-${name}`)
  }
  await app.pressRow(identity.result.editRegistration)
  await app.capture('edit-registration')
})

test('unlock', async ({ app, page, server }) => {
  const { common, pin } = app.text
  await storeSession(page, await server.createUser(LONG_NAME))
  await app.captureQueryStates('unlock', '**/auth/session', () => page.goto('/'))
  await enterPin(page, '000000')
  await app.capture('unlock-wrong')
  for (let attempt = 1; attempt < 5; attempt += 1) await enterPin(page, '000000')
  await app.waitForText(pin.entry.lockedTitle)
  await app.capture('unlock-locked')
  await app.press(common.help)
  await app.capture('help')
})

test('forgot PIN', async ({ app, page, server }) => {
  const { pin } = app.text
  await storeSession(page, await server.createUser('Siti Rahmawati'))
  await page.goto('/')
  await app.captureQueryStates('forgot-pin', '**/auth/pin-reset', () => app.press(pin.entry.forgot))
  await app.press(pin.reset.start)
  await app.capture('forgot-pin-liveness')

  for (const step of pinResetSteps) {
    await app.overrideResponse('**/auth/pin-reset', { step, delivery: buildOtpDelivery() })
    await page.reload()
    await app.press(pin.entry.forgot)
    await app.capture(`forgot-pin-${step}`)
  }
})

test('invitation', async ({ app, page, server }) => {
  const { signIn } = app.text
  const email = createEmailAddress('Kantor')
  await server.sendDocument(await server.createUser(LONG_NAME), { recipients: [email] })
  const [path] = await server.waitForMessage(email, /\/app\/invitations\/[\w-]+/)
  await page.goto(path)
  await app.waitForText(signIn.invitation.title)
  await app.capture('welcome-invited')

  const user = await server.createUser('Siti Rahmawati')
  await app.captureQueryStates('invitation', /(?<!\/app)\/invitations\//, () =>
    openAppAs(page, user, path),
  )
  await app.press(signIn.invitation.addContact)
  await app.capture('add-contact-invited')
  await openAppAs(page, user, '/app/invitations/unknown')
  await app.waitForText(signIn.invitation.invalidTitle)
  await app.capture('invitation-invalid')
})
