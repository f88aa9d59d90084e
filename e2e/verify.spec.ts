import type { Page } from '@playwright/test'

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
} from './support'

/** Returns a PDF that Siti Rahmawati has signed, and that still waits for `otherSigners`. */
async function createSignedPdf(server: ServerApi, otherSigners: string[] = []) {
  const signer = await server.createUser('Siti Rahmawati')
  const document = await server.sendDocument(signer, { recipients: [signer, ...otherSigners] })
  await server.signDocument(signer, document)
  return { signer, pdf: await server.downloadSignedFile(signer, document.id) }
}

function verifyFile(page: Page, pdf: Buffer) {
  return chooseFile(page, () => getButton(page, 'Choose a PDF').click(), pdf)
}

async function verifySignedOut(page: Page, pdf: Buffer) {
  await page.goto('/')
  await getButton(page, 'Verify a document without an account').click()
  await verifyFile(page, pdf)
}

const getVerdict = (page: Page) => page.getByTestId('verdict').getByRole('heading')

test('acceptance check 8: verify', async ({ page, server }) => {
  const { signer, pdf } = await createSignedPdf(server)
  pdf[pdf.indexOf('endstream') - 10]! ^= 1
  await openAppAs(page, signer)
  await page.getByRole('tab', { name: 'Verify' }).click()

  await verifyFile(page, pdf)

  await expect(getVerdict(page)).toHaveText('Document changed')
  await expect(page.getByTestId('verdict').getByText('Invalid')).toBeVisible()
  await expectAccessible(page)
})

test('a completed document is valid for someone without an account', async ({ page, server }) => {
  const { pdf } = await createSignedPdf(server)

  await verifySignedOut(page, pdf)

  await expect(getVerdict(page)).toHaveText('Valid')
  await expect(page.getByTestId('signature').first()).toContainText(
    /Siti Rahmawati.*Document unchanged.*Certificate valid when signed.*Absah Development CA/,
  )
})

test('a document in progress states how many have signed', async ({ page, server }) => {
  const { pdf } = await createSignedPdf(server, ['budi@example.com', 'dewi@example.com'])

  await verifySignedOut(page, pdf)

  await expect(getVerdict(page)).toHaveText('1 of 3 signed')
})

test('a PDF that nobody signed has no signatures', async ({ page }) => {
  await verifySignedOut(page, await createPdf())

  await expect(getVerdict(page)).toHaveText('No signatures')
})

test('a file that is not a PDF is refused', async ({ page }) => {
  await verifySignedOut(page, Buffer.from('This is a text file.'))

  await expect(getText(page, 'This file was not checked')).toBeVisible()
})
