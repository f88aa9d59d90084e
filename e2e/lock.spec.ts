import type { Page } from '@playwright/test'

import type { DeviceSession, StaffCaseSummary } from '@/api/types'

import {
  createEmailAddress,
  enterPin,
  expect,
  expectAccessible,
  getButton,
  getText,
  openAppAs,
  storeSession,
  test,
  TEST_PIN,
} from './support'
import {
  captureIdentity,
  enterNewPin,
  signInWithCode,
  submitRegistration,
} from './support/onboarding'

const MINUTE_MS = 60_000

function getHomeHeading(page: Page) {
  return page.getByRole('heading', { name: 'Documents', exact: true })
}

function setVisibility(page: Page, visibility: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, visibility)
}

async function leaveApp(page: Page, durationMs: number) {
  await setVisibility(page, 'hidden')
  await page.clock.setSystemTime(Date.now() + durationMs)
  await setVisibility(page, 'visible')
}

test('acceptance check 11: Biometrics', async ({ page, server }) => {
  await page.clock.install()
  await page.goto('/')
  await signInWithCode(page, server, createEmailAddress('Siti'))
  await submitRegistration(page, 'Siti Rahmawati')
  await getButton(page, 'Later').click()
  await enterNewPin(page)
  await getButton(page, 'Turn on biometrics').click()
  await expect(getHomeHeading(page)).toBeVisible()

  await leaveApp(page, 6 * MINUTE_MS)

  const prompt = page.getByRole('dialog', { name: 'Simulated biometric prompt' })
  await expect(prompt).toContainText('Unlock Absah')
  await prompt.getByRole('button', { name: 'Cancel' }).click()
  await expect(getText(page, 'Enter your PIN to unlock Absah')).toBeVisible()
  await expect(getHomeHeading(page)).toBeHidden()
  await enterPin(page)
  await expect(getHomeHeading(page)).toBeVisible()
})

test('the lockout countdown survives a reinstall', async ({ page, server }) => {
  const user = await server.createUser('Budi Santoso')
  await openAppAs(page, user)
  await page.reload()
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(page, '000000')
  await expect(page.getByRole('timer')).toBeVisible()

  await storeSession(page, user)
  await page.goto('/')

  await expect(page.getByRole('timer')).toHaveText(/^(30:00|2\d:\d\d)$/)
  await expectAccessible(page)
})

test('a forgotten PIN is reset after a selfie and staff approval', async ({ page, server }) => {
  const user = await server.createUser('Wayan Sudiarta')
  const staff = await server.createUser('Ayu Pratiwi', { isStaff: true })
  await page.goto('/')
  await signInWithCode(page, server, user.email)
  await getButton(page, 'Forgot PIN?').click()
  await getButton(page, 'Start').click()
  // A test user has no enrolled face, so the server also asks for the card.
  await captureIdentity(page)
  await expect(getText(page, 'Our team is checking')).toBeVisible()

  const cases = await server.request<StaffCaseSummary[]>(staff, 'GET', '/staff/cases')
  const caseId = cases.findLast(
    ({ type, userName }) => type === 'pin_reset' && userName === user.name,
  )?.id
  await server.request(staff, 'POST', `/staff/cases/${caseId}/decision`, {
    decision: 'approve',
    reason: 'Same person.',
  })
  await page.reload()
  await getButton(page, 'Forgot PIN?').click()
  await expect(getText(page, 'Create a new PIN')).toBeVisible()
  await enterNewPin(page, '975310')

  await expect(getHomeHeading(page)).toBeVisible()
})

test('a remote sign-out returns the open app to Welcome', async ({ page, server }) => {
  const user = await server.createUser('Budi Santoso')
  const [session] = await server.request<DeviceSession[]>(user, 'GET', '/me/sessions')
  const otherDevice = await server.request<object>(null, 'POST', '/dev/sessions', {
    contact: user.email,
  })
  await openAppAs(page, user)
  await expect(getHomeHeading(page)).toBeVisible()

  await server.request({ ...user, ...otherDevice }, 'DELETE', `/me/sessions/${session?.id}`)

  await expect(getButton(page, 'Send code')).toBeVisible()
})

test('the PIN can be typed on a keyboard', async ({ page, server }) => {
  await storeSession(page, await server.createUser('Budi Santoso'))
  await page.goto('/')
  await expect(getButton(page, '0')).toBeVisible()

  for (const key of ['9', 'Backspace', ...TEST_PIN]) await page.keyboard.press(key)

  await expect(getHomeHeading(page)).toBeVisible()
})
