import type { Page } from '@playwright/test'

import type { Document, Verification } from '@/api/types'

import {
  chooseFile,
  createPdf,
  expect,
  expectAccessible,
  getButton,
  getText,
  openAppAs,
  type ServerApi,
  test,
  type TestUser,
} from './support'
import {
  addRecipient,
  countTaps,
  downloadSignedPdf,
  dragByMouse,
  getPageCanvas,
  getSettledBox,
  locateOnPage,
  placeFieldsAndSend,
  signInApp,
  tapOnPage,
  uploadPdf,
} from './support/documentFlows'

const FIELD_CENTERS = [
  { x: 0.28, y: 0.7 },
  { x: 0.72, y: 0.7 },
]

/** Opens Recipients with a new draft of three pages. Returns a function that reads the draft. */
async function startDraft(page: Page, server: ServerApi, sender: TestUser) {
  await openAppAs(page, sender)
  const response = page.waitForResponse(
    (candidate) =>
      candidate.request().method() === 'POST' && candidate.url().endsWith('/documents'),
  )
  await uploadPdf(page, await createPdf({ pageCount: 3 }), 'Perjanjian_Sewa.pdf')
  const { id } = (await (await response).json()) as Document
  return () => server.request<Document>(sender, 'GET', `/documents/${id}`)
}

test('a PDF is sent to two signers, signed by both and downloaded', async ({ page, server }) => {
  const budi = await server.createUser('Budi Santoso')
  const dewi = await server.createUser('Dewi Lestari')
  await startDraft(page, server, await server.createUser('Siti Rahmawati'))
  await addRecipient(page, budi.email)
  await addRecipient(page, dewi.email)
  await placeFieldsAndSend(page, 3, FIELD_CENTERS)

  for (const signer of [budi, dewi]) {
    await openAppAs(page, signer)
    await signInApp(page, server, signer, 'Perjanjian Sewa')
  }
  await getButton(page, 'View document').click()
  const form = new FormData()
  form.append('file', new Blob([await downloadSignedPdf(page)]), 'signed.pdf')

  const { verdict, signatures } = await server.request<Verification>(null, 'POST', '/verify', form)
  expect(verdict).toBe('valid')
  expect(signatures.filter(({ type }) => type === 'signature')).toMatchObject([
    { signerName: budi.name },
    { signerName: dewi.name },
  ])
})

test('sending 3 pages to two recent recipients takes 10 taps from Home', async ({
  page,
  server,
}) => {
  const sender = await server.createUser('Siti Rahmawati')
  const recipients = [
    await server.createUser('Budi Santoso'),
    await server.createUser('Dewi Lestari'),
  ]
  await server.sendDocument(sender, { title: 'Earlier document', recipients })
  await openAppAs(page, sender)
  const getTapCount = await countTaps(page)
  const systemPickerTapCount = 1

  await uploadPdf(page, await createPdf({ pageCount: 3 }), 'Perjanjian_Sewa.pdf')
  await getButton(page, /^Add budi/i).click()
  await getButton(page, /^Add dewi/i).click()
  await placeFieldsAndSend(page, 3, FIELD_CENTERS)

  expect((await getTapCount()) + systemPickerTapCount).toBe(10)
})

test('a renamed image is refused as not a PDF', async ({ page, server }) => {
  await openAppAs(page, await server.createUser('Siti Rahmawati'))

  await uploadPdf(page, await page.screenshot(), 'photo.pdf')

  await expect(page.getByRole('alert')).toContainText('not a PDF')
  await expect(getButton(page, 'Choose another PDF')).toBeVisible()
})

test('a draft resumes with its recipients and fields after a restart', async ({ page, server }) => {
  const sender = await server.createUser('Siti Rahmawati')
  const getDraft = await startDraft(page, server, sender)
  await getButton(page, 'Add me').click()
  await getButton(page, 'Next: place fields').click()
  await tapOnPage(page, 3, { x: 0.5, y: 0.7 })
  await expect.poll(async () => (await getDraft()).fields).toHaveLength(1)

  await openAppAs(page, sender)
  await page.getByRole('tab', { name: /Drafts/ }).click()
  await getText(page, 'Perjanjian Sewa').click()

  await expect(getButton(page, 'Signature box for You')).toBeVisible()
})

test('the PDF of a draft is replaced and its recipients stay', async ({ page, server }) => {
  const getDraft = await startDraft(page, server, await server.createUser('Siti Rahmawati'))
  await addRecipient(page, 'budi@example.com')

  await getButton(page, 'Replace PDF').click()
  await chooseFile(
    page,
    () => getButton(page, 'Choose a PDF').click(),
    await createPdf({ pageCount: 5 }),
  )
  await getButton(page, 'Replace PDF').click()

  await expect(getText(page, 'budi@example.com')).toBeVisible()
  expect(await getDraft()).toMatchObject({ pageCount: 5 })
})

test('going back asks before it loses a typed recipient', async ({ page, server }) => {
  await startDraft(page, server, await server.createUser('Siti Rahmawati'))
  const input = page.getByRole('textbox', { name: 'E-mail or phone number' })
  await input.fill('budi@exam')

  await getButton(page, 'Back').click()
  await getButton(page, 'Stay').click()

  await expect(input).toHaveValue('budi@exam')
})

test('the steps of sending pass the accessibility scan', async ({ page, server }) => {
  await openAppAs(page, await server.createUser('Siti Rahmawati'))
  await getButton(page, 'Create your first document').click()
  await chooseFile(
    page,
    () => getButton(page, 'Choose a PDF').click(),
    await createPdf({ pageCount: 3 }),
  )
  await expect(getButton(page, 'Next: add recipients')).toBeVisible()
  await expectAccessible(page)

  await getButton(page, 'Next: add recipients').click()
  await addRecipient(page, 'budi@example.com')
  await expectAccessible(page)

  await getButton(page, 'Next: place fields').click()
  await tapOnPage(page, 3, { x: 0.5, y: 0.7 })
  await expect(getButton(page, 'Delete box')).toBeVisible()
  await expectAccessible(page)
})

test.describe('at desktop width, by mouse', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false })

  test('recipients are reordered by dragging', async ({ page, server }) => {
    const getDraft = await startDraft(page, server, await server.createUser('Siti Rahmawati'))
    await addRecipient(page, 'budi@example.com')
    await addRecipient(page, 'dewi@example.com')

    await dragByMouse(page, page.getByTestId('drag-handle-1'), { x: 0, y: 90 })

    await expect
      .poll(async () => (await getDraft()).recipients.map(({ contact }) => contact))
      .toEqual(['dewi@example.com', 'budi@example.com'])
  })

  for (const zoom of [1, 2]) {
    test(`a field is added, moved, resized and sent at zoom ${zoom}`, async ({ page, server }) => {
      const getDraft = await startDraft(page, server, await server.createUser('Siti Rahmawati'))
      await addRecipient(page, 'budi@example.com')
      await getButton(page, 'Next: place fields').click()
      const fittedWidth = (await getSettledBox(getPageCanvas(page, 3))).width
      if (zoom > 1) await getButton(page, 'Zoom in').click()
      await expect
        .poll(async () => (await getSettledBox(getPageCanvas(page, 3))).width)
        .toBeCloseTo(zoom * fittedWidth, 0)
      const { width, height } = await getSettledBox(getPageCanvas(page, 3))

      const { x, y } = await locateOnPage(page, 3, { x: 0.4, y: 0.45 })
      await page.mouse.click(x, y)
      await dragByMouse(page, getButton(page, /^Signature box/), {
        x: 0.1 * width,
        y: 0.1 * height,
      })
      await dragByMouse(page, page.getByTestId('resize-handle'), {
        x: -0.1 * width,
        y: 0.05 * height,
      })
      await getButton(page, 'Send').click()

      await expect(getText(page, 'Progress')).toBeVisible()
      // A new signature field is 0.336 × 0.095 of an A4 page.
      expect((await getDraft()).fields).toMatchObject([
        {
          page: 3,
          x: expect.closeTo(0.5 - 0.336 / 2),
          y: expect.closeTo(0.55 - 0.095 / 2),
          w: expect.closeTo(0.336 - 0.1),
          h: expect.closeTo(0.095 + 0.05),
        },
      ])
    })
  }
})
