import type { Page } from '@playwright/test'

import type { Document, Me } from '@/api/types'

import {
  enterCode,
  enterPin,
  expect,
  expectAccessible,
  getButton,
  getText,
  openAppAs,
  type ServerApi,
  test,
  TEST_PIN,
} from './support'
import {
  confirmWithPinAndCode,
  countTaps,
  downloadSignedPdf,
  dragByMouse,
  getPageCanvas,
  openForSigning,
  signInApp,
} from './support/documentFlows'

const TITLE = 'Perjanjian Sewa'

/** Sends one document for each of `titles` to a new user, and opens that user's Home. */
async function openAsSigner(page: Page, server: ServerApi, titles = [TITLE]) {
  const sender = await server.createUser('Budi Santoso')
  const signer = await server.createUser('Siti Rahmawati')
  const documents: Document[] = []
  for (const title of titles) {
    documents.push(await server.sendDocument(sender, { title, pageCount: 3, recipients: [signer] }))
  }
  await openAppAs(page, signer)
  return { sender, signer, documents }
}

test('acceptance check 5: Sign and complete', async ({ page, server }) => {
  const sender = await server.createUser('Budi Santoso')
  const first = await server.createUser('Siti Rahmawati')
  const last = await server.createUser('Dewi Lestari')
  await server.sendDocument(sender, { title: TITLE, recipients: [first, last] })

  await openAppAs(page, first)
  await signInApp(page, server, first, TITLE)
  await getButton(page, 'View document').click()
  await expect(getText(page, 'Signed')).toHaveCount(1)

  await openAppAs(page, last)
  await signInApp(page, server, last, TITLE)
  await getButton(page, 'View document').click()
  await expect(getText(page, 'Signed')).toHaveCount(2)
  await expect(getText(page, /^Completed/)).toBeVisible()
  expect((await downloadSignedPdf(page)).subarray(0, 5).toString()).toBe('%PDF-')
})

test('acceptance check 6: PIN lockout', async ({ page, server }) => {
  await openAsSigner(page, server)
  await openForSigning(page, TITLE)
  await getButton(page, 'Confirm').click()

  for (let attempt = 1; attempt <= 5; attempt += 1) await enterPin(page, '975310')

  await expect(getText(page, 'Signing is locked')).toBeVisible()
  await expect(page.getByRole('timer')).toHaveText(/^(30:00|29:\d\d)$/)
  await expect(getButton(page, '1')).toBeHidden()
})

test('signing takes 3 taps from Home, plus the PIN and the code', async ({ page, server }) => {
  const { signer } = await openAsSigner(page, server)
  const getTapCount = await countTaps(page)

  await signInApp(page, server, signer, TITLE)

  expect((await getTapCount()) - TEST_PIN.length).toBe(3)
})

test('Next document opens the next one to sign', async ({ page, server }) => {
  const { signer } = await openAsSigner(page, server, [TITLE, 'Surat Kuasa'])
  await signInApp(page, server, signer, TITLE)

  await getButton(page, 'Next document (1 left)').click()

  await expect(getText(page, 'Surat Kuasa')).toBeVisible()
  await expect(getButton(page, 'Confirm')).toBeVisible()
})

test('a copy that differs from the sent file is not signed until it is downloaded again', async ({
  page,
  server,
}) => {
  const { signer } = await openAsSigner(page, server)
  await page.route(
    '**/documents/*/file',
    async (route) => {
      const response = await route.fetch()
      await route.fulfill({
        response,
        body: Buffer.concat([await response.body(), Buffer.from('\n')]),
        headers: { 'Content-Type': 'application/pdf' },
      })
    },
    { times: 1 },
  )
  await openForSigning(page, TITLE)

  await getButton(page, 'Confirm').click()
  await expect(getText(page, 'Document changed')).toBeVisible()
  await getButton(page, 'Download again').click()
  await confirmWithPinAndCode(page, server, signer)

  await expect(getText(page, 'You signed')).toBeVisible()
})

test('a certificate revoked during signing leads to renewal', async ({ page, server }) => {
  const { signer } = await openAsSigner(page, server)
  await openForSigning(page, TITLE)
  await getButton(page, 'Confirm').click()
  await expect(getText(page, 'Enter your PIN')).toBeVisible()

  await server.request(signer, 'POST', '/certificate/revoke', {
    pin: TEST_PIN,
    reason: 'unspecified',
  })
  await enterPin(page)

  await expect(getButton(page, 'Renew certificate')).toBeVisible()
})

test('bulk signing takes one PIN and one code, and gives a result for each document', async ({
  page,
  server,
}) => {
  const titles = ['Kontrak Kerja', 'Surat Kuasa', 'Berita Acara']
  const { sender, signer, documents } = await openAsSigner(page, server, titles)
  await getButton(page, 'Select documents to sign together').click()
  await getButton(page, 'Select all').click()
  await getButton(page, 'Sign 3 documents').click()
  for (const position of [1, 2, 3]) {
    await expect(getText(page, `Document ${position} of 3`)).toBeVisible()
    await getButton(page, 'Include and continue').click()
  }
  await getButton(page, 'Confirm').click()
  const code = await server.waitForCode(signer.email, () => enterPin(page))
  await server.request(sender, 'POST', `/documents/${documents[1]!.id}/cancel`, {})

  await enterCode(page, code)

  await expect(getText(page, '2 of 3 signed')).toBeVisible()
  await expect(getButton(page, /Surat Kuasa/)).toContainText('Not signed')
  const stored = await Promise.all(
    documents.map(({ id }) => server.request<Document>(sender, 'GET', `/documents/${id}`)),
  )
  expect(stored.map(({ state }) => state)).toEqual(['completed', 'cancelled', 'completed'])
})

test('a signature is drawn on first use and then signs the document', async ({ page, server }) => {
  // Development users start with a signature image, which this hides until one is saved.
  await page.route('**/me', async (route) => {
    const me = (await (await route.fetch()).json()) as Me
    await route.fulfill({
      json: { ...me, signatureImage: me.signatureImage?.strokeWidth ? me.signatureImage : null },
    })
  })
  const { signer, documents } = await openAsSigner(page, server)
  await openForSigning(page, TITLE)

  await getButton(page, 'Create your signature').click()
  await dragByMouse(page, page.getByRole('img', { name: /^Signature pad/ }), { x: 120, y: -50 })
  await expectAccessible(page)
  await getButton(page, 'Save signature').click()
  await confirmWithPinAndCode(page, server, signer)

  await expect(getText(page, 'You signed')).toBeVisible()
  const { recipients } = await server.request<Document>(
    signer,
    'GET',
    `/documents/${documents[0]!.id}`,
  )
  expect(recipients[0]?.signatureImage?.strokeWidth).toBeGreaterThan(0)
})

test('the steps of signing pass the accessibility scan', async ({ page, server }) => {
  const { signer } = await openAsSigner(page, server)

  await openForSigning(page, TITLE)
  await expect(getPageCanvas(page, 1)).toBeVisible()
  await expectAccessible(page)

  await confirmWithPinAndCode(page, server, signer)
  await expect(getText(page, 'You signed')).toBeVisible()
  await expectAccessible(page)
})
