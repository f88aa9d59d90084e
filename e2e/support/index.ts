import { expect, test as baseTest } from '@playwright/test'

import { HIDE_MENU_STORAGE_KEY } from '../../dev/constants'
import { ServerApi } from './ServerApi'

export * from './app'
export * from './pdf'
export * from './ServerApi'
export { expect }

/** Playwright's `test` with the `server` fixture. An uncaught error in the app fails the test. */
export const test = baseTest.extend<{ server: ServerApi; hasDevelopmentMenu: boolean }>({
  hasDevelopmentMenu: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies
  baseURL: ({}, use) => use(process.env.E2E_SERVER_URL),

  server: ({ baseURL }, use) => use(new ServerApi(baseURL!)),

  async context({ context, hasDevelopmentMenu }, use) {
    const errors: string[] = []
    context.on('weberror', (webError) =>
      errors.push(webError.error().stack ?? String(webError.error())),
    )
    if (!hasDevelopmentMenu) {
      await context.addInitScript((key) => {
        if (location.protocol === 'http:') localStorage.setItem(key, 'true')
      }, HIDE_MENU_STORAGE_KEY)
    }
    await use(context)
    expect(errors).toEqual([])
  },
})
