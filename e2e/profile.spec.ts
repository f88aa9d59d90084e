import { readFile } from 'node:fs/promises'

import { enterPin, expect, getButton, getText, openAppAs, test } from './support'

test('revoking the certificate turns signing off and offers renewal', async ({ page, server }) => {
  await openAppAs(page, await server.createUser('Siti Rahmawati'))
  await page.getByRole('tab', { name: 'Profile' }).click()
  await getButton(page, 'Revoke certificate').click()
  await page.getByRole('radio', { name: 'I no longer need it' }).click()
  await getButton(page, 'Continue').click()

  await enterPin(page)

  await expect(getText(page, 'Revoked')).toBeVisible()
  await expect(page.getByRole('button', { name: /Renew/ })).toBeVisible()
})

test('the data export is a file with the profile', async ({ page, server }) => {
  await openAppAs(page, await server.createUser('Siti Rahmawati'))
  await page.getByRole('tab', { name: 'Profile' }).click()
  await getButton(page, 'Privacy and my data').click()

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /Export my data/).click(),
  ])

  expect(JSON.parse(await readFile(await download.path(), 'utf8')).profile.name).toBe(
    'Siti Rahmawati',
  )
})

test('deleting the account returns to Welcome and ends the session', async ({ page, server }) => {
  const siti = await server.createUser('Siti Rahmawati')
  await openAppAs(page, siti)
  await page.getByRole('tab', { name: 'Profile' }).click()
  await getButton(page, 'Privacy and my data').click()
  await getButton(page, 'Delete my account').click()
  await getButton(page, 'Delete account').click()

  await enterPin(page)

  await expect(getButton(page, 'Send code')).toBeVisible()
  await expect(server.send(siti, 'GET', '/me')).rejects.toThrow(/401/)
})
