import { randomUUID } from 'node:crypto'

import { openAppAs } from '../support'
import { createOrganisation } from '../support/home'
import { LONG_NAME, LONG_NOTE, LONG_TITLE, test } from './fixtures'

const TITLE = 'Perjanjian Sewa Ruko 2027'
const DOCUMENT_URL = /(?<!\/app)\/documents\/[\w-]{36}$/

test('home', async ({ app, page, server }) => {
  const { home } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const sender = await server.createUser(LONG_NAME)
  await app.captureQueryStates('home-empty', /\/documents\?/, () => openAppAs(page, siti))

  await server.sendDocument(sender, { title: LONG_TITLE, recipients: [siti, sender] })
  await server.sendDocument(sender, {
    title: 'Kontrak Kerja',
    recipients: [{ contact: siti.email, role: 'reviewer' }, sender],
  })
  await server.sendDocument(siti, { title: TITLE, recipients: [siti, sender] })
  await server.uploadDraft(siti, { title: LONG_TITLE })
  await app.waitForText(TITLE)
  await app.capture('home')
  await app.captureOffline('home')
  await app.press(home.selection.startLabel)
  await app.press(home.selection.selectAll)
  await app.capture('home-selection')
  await app.press(home.selection.cancel)

  for (const filter of ['waiting', 'completed', 'drafts', 'declined'] as const) {
    await app.pressRow(home.filters[filter], 'tab')
    await app.capture(`home-filter-${filter}`)
  }
  await app.press(home.search.open)
  await app.capture('home-search')
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('akta notaris')
  await app.waitForText(home.search.emptyTitle)
  await app.capture('home-search-empty')
})

test('accounts', async ({ app, page, server }) => {
  const { accounts } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const member = await server.createUser(LONG_NAME)
  const owner = await createOrganisation(server, siti, [member])
  const inviter = await createOrganisation(server, await server.createUser('Budi Santoso'))
  for (const [user, contact] of [
    [owner, 'bagian.keuangan.dan.akuntansi@example.com'],
    [inviter, siti.email],
  ] as const) {
    const path = `/accounts/${user.accountId}/invitations`
    await server.request(user, 'POST', path, { contact, role: 'member' })
  }
  await openAppAs(page, siti)
  await app.pressRow(accounts.switcher.title)
  await app.capture('account-switcher')
  await app.press(accounts.create.title)
  await app.press(accounts.create.submit)
  await app.capture('account-create')

  await openAppAs(page, siti)
  await app.pressRow(accounts.switcher.title)
  await app.captureQueryStates('members', '**/members', () => app.press(accounts.switcher.manage))
  await app.captureOffline('members')
  await app.press(accounts.rename.title)
  await app.captureSheet('members-rename')
  await app.press(accounts.invite.title)
  await app.captureSheet('members-invite')
  await app.press(accounts.withdraw.action)
  await app.captureSheet('members-withdraw')
  await app.pressRow(accounts.leave.action)
  await app.captureSheet('members-leave')
  await app.pressRow(LONG_NAME)
  await app.capture('members-role')
  await app.press(accounts.remove.action)
  await app.capture('members-remove')
})

test('document of a signer', async ({ app, page, server }) => {
  const { actions, audit, moreActions } = app.text.document
  const siti = await server.createUser('Siti Rahmawati')
  const budi = await server.createUser('Budi Santoso')
  await createOrganisation(server, siti)
  const document = await server.sendDocument(budi, {
    title: TITLE,
    recipients: [budi, siti, { contact: 'wayan@example.com', role: 'reviewer' }],
  })
  await server.signDocument(budi, document)
  await openAppAs(page, siti)
  await app.captureQueryStates('document', DOCUMENT_URL, () => app.pressRow(TITLE))
  await app.captureOffline('document')
  await app.press(actions.decline)
  await app.captureSheet('document-decline')
  await app.press(moreActions)
  await app.press(actions.move)
  await app.captureSheet('document-move')
  await app.press(audit.showAll_other)
  await app.capture('audit-trail')
  await app.captureOffline('audit-trail')
})

test('document of a reviewer', async ({ app, page, server }) => {
  const { actions, return: returnText } = app.text.document
  const siti = await server.createUser('Siti Rahmawati')
  const sender = await server.createUser(LONG_NAME)
  const document = await server.sendDocument(sender, {
    title: LONG_TITLE,
    recipients: [sender, { contact: siti.email, role: 'reviewer' }],
  })
  await server.signDocument(sender, document)
  const path = `/app/documents/${document.id}`
  await openAppAs(page, siti, path)
  await app.waitForText(actions.approve)
  await app.capture('document-reviewer')
  await app.press(actions.approve)
  await app.captureSheet('document-approve')
  await app.press(actions.return)
  await app.fill(returnText.label, LONG_NOTE)
  await app.capture('document-return')
  await app.press(returnText.confirm)
  await app.waitForText(returnText.done)

  await openAppAs(page, sender, path)
  await app.waitForText(actions.edit)
  await app.capture('document-returned')
  for (const action of ['rename', 'delete'] as const) {
    await app.press(app.text.document.moreActions)
    await app.press(actions[action])
    await app.captureSheet(`document-${action}`)
  }
  await app.press(actions.replaceFile)
  await app.capture('new-document-replace')
  await app.goBack()
  await app.press(actions.edit)
  await app.capture('place-fields-returned')
})

test('document of a sender', async ({ app, page, server }) => {
  const { actions, cancel, correctContact, moreActions } = app.text.document
  const siti = await server.createUser('Siti Rahmawati')
  const { id } = await server.sendDocument(siti, {
    recipients: ['bagian.keuangan.dan.akuntansi@example.com', '081355501234'],
  })
  await openAppAs(page, siti, `/app/documents/${id}`)
  await app.waitForText(actions.remind)
  await app.capture('document-sender')
  await app.press(correctContact.actionLabel)
  await app.captureSheet('document-correct-contact')
  await app.press(moreActions)
  await app.capture('document-menu')
  await app.press(actions.cancel)
  await app.waitForText(cancel.title)
  await app.capture('document-cancel')
  await app.press(cancel.confirm)
  await app.waitForText(cancel.done)
  await app.capture('document-cancelled')
})

test('ended documents', async ({ app, page, server }) => {
  const { outcome, unavailableTitle } = app.text.document
  const siti = await server.createUser('Siti Rahmawati')
  const signer = await server.createUser(LONG_NAME)
  const completed = await server.sendDocument(siti, { recipients: [signer] })
  await server.signDocument(signer, completed)
  const declined = await server.sendDocument(siti, { recipients: [signer, siti] })
  await server.request(signer, 'POST', `/documents/${declined.id}/decline`, { reason: LONG_NOTE })

  for (const [name, id, text] of [
    ['completed', completed.id, outcome.completed],
    ['declined', declined.id, outcome.declined],
    ['unavailable', randomUUID(), unavailableTitle],
  ] as const) {
    await openAppAs(page, siti, `/app/documents/${id}`)
    await app.waitForText(text)
    await app.capture(`document-${name}`)
  }
})
