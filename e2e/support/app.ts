import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

import { SESSION_STORAGE_KEY } from '@/store/sessionStore'

import { TEST_PIN, type TestUser } from './ServerApi'

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

/** Finds text on the screen in front; the screens under it stay in the page, hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

export async function enterPin(page: Page, pin = TEST_PIN) {
  // The pad ignores keys while it is submitting the previous PIN.
  await expect(page.getByRole('img', { name: /^0 (of|dari) 6 / })).toBeVisible()
  for (const digit of pin) await getButton(page, digit).click()
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: /^(6-digit code|Kode 6 digit)$/ }).fill(code)
}

/** Leaves the app, and replaces all that it stored with the token and account of `user`. */
export async function storeSession(page: Page, user: TestUser) {
  const state = { token: user.token, activeAccountId: user.accountId }
  // Session storage belongs to an origin, so a page of the server must be open first.
  await page.goto('/service-info')
  await page.evaluate(([key, value]) => sessionStorage.setItem(key, value), [
    SESSION_STORAGE_KEY,
    JSON.stringify({ state, version: 0 }),
  ] as const)
}

/** Opens `path` with the session of `user`, as after a restart, and unlocks with the PIN. */
export async function openAppAs(page: Page, user: TestUser, path = '/') {
  await storeSession(page, user)
  await page.goto(path)
  await enterPin(page)
  await expect(getButton(page, '0')).toBeHidden()
}

/** Runs `openPicker`, and answers the file picker that it opens. */
export async function chooseFile(
  page: Page,
  openPicker: () => Promise<unknown>,
  buffer: Buffer,
  name = 'perjanjian.pdf',
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()])
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer })
}

/** Fails when axe finds a serious or critical WCAG violation on the screen. */
export async function expectAccessible(page: Page, screenName?: string) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe can skip the blank page in which it merges their results.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze()
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
  expect.soft(findings, screenName).toEqual([])
}
