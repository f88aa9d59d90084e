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
import { getDocumentCard, getFilter } from './support/home'

const TITLE = 'Perjanjian Sewa'

/** Sends a document to a reviewer, and then to a signer. */
async function sendForReview(server: ServerApi) {
  const sender = await server.createUser('Dewi Lestari')
  const reviewer = await server.createUser('Wayan Sudiarta')
  const signer = await server.createUser('Budi Santoso')
  const document = await server.sendDocument(sender, {
    recipients: [{ contact: reviewer.email, role: 'reviewer' }, signer],
  })
  return { sender, reviewer, signer, path: `/app/documents/${document.id}` }
}

function getSheetButton(page: Page, title: string, name: string) {
  return page.getByRole('dialog', { name: title }).getByRole('button', { name, exact: true })
}

async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More actions').click()
  await getSheetButton(page, 'More actions', name).click()
}

test('acceptance check 7: reviewer return', async ({ page, server }) => {
  const { sender, reviewer } = await sendForReview(server)
  await openAppAs(page, reviewer)
  await getDocumentCard(page, TITLE).click()

  await getButton(page, 'Return').click()
  await page.getByRole('textbox', { name: 'What needs to change?' }).fill('Wrong date on page 2')
  await expectAccessible(page)
  await getButton(page, 'Return document').click()
  await expect(getText(page, 'Returned to the sender')).toBeVisible()

  await openAppAs(page, sender)
  await getFilter(page, 'Drafts').click()
  await getDocumentCard(page, TITLE).click()
  await expect(getText(page, 'Wrong date on page 2')).toBeVisible()
  await expect(getText(page, 'Draft · Returned')).toBeVisible()
  await expect(getButton(page, 'Continue editing')).toBeEnabled()
})

test('an approval records the coordinates that the reviewer allows', async ({
  context,
  page,
  server,
}) => {
  const { reviewer, path } = await sendForReview(server)
  await context.grantPermissions(['geolocation'])
  await context.setGeolocation({ latitude: -6.2, longitude: 106.8 })
  await openAppAs(page, reviewer, path)

  await getButton(page, 'Approve').click()
  await getButton(page, 'Approve document').click()

  await expect(getText(page, 'Approved')).toBeVisible()
  await getButton(page, /^All \d+ events$/).click()
  await expect(getText(page, /-6\.2000, 106\.8000$/)).toBeVisible()
})

test('the sender sees why a signer declined', async ({ page, server }) => {
  const sender = await server.createUser('Dewi Lestari')
  const signer = await server.createUser('Budi Santoso')
  const { id } = await server.sendDocument(sender, { recipients: [signer] })
  await openAppAs(page, signer, `/app/documents/${id}`)

  await getButton(page, 'Decline').click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('The rent is <b>wrong</b>')
  await getButton(page, 'Decline document').click()
  await expect(getText(page, 'You declined the document')).toBeVisible()

  await openAppAs(page, sender, `/app/documents/${id}`)
  await expect(getText(page, 'Declined by Budi Santoso')).toBeVisible()
  await expect(getText(page, 'The rent is <b>wrong</b>')).toBeVisible()
})

test('a cancelled document moves to Declined', async ({ page, server }) => {
  const { sender, path } = await sendForReview(server)
  await openAppAs(page, sender, path)

  await chooseMenuAction(page, 'Cancel document')
  await getSheetButton(page, 'Cancel this document?', 'Cancel document').click()

  await expect(getText(page, 'Cancelled by the sender')).toBeVisible()
  await getButton(page, 'Back').click()
  await getFilter(page, 'Declined').click()
  await expect(getDocumentCard(page, TITLE)).toContainText('Cancelled')
})

test('Remind turns off after a reminder', async ({ page, server }) => {
  const { sender, path } = await sendForReview(server)
  await openAppAs(page, sender, path)

  await getButton(page, 'Remind').click()

  await expect(getText(page, 'Reminder sent')).toBeVisible()
  await expect(getButton(page, 'Remind')).toBeDisabled()
})

test('a corrected contact receives the request', async ({ page, server }) => {
  const sender = await server.createUser('Dewi Lestari')
  const signer = await server.createUser('Budi Santoso')
  const mistypedContact = `x${signer.email}`
  const { id } = await server.sendDocument(sender, { recipients: [mistypedContact] })
  await openAppAs(page, sender, `/app/documents/${id}`)

  await getButton(page, `Change contact: ${mistypedContact}`).click()
  await page.getByRole('textbox', { name: 'E-mail or phone number' }).fill(signer.email)
  await getButton(page, 'Save contact').click()
  await expect(getText(page, 'Contact corrected')).toBeVisible()

  await openAppAs(page, signer)
  await expect(getDocumentCard(page, TITLE)).toContainText('Your turn to sign')
})

test('a duplicate is a draft that can be renamed', async ({ page, server }) => {
  const { sender, path } = await sendForReview(server)
  await openAppAs(page, sender, path)
  await chooseMenuAction(page, 'Duplicate as a draft')
  await expect(getButton(page, 'Continue editing')).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()

  await chooseMenuAction(page, 'Rename')
  await page.getByRole('textbox', { name: 'Title' }).fill('Sewa Ruko 2028')
  await getButton(page, 'Save').click()

  await expect(getText(page, 'Sewa Ruko 2028')).toBeVisible()
})

test('a deleted draft leaves the list', async ({ page, server }) => {
  const sender = await server.createUser('Dewi Lestari')
  await server.uploadDraft(sender)
  await openAppAs(page, sender)
  await getFilter(page, 'Drafts').click()
  await getButton(page, `Options for ${TITLE}`).click()

  await chooseMenuAction(page, 'Delete draft')
  await getButton(page, 'Delete').click()

  await expect(getText(page, 'No documents yet')).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
})
