import type { Page } from '@playwright/test'

import {
  expect,
  expectAccessible,
  getButton,
  getText,
  openAppAs,
  type ServerApi,
  test,
} from './support'

const TITLE = 'Perjanjian Sewa Ruko'

async function openDocumentOnline(page: Page, server: ServerApi) {
  const sender = await server.createUser('Budi Santoso')
  const signer = await server.createUser('Siti Rahmawati')
  await server.sendDocument(sender, { title: TITLE, recipients: [signer] })
  await openAppAs(page, signer)
  await getText(page, TITLE).click()
  await expect(page.locator('canvas').first()).toBeVisible()
  await expect(getButton(page, 'Sign')).toBeEnabled()
}

/** Returns whether a visible page has any dark pixel. */
function hasDrawnPage(page: Page) {
  return page
    .locator('canvas')
    .filter({ visible: true })
    .evaluateAll((canvases: HTMLCanvasElement[]) =>
      canvases.some((canvas) => {
        const pixels = canvas.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height).data
        return pixels?.some(
          (value, index) => index % 4 === 0 && value < 200 && pixels[index + 3] === 255,
        )
      }),
    )
}

test('acceptance check 10: Offline', async ({ context, page, server }) => {
  await openDocumentOnline(page, server)
  await expect.poll(() => hasDrawnPage(page)).toBe(true)
  await getButton(page, 'Back').click()

  await context.setOffline(true)
  await getText(page, TITLE).click()

  await expect(getButton(page, 'Sign')).toBeDisabled()
  await expect(getText(page, 'Needs connection')).toBeVisible()
  await expect(getText(page, /^Offline\. Showing the copy from/)).toBeVisible()
  await expect.poll(() => hasDrawnPage(page)).toBe(true)
  await expectAccessible(page)
})

test('Sign comes back with the connection', async ({ context, page, server }) => {
  await openDocumentOnline(page, server)
  await context.setOffline(true)
  await expect(getButton(page, 'Sign')).toBeDisabled()

  await context.setOffline(false)

  await expect(getButton(page, 'Sign')).toBeEnabled()
})

test('the browser stores no document and no PIN hash', async ({ page, server }) => {
  await openDocumentOnline(page, server)

  const stored = await page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }]),
  )

  expect(stored).not.toMatch(new RegExp(`${TITLE}|Siti|hash`))
})
