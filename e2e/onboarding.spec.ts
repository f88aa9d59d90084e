import {
  createEmailAddress,
  enterCode,
  enterPin,
  expect,
  expectAccessible,
  getButton,
  getText,
  openAppAs,
  test,
} from './support'
import {
  captureIdentity,
  enterNewPin,
  signInWithCode,
  submitRegistration,
  verifyAndSetPin,
} from './support/onboarding'

test('acceptance check 1: Registration', async ({ page, server }) => {
  await page.goto('/')
  await signInWithCode(page, server, createEmailAddress('Siti'))

  await submitRegistration(page, 'Siti Rahmawati', '327301450890000')

  await expect(page.getByRole('alert')).toContainText(
    'A national ID number has 16 digits. You entered 15.',
  )
  await expect(page.getByLabel('Full name')).toHaveValue('Siti Rahmawati')
  await expect(page.getByLabel('National ID number (NIK)')).toHaveValue('3273 0145 0890 000')
  await expectAccessible(page)
})

test('acceptance check 2: Verified certificate', async ({ page, server }) => {
  await page.goto('/')
  await signInWithCode(page, server, createEmailAddress('Siti'))
  await submitRegistration(page, 'Siti Rahmawati')

  await verifyAndSetPin(page)
  await getButton(page, 'Later').click()
  await page.getByRole('tab', { name: 'Profile' }).click()

  await expect(getText(page, /^Verified/)).toBeVisible()
  await expect(getText(page, 'Active')).toBeVisible()
  await expect(getText(page, /– \d{1,2} \w{3} \d{4}$/)).toBeVisible()
})

test('code entry survives a restart', async ({ page, server }) => {
  const email = createEmailAddress('Siti')
  await page.goto('/')
  await page.getByRole('textbox').fill(email)
  const code = await server.waitForCode(email, () => getButton(page, 'Send code').click())
  await expect(getText(page, 'Enter the code')).toBeVisible()

  await page.reload()
  await enterCode(page, code)

  await expect(getText(page, 'About you')).toBeVisible()
})

test('a returning user needs the PIN after the code', async ({ page, server }) => {
  const user = await server.createUser('Budi Santoso')
  await page.goto('/')

  await signInWithCode(page, server, user.email)
  await expect(getText(page, 'Enter your PIN to finish signing in')).toBeVisible()
  await expectAccessible(page)
  await enterPin(page)

  await expect(page.getByRole('heading', { name: 'Documents', exact: true })).toBeVisible()
})

test('a rejected user reads the reason and asks for a person', async ({ page, server }) => {
  const user = await server.createUser('Dewi Lestari', { isVerified: false })
  await server.request(null, 'POST', '/dev/kyc-outcome', {
    contact: user.email,
    outcome: 'rejected',
  })
  await openAppAs(page, user)
  await getButton(page, /^Verify/).click()

  await captureIdentity(page)
  await expect(getText(page, 'Rejected')).toBeVisible()
  await expect(getText(page, /^2 attempts left/)).toBeVisible()
  await expectAccessible(page)
  await getButton(page, 'Ask a person to look').click()

  await expect(getText(page, 'A person is taking a look')).toBeVisible()
})

test('a user who left before the PIN continues on another device', async ({ page, server }) => {
  const email = createEmailAddress('Siti')
  await page.goto('/')
  await signInWithCode(page, server, email)
  await submitRegistration(page, 'Siti Rahmawati')
  await expect(page.getByRole('checkbox')).toBeVisible()
  await server.request(null, 'POST', '/dev/kyc-outcome', {
    contact: email,
    outcome: 'staff_review',
  })
  await captureIdentity(page)
  await expect(getButton(page, 'Next: set your PIN')).toBeVisible()
  await page.goto('/service-info')
  await page.evaluate(() => sessionStorage.clear())
  await page.goto('/')

  await signInWithCode(page, server, email)
  await expect(getText(page, 'Finish setting up')).toBeVisible()
  await expectAccessible(page)
  await getButton(page, 'Continue here').click()
  await enterCode(page, await server.waitForCode(email, () => getButton(page, 'Start').click()))
  await enterNewPin(page)

  await expect(page.getByRole('heading', { name: 'Documents', exact: true })).toBeVisible()
})
