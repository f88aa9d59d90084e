import { randomInt } from 'node:crypto'

import { expect, type Page } from '@playwright/test'

import { enterCode, enterPin, getButton, getText } from './app'
import type { ServerApi } from './ServerApi'

export function createNationalId() {
  return `327301450890${randomInt(1000, 10_000)}`
}

/** Starts on Welcome, and ends on the screen after the code. */
export async function signInWithCode(page: Page, server: ServerApi, contact: string) {
  await page.getByRole('textbox', { name: 'Phone number or e-mail' }).fill(contact)
  await enterCode(
    page,
    await server.waitForCode(contact, () => getButton(page, 'Send code').click()),
  )
}

/** Fills and submits Registration after a sign-in by e-mail. */
export async function submitRegistration(
  page: Page,
  name: string,
  nationalId = createNationalId(),
) {
  await page.getByLabel('Full name').fill(name)
  await page.getByLabel('National ID number (NIK)').fill(nationalId)
  await page.getByLabel('Date of birth').fill('5/8/1990')
  await page.getByLabel('Phone number').fill(`08123${randomInt(1_000_000, 10_000_000)}`)
  await getButton(page, 'Continue').click()
}

async function giveConsent(page: Page) {
  await page.getByRole('checkbox').click()
  await getButton(page, 'Start').click()
}

async function captureSelfie(page: Page) {
  await getButton(page, 'I am ready').click()
  await expect(getText(page, 'Look straight ahead')).toBeVisible()
  await expect(getText(page, 'Your selfie frames are deleted after the check.')).toBeHidden({
    timeout: 60_000,
  })
}

/** Starts on the consent step, and ends once the card and the selfie are captured. */
export async function captureIdentity(page: Page) {
  await giveConsent(page)
  await getButton(page, 'Take photo').click()
  await getButton(page, 'Use this photo').click()
  await captureSelfie(page)
}

export async function enterNewPin(page: Page, pin?: string) {
  await enterPin(page, pin)
  await expect(getText(page, 'Enter it again')).toBeVisible()
  await enterPin(page, pin)
}

/** Starts on the consent step of a new user, and ends on the offer of biometrics. */
export async function verifyAndSetPin(page: Page) {
  await captureIdentity(page)
  await expect(getText(page, 'Your certificate is ready')).toBeVisible()
  await getButton(page, 'Next: set your PIN').click()
  await enterNewPin(page)
  await expect(getButton(page, 'Turn on biometrics')).toBeVisible()
}
