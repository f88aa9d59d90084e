import { buffer } from 'node:stream/consumers'

import { expect, type Locator, type Page } from '@playwright/test'

import type { Point } from '@/components/page-viewer/geometry'

import { chooseFile, enterCode, enterPin, getButton, getText } from './app'
import type { ServerApi, TestUser } from './ServerApi'

/** Waits until `locator` has stopped moving, and returns its rectangle in the window. */
export async function getSettledBox(locator: Locator) {
  await (await locator.elementHandle())!.waitForElementState('stable')
  return (await locator.boundingBox())!
}

/** Finds the canvas of a page; while zoomed, the one that is drawn at the zoomed size. */
export function getPageCanvas(page: Page, pageNumber: number) {
  return page
    .getByTestId(`pdf-page-${pageNumber}`)
    .locator('canvas')
    .filter({ visible: true })
    .last()
}

/** Converts `point`, in fractions of the PDF page `pageNumber`, to window coordinates. */
export async function locateOnPage(page: Page, pageNumber: number, point: Point) {
  const box = await getSettledBox(getPageCanvas(page, pageNumber))
  return { x: box.x + point.x * box.width, y: box.y + point.y * box.height }
}

export async function tapOnPage(page: Page, pageNumber: number, point: Point) {
  const { x, y } = await locateOnPage(page, pageNumber, point)
  await page.touchscreen.tap(x, y)
}

export async function dragByMouse(page: Page, locator: Locator, offset: Point) {
  const { x, y, width, height } = await getSettledBox(locator)
  await page.mouse.move(x + width / 2, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 12 })
  await page.mouse.up()
}

/** Goes from Home to Recipients with a new draft of `pdf`. */
export async function uploadPdf(page: Page, pdf: Buffer, fileName: string) {
  await getButton(page, /^(New document|Create your first document)$/)
    .first()
    .click()
  await chooseFile(page, () => getButton(page, 'Choose a PDF').click(), pdf, fileName)
  await getButton(page, 'Next: add recipients').click()
}

export async function addRecipient(page: Page, contact: string) {
  await page.getByRole('textbox', { name: 'E-mail or phone number' }).fill(contact)
  await getButton(page, 'Add').click()
  await expect(page.getByRole('listitem').filter({ hasText: contact })).toBeVisible()
}

/** Goes from Recipients to the sent document, with one signature field at each of `centers`. */
export async function placeFieldsAndSend(page: Page, pageNumber: number, centers: Point[]) {
  await getButton(page, 'Next: place fields').click()
  for (const [index, center] of centers.entries()) {
    await tapOnPage(page, pageNumber, center)
    await expect(getButton(page, /^Signature box for/)).toHaveCount(index + 1)
  }
  await getButton(page, 'Send').click()
  await expect(getText(page, 'Progress')).toBeVisible()
}

/** Goes from Home to the Sign screen of the document `title`. */
export async function openForSigning(page: Page, title: string) {
  await getText(page, title).click()
  await getButton(page, 'Sign').click()
}

export async function confirmWithPinAndCode(page: Page, server: ServerApi, signer: TestUser) {
  await getButton(page, 'Confirm').click()
  await enterCode(page, await server.waitForCode(signer.email, () => enterPin(page)))
}

/** Goes from Home to the success screen. */
export async function signInApp(page: Page, server: ServerApi, signer: TestUser, title: string) {
  await openForSigning(page, title)
  await confirmWithPinAndCode(page, server, signer)
  await expect(getText(page, 'You signed')).toBeVisible()
}

/** Returns the file that Document Detail's download button saves. */
export async function downloadSignedPdf(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download signed PDF').click(),
  ])
  return buffer(await download.createReadStream())
}

/** Starts counting touches and clicks. Returns a function that reads the count. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 }
    addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true })
    return state
  })
  return () => counter.evaluate(({ tapCount }) => tapCount)
}
