import type { Me, StaffCase } from '@/api/types'

import { buildCertificate } from '../../dev/testing/builders'
import { createEmailAddress, enterPin, openAppAs } from '../support'
import { LONG_NAME, LONG_NOTE, test } from './fixtures'

const certificateStates: Record<string, Partial<Me>> = {
  none: { kycStatus: 'none', certificate: null, signatureImage: null },
  pending: { kycStatus: 'pending', certificate: null },
  rejected: { kycStatus: 'rejected', certificate: null },
  active: { name: LONG_NAME },
  expiring: { certificate: buildCertificate({ isRenewable: true }) },
  expired: { certificate: buildCertificate({ state: 'expired', isRenewable: true }) },
  revoked: {
    certificate: buildCertificate({
      state: 'revoked',
      revokedAt: '2027-01-05T03:00:00Z',
      isRenewable: true,
    }),
  },
}

const staffCase: StaffCase = {
  id: 'case-1',
  type: 'recovery',
  userName: LONG_NAME,
  existingUserName: 'Siti Rahmawati',
  nationalId: '3273 •••• •••• 0004',
  dob: '1990-08-05',
  createdAt: '2027-01-05T03:00:00Z',
  reason: null,
  isNationalIdRequired: true,
  scores: [{ name: 'Face match', value: 0.61 }],
  images: [{ index: 0, label: 'KTP' }],
}

test('certificate states', async ({ app, page, server }) => {
  const { common, home } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  for (const [name, overrides] of Object.entries(certificateStates)) {
    await app.overrideResponse('**/me', overrides)
    await openAppAs(page, siti)
    await app.pressRow(common.tabs.Profile, 'tab')
    await app.capture(`profile-certificate-${name}`)
  }
  await app.pressRow(home.identity.revoked.action)
  await app.capture('identity-renewal')
})

test('profile', async ({ app, page, server }) => {
  const { common, profile } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  await server.request(null, 'POST', '/dev/sessions', { contact: siti.email })
  await openAppAs(page, siti)
  await app.pressRow(common.tabs.Profile, 'tab')
  await app.capture('profile')
  await app.captureOffline('profile')
  for (const [name, label] of [
    ['language', profile.language],
    ['appearance', profile.appearance.title],
    ['sign-out', common.signOut.action],
  ] as const) {
    await app.pressRow(label)
    await app.captureSheet(`profile-${name}`)
  }
  for (const [name, label] of [
    ['change-pin', profile.changePin],
    ['revoke-certificate', profile.revoke.title],
    ['about', profile.about.title],
  ] as const) {
    await app.pressRow(label)
    await app.capture(name)
    await app.goBack()
  }
  await app.pressRow(profile.biometrics.title, 'switch')
  await app.capture('enable-biometrics')
  await app.goBack()

  await app.captureQueryStates('devices', '**/me/sessions', () =>
    app.pressRow(profile.devices.title),
  )
  await app.captureOffline('devices')
  await app.press(profile.devices.signOutLabel)
  await app.captureSheet('devices-sign-out')
  await app.goBack()

  await app.pressRow(profile.privacy.title)
  await app.capture('privacy')
  await app.pressRow(profile.deletion.title)
  await app.capture('delete-account')
  await app.captureOffline('delete-account')
  await app.press(profile.deletion.action)
  await app.capture('delete-account-pin')
})

test('contacts', async ({ app, page, server }) => {
  const { common, pin, profile } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const contacts: Me['contacts'] = [
    { contact: siti.email, channel: 'email', isVerified: true },
    { contact: 'bagian.keuangan.dan.akuntansi@example.com', channel: 'email', isVerified: true },
    { contact: '+6281234567890', channel: 'sms', isVerified: false },
  ]
  await app.overrideResponse('**/me', { contacts })
  await openAppAs(page, siti)
  await app.pressRow(common.tabs.Profile, 'tab')
  await app.pressRow(profile.contacts.title)
  await app.capture('contacts')
  await app.captureOffline('contacts')
  await app.press(profile.contacts.removeLabel)
  await app.captureSheet('contacts-remove')
  await app.press(profile.contacts.add)
  await page.getByRole('textbox').fill(createEmailAddress('Kantor'))
  await app.capture('add-contact')
  await app.press(common.continue)
  await app.capture('add-contact-pin')
  await enterPin(page)
  await app.waitForText(pin.code.title)
  await app.capture('add-contact-code')
})

test('support', async ({ app, page, server }) => {
  const { common, support } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const staff = await server.createUser('Rina Kusuma', { isStaff: true })
  await openAppAs(page, siti)
  await app.pressRow(common.tabs.Support, 'tab')
  await app.capture('support')
  await app.captureOffline('support')
  await page.getByRole('button', { expanded: false }).first().click()
  await app.capture('support-answer')
  await page.getByLabel(support.faq.search).fill('akta notaris')
  await app.capture('support-search-empty')

  await app.captureQueryStates('chat-empty', '**/support/messages', () =>
    app.pressRow(support.chat.open),
  )
  await app.fill(support.chat.inputLabel, LONG_NOTE)
  await app.press(support.chat.send)
  await page.getByRole('log').getByText(LONG_NOTE).waitFor()
  const body = 'Baik, kami periksa.'
  await server.request(staff, 'POST', `/staff/conversations/${siti.userId}/messages`, { body })
  await app.waitForText(body)
  await app.capture('chat')
  await app.captureOffline('chat')
  await app.fill(support.chat.inputLabel, 'Terima kasih')
  await app.goBack()
  await app.captureSheet('chat-discard')
})

test('staff', async ({ app, page, server }) => {
  const { common, staff } = app.text
  const customer = await server.createUser(LONG_NAME)
  await server.request(customer, 'POST', '/support/messages', { body: LONG_NOTE })
  await page.route('**/staff/cases', (route) => route.fulfill({ json: [staffCase] }))
  await openAppAs(page, await server.createUser('Rina Kusuma', { isStaff: true }))
  await app.pressRow(common.tabs.Support, 'tab')
  await app.capture('support-staff')

  await app.pressRow(staff.inbox.title)
  await app.capture('staff-inbox')
  await app.captureOffline('staff-inbox')
  await app.captureQueryStates('staff-conversation', '**/conversations/*/messages', () =>
    app.pressRow(LONG_NAME),
  )
  await app.goBack()
  await app.goBack()

  await app.pressRow(staff.cases.title)
  await app.capture('staff-cases')
  await app.captureFailure('staff-case', '**/staff/cases/*', () => app.pressRow(LONG_NAME))
  await page.route('**/staff/cases/*', (route) => route.fulfill({ json: staffCase }))
  await page.route('**/images/0', (route) => route.fulfill({ path: 'assets/icon.png' }))
  await app.press(common.retry)
  await app.capture('staff-case')
  await app.captureOffline('staff-case')
  for (const decision of ['approve', 'reject'] as const) {
    await app.press(staff.case[decision].action)
    await app.captureSheet(`staff-case-${decision}`)
  }
})

test('empty staff queues', async ({ app, page, server }) => {
  const { common, staff } = app.text
  await page.route(/\/staff\/(cases|conversations)$/, (route) => route.fulfill({ json: [] }))
  await openAppAs(page, await server.createUser('Rina Kusuma', { isStaff: true }))
  await app.pressRow(common.tabs.Support, 'tab')
  for (const queue of ['inbox', 'cases'] as const) {
    await app.pressRow(staff[queue].title)
    await app.capture(`staff-${queue}-empty`)
    await app.goBack()
  }
})
