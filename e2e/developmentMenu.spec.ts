import { createEmailAddress, expect, getButton, getText, test } from './support'

test.use({ hasDevelopmentMenu: true, permissions: ['clipboard-read', 'clipboard-write'] })

test('the newest code is on screen, and can be copied and pasted', async ({ page }) => {
  await Promise.all([page.waitForResponse('**/dev/messages'), page.goto('/')])
  await page.getByRole('textbox').fill(createEmailAddress('Siti'))
  await getButton(page, 'Send code').click()

  await getButton(page, /^Code \d{6}/).click()
  await getButton(page, 'Paste code').click()

  await expect(getText(page, 'About you')).toBeVisible()
})
