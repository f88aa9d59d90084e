import { expect, getButton, getText, openAppAs, test } from './support'
import { captureIdentity } from './support/onboarding'

test('a staff reply appears live in the chat', async ({ page, server }) => {
  const budi = await server.createUser('Budi Santoso')
  const staff = await server.createUser('Rina Kusuma', { isStaff: true })
  await openAppAs(page, budi)
  await page.getByRole('tab', { name: 'Support' }).click()
  await getButton(page, /Chat with us/).click()
  await page.getByRole('textbox', { name: 'Message' }).fill('Kode saya belum masuk')
  await getButton(page, 'Send').click()
  await expect(page.getByRole('log').getByText('Kode saya belum masuk')).toBeVisible()

  await server.request(staff, 'POST', `/staff/conversations/${budi.userId}/messages`, {
    body: 'Baik, kami periksa.',
  })

  await expect(getText(page, 'Baik, kami periksa.')).toBeVisible()
})

test('staff approve an uncertain identity check in the app', async ({ page, server }) => {
  const applicant = await server.createUser('Ketut Arsana', { isVerified: false })
  await server.request(null, 'POST', '/dev/kyc-outcome', {
    contact: applicant.email,
    outcome: 'staff_review',
  })
  await openAppAs(page, applicant)
  await getButton(page, /Verify/)
    .first()
    .click()
  await captureIdentity(page)
  await expect
    .poll(() => server.request(applicant, 'GET', '/kyc/status'))
    .toMatchObject({ checkStatus: 'staff_review' })
  await openAppAs(page, await server.createUser('Rina Kusuma', { isStaff: true }))
  await page.getByRole('tab', { name: 'Support' }).click()
  await getButton(page, /Identity reviews/).click()
  await getButton(page, /Ketut Arsana/).click()

  await getButton(page, 'Approve').click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('The portrait matches.')
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click()

  await expect(getText(page, 'Case approved')).toBeVisible()
  expect(await server.request(applicant, 'GET', '/me')).toMatchObject({
    kycStatus: 'verified',
    certificate: { state: 'active' },
  })
})
