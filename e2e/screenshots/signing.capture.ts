import type { Document } from '@/api/types'

import { chooseFile, createPdf, enterCode, enterPin, openAppAs, TEST_PIN } from '../support'
import { getPageCanvas, tapOnPage } from '../support/documentFlows'
import { LONG_NAME, LONG_TITLE, test } from './fixtures'

const TITLE = 'Perjanjian Sewa Ruko 2027'
const FILE_URL = '**/documents/*/file'

test('sending', async ({ app, page, server }) => {
  const { home, send, viewer } = app.text
  const { newDocument, placeFields, recipients } = send
  const siti = await server.createUser('Siti Rahmawati')
  await server.sendDocument(siti, { recipients: ['sukarni@example.com', '081355501234'] })
  await openAppAs(page, siti)
  await app.press(home.newDocument)
  await app.capture('new-document')
  await chooseFile(page, () => app.press(newDocument.choose), Buffer.from('Plain text'))
  await app.press(newDocument.next)
  await app.waitForText(newDocument.refusedTitle)
  await app.capture('new-document-refused')
  const pdf = await createPdf({ pageCount: 4 })
  await chooseFile(page, () => app.press(newDocument.chooseAnother), pdf, `${LONG_TITLE}.pdf`)
  await app.fill(newDocument.titleLabel, TITLE)
  await app.capture('new-document-picked')
  await app.captureOffline('new-document')
  await app.goBack()
  await app.captureSheet('new-document-discard')
  await app.captureFailure('new-document', '**/documents', () => app.press(newDocument.next))
  await app.press(newDocument.next)

  await app.waitForText(recipients.emptyTitle)
  await app.capture('recipients-empty')
  await app.press(recipients.addMe)
  await app.fill(recipients.contactLabel, 'budi@')
  await app.press(recipients.add)
  await app.capture('recipients-invalid')
  await app.goBack()
  await app.captureSheet('recipients-discard')
  await app.fill(recipients.contactLabel, 'bagian.keuangan.dan.akuntansi@example.com')
  await app.press(recipients.add)
  await app.capture('recipients')
  await app.captureOffline('recipients')
  await app.press(recipients.optionsLabel)
  await app.captureSheet('recipients-options')
  await app.pressRow(send.deadline.title)
  await app.captureSheet('recipients-deadline')

  await app.press(recipients.next)
  await getPageCanvas(page, 4).waitFor()
  await app.press(placeFields.send)
  await app.capture('place-fields-empty')
  await tapOnPage(page, 4, { x: 0.27, y: 0.66 })
  await app.capture('place-fields')
  await app.captureOffline('place-fields')
  await app.press(placeFields.adjust)
  await app.capture('place-fields-adjust')
  await app.press(placeFields.done)
  await app.press(viewer.showGrid)
  await app.capture('place-fields-grid')
})

test('signing', async ({ app, page, server }) => {
  const { document: documentText, sign } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const sender = await server.createUser(LONG_NAME)
  await server.sendDocument(sender, { title: 'Surat Kuasa', recipients: [siti] })
  const document = await server.sendDocument(sender, {
    title: LONG_TITLE,
    pageCount: 3,
    recipients: [sender, siti, { contact: 'wayan@example.com', role: 'reviewer' }],
  })
  await server.signDocument(sender, document)
  await openAppAs(page, siti)
  await app.captureQueryStates('read', FILE_URL, async () => {
    await app.pressRow(LONG_TITLE)
    await app.pressRow(documentText.read)
  })
  await app.captureOffline('read')
  await app.press(documentText.actions.sign)
  await app.capture('sign')
  await app.captureOffline('sign')

  await app.press(sign.confirm)
  await app.capture('confirm-signature-pin')
  await enterPin(page, '000000')
  await app.capture('confirm-signature-pin-wrong')
  const code = await server.waitForCode(siti.email, () => enterPin(page))
  await app.capture('confirm-signature-code')
  await enterCode(page, code)
  await app.waitForText(sign.success.title)
  await app.capture('signed')
})

test('a field over an earlier signature', async ({ app, page, server }) => {
  const { document, send } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const sent = await server.sendDocument(siti, { recipients: [siti] })
  const draft = await server.request<Document>(siti, 'POST', `/documents/${sent.id}/duplicate`, {})
  await app.overrideResponse(`${server.url}/documents/${draft.id}`, {
    existingSignatures: [{ signerName: 'Budi Santoso', page: 1, x: 0.3, y: 0.6, w: 0.4, h: 0.1 }],
  })
  await openAppAs(page, siti, `/app/documents/${draft.id}`)
  await app.press(document.actions.edit)
  await app.capture('place-fields-covering')
  await app.press(send.placeFields.send)
  await app.captureSheet('place-fields-covering-confirm')
})

test('signing with a revoked certificate', async ({ app, page, server }) => {
  const { document, sign } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const { id } = await server.sendDocument(siti, { title: TITLE, recipients: [siti] })
  await openAppAs(page, siti, `/app/documents/${id}`)
  await app.press(document.actions.sign)
  await app.press(sign.confirm)
  const revocation = { pin: TEST_PIN, reason: 'unspecified' }
  await server.request(siti, 'POST', '/certificate/revoke', revocation)
  await enterPin(page)
  await app.capture('confirm-signature-revoked')
  await app.goBack()
  await app.capture('sign-revoked')
})

test('signing a changed file', async ({ app, page, server }) => {
  const { document, sign } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const { id } = await server.sendDocument(siti, { title: TITLE, recipients: [siti] })
  const body = await createPdf({ title: 'Perjanjian Lain' })
  await page.route(FILE_URL, (route) => route.fulfill({ body }))
  await openAppAs(page, siti, `/app/documents/${id}`)
  await app.press(document.actions.sign)
  await app.press(sign.confirm)
  await app.waitForText(sign.changed.title)
  await app.capture('sign-changed')
})

test('bulk signing', async ({ app, page, server }) => {
  const { home, sign } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const budi = await server.createUser('Budi Santoso')
  const cancelled = await server.sendDocument(budi, { title: LONG_TITLE, recipients: [siti] })
  await server.sendDocument(budi, { title: TITLE, recipients: [siti] })
  await openAppAs(page, siti)
  await app.press(home.selection.startLabel)
  await app.press(home.selection.selectAll)
  await app.press(home.selection.sign_other)
  await app.capture('bulk-sign')
  await app.press(sign.bulk.include)
  await app.capture('bulk-sign-last')
  await app.press(sign.bulk.include)
  await app.capture('bulk-sign-review')

  await app.press(sign.confirm)
  const code = await server.waitForCode(siti.email, () => enterPin(page))
  await server.request(budi, 'POST', `/documents/${cancelled.id}/cancel`, {})
  await enterCode(page, code)
  await app.waitForText(sign.bulk.resultHeading)
  await app.capture('bulk-sign-result')
})

test('first signature', async ({ app, page, server }) => {
  const { document, sign, signature } = app.text
  const user = await server.createUser(LONG_NAME)
  const { id } = await server.sendDocument(user, { title: TITLE, recipients: [user] })
  await app.overrideResponse('**/me', { signatureImage: null })
  await openAppAs(page, user, `/app/documents/${id}`)
  await app.press(document.actions.sign)
  await app.capture('sign-without-signature')
  await app.press(sign.createSignature)
  await app.capture('signature-draw')
  await app.press(signature.modes.typed, 'radio')
  await app.capture('signature-type')
  await app.captureOffline('signature')
  await app.fill(signature.textLabel, 'Siti')
  await app.goBack()
  await app.captureSheet('signature-discard')
})
