import { expect, type Page, type Request, type Route } from '@playwright/test'

import type { Locale } from '@/core/localization'
import * as en from '@/core/localization/en'
import * as id from '@/core/localization/id'

import { expectAccessible, getText } from '../support'

const OUTPUT_DIRECTORY = 'screenshots'
const IDLE_INTERVAL_MS = 250
const MAX_IDLE_WAIT_MS = 3000
const COLOR_SCHEMES = { en: ['dark', 'light'], id: ['light'] } as const
const SERVER_ERROR = { status: 500, body: 'Internal Server Error' }

/** Converts a translation to a pattern in which each `{{placeholder}}` matches any text. */
function convertToPattern(template: string) {
  return template.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\{\{\w+\}\}/g, '.+')
}

/** Operates the app in `locale`, and captures its screens. */
export class AppDriver {
  readonly text
  private readonly pendingRequests = new Set<Request>()

  constructor(
    readonly page: Page,
    private readonly locale: Locale,
  ) {
    this.text = { en, id }[locale]
    page.on('request', (request) => this.pendingRequests.add(request))
    page.on('requestfinished', (request) => this.pendingRequests.delete(request))
    page.on('requestfailed', (request) => this.pendingRequests.delete(request))
    page.on('framenavigated', () => this.pendingRequests.clear())
  }

  /** Presses the topmost control whose whole name is `label`. */
  press(label: string, role: 'button' | 'radio' = 'button') {
    const name = new RegExp(`^${convertToPattern(label)}$`)
    return this.page.getByRole(role, { name }).last().click()
  }

  /** Presses the topmost control whose name contains `label`. */
  pressRow(label: string, role: 'button' | 'radio' | 'tab' | 'switch' = 'button') {
    const name = new RegExp(convertToPattern(label))
    return this.page.getByRole(role, { name }).last().click()
  }

  goBack() {
    return this.press(this.text.ui.back)
  }

  fill(label: string, value: string) {
    return this.page.getByRole('textbox', { name: label, exact: true }).last().fill(value)
  }

  waitForText(template: string) {
    const pattern = new RegExp(`^${convertToPattern(template)}$`)
    return expect(getText(this.page, pattern).first()).toBeVisible({ timeout: 60_000 })
  }

  /** Replaces properties of the real response of each request that matches `url`. */
  overrideResponse(url: string, overrides: object) {
    return this.page.route(url, async (route) => {
      const response = await route.fetch()
      await route.fulfill({ json: { ...(await response.json()), ...overrides } })
    })
  }

  /** Saves `name` in each color scheme of the locale's passes, and scans each with axe. */
  async capture(name: string) {
    await expect.poll(() => [...this.pendingRequests].map((request) => request.url())).toEqual([])
    await this.waitUntilIdle()
    await expect(this.page.locator('[data-testid^=pdf-page-]:empty:visible')).toHaveCount(0)
    await this.captureWhileLoading(name)
  }

  /** Like `capture`, but does not wait for requests to finish. */
  async captureWhileLoading(name: string) {
    for (const colorScheme of COLOR_SCHEMES[this.locale]) {
      await this.page.emulateMedia({ colorScheme })
      await this.waitUntilIdle()
      const path = `${OUTPUT_DIRECTORY}/${this.locale}-${colorScheme}/${name}.png`
      await this.page.screenshot({ path })
      await expectAccessible(this.page, path)
    }
  }

  /** Captures the open sheet, and closes it. */
  async captureSheet(name: string) {
    await expect(this.page.getByRole('dialog').last()).toBeInViewport()
    await this.capture(name)
    await this.page.mouse.click(160, 8)
    await expect(this.page.getByRole('dialog')).toBeHidden()
  }

  async captureOffline(name: string) {
    await this.page.context().setOffline(true)
    await this.capture(`${name}-offline`)
    const probe = this.page.waitForResponse('**/health')
    await this.page.context().setOffline(false)
    await probe
  }

  /** Runs `action`, captures the wait for `url`, and then captures its failure. */
  async captureFailure(name: string, url: string | RegExp, action: () => Promise<unknown>) {
    const heldRoutes: Route[] = []
    await this.page.route(url, (route) => void heldRoutes.push(route))
    await action()
    await expect.poll(() => heldRoutes.length).toBeGreaterThan(0)
    await this.captureWhileLoading(`${name}-loading`)
    await this.page.route(url, (route) => route.fulfill(SERVER_ERROR))
    await Promise.all(heldRoutes.map((route) => route.fulfill(SERVER_ERROR)))
    await this.capture(`${name}-error`)
    await this.page.unroute(url)
  }

  /** Captures the screen that `open` opens while `url` loads, after it fails, and after a retry. */
  async captureQueryStates(name: string, url: string | RegExp, open: () => Promise<unknown>) {
    await this.captureFailure(name, url, open)
    await this.press(this.text.ui.retry)
    await this.capture(name)
  }

  /** Waits until the DOM stops changing. A countdown never stops, so the wait has a limit. */
  private waitUntilIdle() {
    return this.page.evaluate(
      async ([intervalMs, maxWaitMs]) => {
        const deadline = performance.now() + maxWaitMs
        let hasChanged = true
        const observer = new MutationObserver(() => (hasChanged = true))
        observer.observe(document.body, { subtree: true, childList: true, attributes: true })
        while (hasChanged && performance.now() < deadline) {
          hasChanged = false
          await new Promise((resolve) => setTimeout(resolve, intervalMs))
        }
        observer.disconnect()
      },
      [IDLE_INTERVAL_MS, MAX_IDLE_WAIT_MS] as const,
    )
  }
}
