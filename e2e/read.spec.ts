import type { Page } from '@playwright/test'

import type { Point } from '@/components/page-viewer/geometry'

import { expect, expectAccessible, getButton, getText, openAppAs, test } from './support'
import { getPageCanvas, locateOnPage } from './support/documentFlows'

const STEP_COUNT = 10

/** Moves one finger along each of `paths`, all at the same time. */
async function moveTouches(page: Page, paths: { from: Point; offset: Point }[]) {
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = paths.map(({ from, offset }, id) => ({
      id,
      x: from.x + (offset.x * step) / STEP_COUNT,
      y: from.y + (offset.y * step) / STEP_COUNT,
    }))
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test.beforeEach(async ({ page, server }) => {
  const sender = await server.createUser('Budi Santoso')
  const reader = await server.createUser('Siti Rahmawati')
  await server.sendDocument(sender, { title: 'Laporan', pageCount: 100, recipients: [reader] })
  await openAppAs(page, reader)
  await getText(page, 'Laporan').click()
  await getText(page, 'Read document').click()
  await expect(getText(page, 'Page 1 of 100')).toBeVisible()
})

test('a swipe turns the page, and only the neighbors are mounted', async ({ page }) => {
  const from = await locateOnPage(page, 1, { x: 0.8, y: 0.5 })

  await moveTouches(page, [{ from, offset: { x: -220, y: 0 } }])

  await expect(getText(page, 'Page 2 of 100')).toBeVisible()
  await expect(page.getByTestId('page-viewport').getByTestId(/^pdf-page-/)).toHaveCount(3)
})

test('a pinch zooms in, and the page is drawn again at its new size', async ({ page }) => {
  const { x, y } = await locateOnPage(page, 1, { x: 0.5, y: 0.3 })
  const measureCanvas = () =>
    getPageCanvas(page, 1).evaluate((canvas: HTMLCanvasElement) => ({
      pixelWidth: canvas.width,
      screenWidth: canvas.getBoundingClientRect().width,
    }))
  const fittedWidth = (await measureCanvas()).screenWidth

  await moveTouches(page, [
    { from: { x: x - 40, y }, offset: { x: -80, y: 0 } },
    { from: { x: x + 40, y }, offset: { x: 80, y: 0 } },
  ])

  await expect
    .poll(async () => (await measureCanvas()).pixelWidth)
    .toBeGreaterThan(1.5 * fittedWidth)
  const { pixelWidth, screenWidth } = await measureCanvas()
  expect(pixelWidth / screenWidth).toBeCloseTo(1)
})

test('the grid mounts only the visible thumbnails, and opens a page', async ({ page }) => {
  await getButton(page, 'Show all pages').click()
  await expect(getPageCanvas(page, 8)).toBeVisible()
  expect(await page.getByTestId(/^pdf-page-/).count()).toBeLessThan(30)
  await expectAccessible(page)

  await getButton(page, 'Page 8').click()

  await expect(getText(page, 'Page 8 of 100')).toBeVisible()
})
