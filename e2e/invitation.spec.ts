import {
  createEmailAddress,
  enterCode,
  enterPin,
  expect,
  expectAccessible,
  getButton,
  getText,
  type ServerApi,
  test,
} from './support'
import { signInWithCode, submitRegistration, verifyAndSetPin } from './support/onboarding'

const TITLE = 'Surat Kuasa'

/** Sends a document to an address that nobody holds, and returns the link in its e-mail. */
async function sendInvitation(server: ServerApi, email: string) {
  const sender = await server.createUser('Budi Santoso')
  await server.sendDocument(sender, { title: TITLE, recipients: [email] })
  const [link] = await server.waitForMessage(email, /http\S+\/app\/invitations\/[\w-]+/)
  return link
}

test("an invitation's link leads through registration to the document", async ({
  page,
  server,
}) => {
  const email = createEmailAddress('Dewi')
  await page.goto(await sendInvitation(server, email))
  await expect(getText(page, 'Budi Santoso sent you a document')).toBeVisible()
  await expectAccessible(page)

  await signInWithCode(page, server, email)
  await submitRegistration(page, 'Dewi Lestari')
  await expect(page.getByRole('checkbox')).toBeVisible()
  await page.reload()
  await verifyAndSetPin(page)
  await getButton(page, 'Later').click()

  await expect(getButton(page, 'Sign')).toBeEnabled()
  await expect(getText(page, TITLE)).toBeVisible()
})

test('a user adds the invited address to their account and opens the document', async ({
  page,
  server,
}) => {
  const user = await server.createUser('Siti Rahmawati')
  const workEmail = createEmailAddress('Kantor')
  await page.goto(await sendInvitation(server, workEmail))

  await getButton(page, 'I already have an account').click()
  await signInWithCode(page, server, user.email)
  await enterPin(page)
  await getButton(page, 'Add this contact').click()
  await page.getByRole('textbox').fill(workEmail)
  await getButton(page, 'Continue').click()
  await enterCode(page, await server.waitForCode(workEmail, () => enterPin(page)))

  await expect(getButton(page, 'Sign')).toBeEnabled()
  await expect(getText(page, TITLE)).toBeVisible()
})
