import { readFile } from 'node:fs/promises'

import { expect, expectAccessible, getButton, getText, openAppAs, test } from './support'
import { getDocumentCard, getFilter } from './support/home'

const TITLE = 'Perjanjian Sewa'

test('acceptance check 3: serial order', async ({ page, server }) => {
  const sender = await server.createUser('Dewi Lestari')
  const signerA = await server.createUser('Budi Santoso')
  const signerB = await server.createUser('Siti Rahmawati')
  await server.sendDocument(sender, { sequence: 'serial', recipients: [signerA, signerB] })

  await openAppAs(page, signerB)
  await expect(getText(page, 'You are all caught up')).toBeVisible()
  await getFilter(page, 'Waiting for others').click()
  await getDocumentCard(page, TITLE).click()

  await expect(getButton(page, 'Sign')).toBeDisabled()
})

test('acceptance check 4: parallel order', async ({ page, server }) => {
  const sender = await server.createUser('Dewi Lestari')
  const signers = [
    await server.createUser('Budi Santoso'),
    await server.createUser('Siti Rahmawati'),
  ]
  await server.sendDocument(sender, { sequence: 'parallel', recipients: signers })

  for (const signer of signers) {
    await openAppAs(page, signer)
    await getDocumentCard(page, TITLE).click()

    await expect(getButton(page, 'Sign')).toBeEnabled()
    await expect(getText(page, '0/2')).toBeVisible()
  }
})

test('acceptance check 12: empty state', async ({ page, server }) => {
  await openAppAs(page, await server.createUser('Siti Rahmawati'))

  await expect(getText(page, 'No documents yet')).toBeVisible()
  await expect(getButton(page, 'Create your first document')).toBeEnabled()
  await expectAccessible(page)
})

test('a new request appears on Home without a refresh', async ({ page, server }) => {
  const sender = await server.createUser('Dewi Lestari')
  const signer = await server.createUser('Siti Rahmawati')
  await openAppAs(page, signer)
  await expect(getText(page, 'No documents yet')).toBeVisible()

  await server.sendDocument(sender, { recipients: [signer] })

  await expect(getDocumentCard(page, TITLE)).toContainText('Your turn to sign')
  await expect(getFilter(page, 'Need my action')).toHaveText(/1$/)
  await expectAccessible(page)
})

test('Sign turns on live when the previous signer finishes', async ({ page, server }) => {
  const firstSigner = await server.createUser('Budi Santoso')
  const secondSigner = await server.createUser('Siti Rahmawati')
  const document = await server.sendDocument(firstSigner, {
    recipients: [firstSigner, secondSigner],
  })
  await openAppAs(page, secondSigner, `/app/documents/${document.id}`)
  await expect(getButton(page, 'Sign')).toBeDisabled()

  await server.signDocument(firstSigner, document)

  await expect(getButton(page, 'Sign')).toBeEnabled()
  await expect(getText(page, '1/2')).toBeVisible()
  await expectAccessible(page)
})

test('Home catches up after the connection returns', async ({ context, page, server }) => {
  const sender = await server.createUser('Dewi Lestari')
  const signer = await server.createUser('Siti Rahmawati')
  await openAppAs(page, signer)
  await expect(getText(page, 'No documents yet')).toBeVisible()
  await context.setOffline(true)
  await expect(getText(page, /^Offline\./)).toBeVisible()
  await server.sendDocument(sender, { recipients: [signer] })

  await context.setOffline(false)

  await expect(getDocumentCard(page, TITLE)).toBeVisible()
  await expect(getText(page, /^Offline\./)).toBeHidden()
})

test('search finds a document by the name of its sender', async ({ page, server }) => {
  const signer = await server.createUser('Siti Rahmawati')
  const dewi = await server.createUser('Dewi Lestari')
  const budi = await server.createUser('Budi Santoso')
  await server.sendDocument(dewi, { title: 'Kontrak Kerja', recipients: [signer] })
  await server.sendDocument(budi, { title: 'Surat Kuasa', recipients: [signer] })
  await openAppAs(page, signer)
  await getButton(page, 'Search documents').click()
  await expect(getDocumentCard(page, 'Surat Kuasa')).toBeVisible()

  await page.getByRole('textbox', { name: 'Search documents' }).fill('lestari')

  await expect(getDocumentCard(page, 'Surat Kuasa')).toBeHidden()
  await expect(getDocumentCard(page, 'Kontrak Kerja')).toBeVisible()
})

test('the audit trail lists the signature and gives the audit certificate', async ({
  page,
  server,
}) => {
  const signer = await server.createUser('Siti Rahmawati')
  const document = await server.sendDocument(signer, { recipients: [signer] })
  await server.signDocument(signer, document)
  await openAppAs(page, signer, `/app/documents/${document.id}`)
  await getButton(page, /^All \d+ events$/).click()
  await expect(getText(page, 'File fingerprint (SHA-256)')).toBeVisible()
  await expect(getText(page, 'You signed')).toBeVisible()

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download audit certificate').click(),
  ])

  expect(download.suggestedFilename()).toBe(`${TITLE} (audit certificate).pdf`)
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-[^]*\/ByteRange/)
})
