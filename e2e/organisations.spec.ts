import { expect, expectAccessible, getButton, getText, openAppAs, test } from './support'
import {
  createOrganisation,
  getAccountChip,
  getDocumentCard,
  getFilter,
  switchAccount,
} from './support/home'

const ORGANISATION_NAME = 'PT Kopi Nusantara'

test('acceptance check 9: account switcher', async ({ page, server }) => {
  const user = await server.createUser('Siti Rahmawati')
  const owner = await createOrganisation(server, user)
  await server.sendDocument(user, { title: 'Sewa Rumah', recipients: [user] })
  await server.uploadDraft(user, { title: 'Surat Pribadi' })
  await server.sendDocument(owner, { title: 'Kontrak Pemasok', recipients: [user] })
  await openAppAs(page, user)
  await expect(getDocumentCard(page, 'Sewa Rumah')).toBeVisible()
  await expect(getDocumentCard(page, 'Kontrak Pemasok')).toBeHidden()

  await switchAccount(page, ORGANISATION_NAME)

  await expect(getDocumentCard(page, 'Kontrak Pemasok')).toBeVisible()
  await expect(getDocumentCard(page, 'Sewa Rumah')).toBeHidden()
  await getFilter(page, 'Drafts').click()
  await expect(getText(page, 'No drafts')).toBeVisible()
})

test('a colleague joins a new organisation by invitation', async ({ page, server }) => {
  const owner = await server.createUser('Siti Rahmawati')
  const colleague = await server.createUser('Budi Santoso')
  await openAppAs(page, owner)
  await getAccountChip(page).click()
  await getButton(page, 'Create an organisation').click()
  await page.getByRole('textbox', { name: 'Organisation name' }).fill(ORGANISATION_NAME)
  await getButton(page, 'Create organisation').click()
  await getButton(page, 'Invite a member').click()
  await page.getByRole('textbox', { name: 'E-mail or phone number' }).fill(colleague.email)
  await getButton(page, 'Send invitation').click()
  await expect(getText(page, colleague.email)).toBeVisible()

  await openAppAs(page, colleague)
  await getAccountChip(page).click()
  await getButton(page, 'Join').click()

  await expect(getAccountChip(page)).toContainText(ORGANISATION_NAME)
})

test('an owner leaves after making a member the next owner', async ({ page, server }) => {
  const member = await server.createUser('Budi Santoso')
  const owner = await createOrganisation(server, await server.createUser('Siti Rahmawati'), [
    member,
  ])
  await openAppAs(page, owner)
  await getAccountChip(page).click()
  await getButton(page, `Members of ${ORGANISATION_NAME}`).click()
  await getButton(page, /^Budi Santoso/).click()
  await page.getByRole('radio', { name: 'Owner', exact: true }).click()
  await expectAccessible(page)
  await getButton(page, 'Save role').click()
  await expect(getButton(page, /^Budi Santoso/)).toContainText('Owner')

  await getButton(page, 'Leave organisation').click()
  await getButton(page, 'Leave').click()

  await expect(getAccountChip(page)).toContainText('Personal')
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('a removed member loses the open document at once', async ({ page, server }) => {
  const member = await server.createUser('Budi Santoso')
  const owner = await createOrganisation(server, await server.createUser('Siti Rahmawati'), [
    member,
  ])
  await server.sendDocument(owner, { title: 'Kontrak Pemasok', recipients: [member] })
  await openAppAs(page, { ...member, accountId: owner.accountId })
  await getDocumentCard(page, 'Kontrak Pemasok').click()
  await expect(getButton(page, 'Sign')).toBeEnabled()

  await server.request(owner, 'DELETE', `/accounts/${owner.accountId}/members/${member.userId}`)

  await expect(getAccountChip(page)).toContainText('Personal')
  await expect(page.getByText('Kontrak Pemasok')).toHaveCount(0)
})

test('a received document moves to another account', async ({ page, server }) => {
  const sender = await server.createUser('Dewi Lestari')
  const recipient = await server.createUser('Siti Rahmawati')
  await createOrganisation(server, recipient)
  await server.sendDocument(sender, { title: 'Kontrak Pemasok', recipients: [recipient] })
  await openAppAs(page, recipient)
  await getDocumentCard(page, 'Kontrak Pemasok').click()

  await getButton(page, 'More actions').click()
  await getButton(page, 'Move to another account').click()
  await getButton(page, ORGANISATION_NAME).click()

  await expect(getText(page, `Moved to ${ORGANISATION_NAME}`)).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getAccountChip(page)).toContainText(ORGANISATION_NAME)
  await expect(getDocumentCard(page, 'Kontrak Pemasok')).toBeVisible()
})
