import type { Document } from '@/api/types'

import { chooseFile, createPdf, expect, getButton, getText, openAppAs, test } from './support'
import { confirmWithPinAndCode, openForSigning } from './support/documentFlows'
import { getDocumentCard } from './support/home'

const TITLE = 'Perjanjian Sewa'
const PAGE_SIZE = 30

test('a returned document is sent again with a new PDF and a corrected contact', async ({
  page,
  server,
}) => {
  const sender = await server.createUser('Siti Rahmawati')
  const reviewer = await server.createUser('Wayan Sudiarta')
  const signer = await server.createUser('Budi Santoso')
  const { id } = await server.sendDocument(sender, {
    recipients: [{ contact: reviewer.email, role: 'reviewer' }, 'bdui@example.com'],
  })
  const review = { decision: 'return', note: 'Wrong date, and wrong address for Budi' }
  await server.request(reviewer, 'POST', `/documents/${id}/review`, review)
  await openAppAs(page, sender)
  await getDocumentCard(page, TITLE).click()

  await getButton(page, 'Replace PDF').click()
  const pdf = await createPdf({ pageCount: 2 })
  await chooseFile(page, () => getButton(page, 'Choose a PDF').click(), pdf)
  await getButton(page, 'Replace PDF').click()
  await getButton(page, 'Continue editing').click()
  await expect(getButton(page, /^Signature box for/)).toBeVisible()
  await getButton(page, 'Back').click()
  await getButton(page, /Options for bdui/).click()
  await getButton(page, 'Change contact').click()
  await page.getByRole('dialog').getByRole('textbox').fill(signer.email)
  await getButton(page, 'Save contact').click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await getButton(page, 'Next: place fields').click()
  await getButton(page, 'Send').click()

  await expect(getText(page, 'Document sent')).toBeVisible()
  expect(await server.request<Document>(signer, 'GET', `/documents/${id}`)).toMatchObject({
    state: 'in_progress',
    pageCount: 2,
  })
})

test('a contact correction keeps the box, also after a failed attempt', async ({
  page,
  server,
}) => {
  const sender = await server.createUser('Siti Rahmawati')
  const sent = await server.sendDocument(sender, { recipients: ['bdui@example.com'] })
  const { id } = await server.request<Document>(
    sender,
    'POST',
    `/documents/${sent.id}/duplicate`,
    {},
  )
  const getDraft = () => server.request<Document>(sender, 'GET', `/documents/${id}`)
  await openAppAs(page, sender, `/app/documents/${id}`)
  await getButton(page, 'Continue editing').click()
  await expect(getButton(page, /^Signature box for/)).toBeVisible()
  await getButton(page, 'Back').click()
  await getButton(page, /Options for bdui/).click()
  await getButton(page, 'Change contact').click()
  await page.getByRole('dialog').getByRole('textbox').fill('budi@example.com')
  await page.route('**/recipients', (route) => route.fulfill({ status: 500 }), { times: 1 })

  await getButton(page, 'Save contact').click()
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible()
  expect((await getDraft()).fields).toHaveLength(1)

  await getButton(page, 'Save contact').click()
  await expect(page.getByRole('dialog')).toBeHidden()
  const { recipients, fields } = await getDraft()
  expect(recipients).toMatchObject([{ contact: 'budi@example.com' }])
  expect(fields).toMatchObject([{ recipientId: recipients[0]?.id }])
})

test('a returned draft needs action behind a full page of newer drafts', async ({
  page,
  server,
}) => {
  const sender = await server.createUser('Siti Rahmawati')
  const reviewer = await server.createUser('Wayan Sudiarta')
  const { id } = await server.sendDocument(sender, {
    recipients: [{ contact: reviewer.email, role: 'reviewer' }, sender],
  })
  const review = { decision: 'return', note: 'Wrong date on the first page' }
  await server.request(reviewer, 'POST', `/documents/${id}/review`, review)
  for (let draftCount = 0; draftCount < PAGE_SIZE; draftCount++) {
    await server.uploadDraft(sender, { title: 'Surat Kuasa' })
  }

  await openAppAs(page, sender)

  await expect(getDocumentCard(page, TITLE)).toContainText('Returned')
  await expect(page.getByRole('tab', { name: 'Need my action' })).toHaveText(/\D1$/)
})

test('a retry after a lost response signs once', async ({ page, server }) => {
  const sender = await server.createUser('Budi Santoso')
  const signer = await server.createUser('Siti Rahmawati')
  const { id } = await server.sendDocument(sender, { recipients: [signer] })
  await openAppAs(page, signer)
  await openForSigning(page, TITLE)
  await page.route('**/sign', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await confirmWithPinAndCode(page, server, signer)

  await getButton(page, 'Try again').click()

  await expect(getText(page, 'You signed')).toBeVisible()
  const { auditEvents } = await server.request<Document>(signer, 'GET', `/documents/${id}`)
  expect(auditEvents.filter(({ action }) => action === 'signed')).toHaveLength(1)
})
