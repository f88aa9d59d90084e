import { execFileSync, execSync } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

import type { Verification } from '@/api/types'

import { expect, getButton, getText, ServerApi, test, type TestUser } from '../support'
import { confirmWithPinAndCode } from '../support/documentFlows'
import {
  captureIdentity,
  enterNewPin,
  signInWithCode,
  submitRegistration,
} from '../support/onboarding'
import {
  buildBinary,
  createInstallation,
  findFreePort,
  startServer,
} from '../support/serverProcess'
import { installVirtualCamera, SAMPLE_PERSON } from './virtualCamera'

/** The development server's, so that it can add the sender to the same database. */
const MASTER_KEY = '0123456789abcdef'.repeat(4)
const BUILD_TIMEOUT_MS = 1_200_000

/** Reads messages from a real SMTP server, since production has no `/dev` routes. */
class ProductionServerApi extends ServerApi {
  private readonly mails: { contact: string; body: string; otp?: string }[] = []

  readonly smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    onData: async (stream, { envelope }, accept) => {
      // Removes quoted-printable's soft line breaks, which split links.
      const body = (await text(stream)).replaceAll('=\r\n', '')
      const otp = /^Subject: (\d{6}) /m.exec(body)?.[1]
      this.mails.unshift({ contact: envelope.rcptTo[0]!.address, body, otp })
      accept()
    },
  })

  override async listMessages(contact: string) {
    return this.mails.filter((mail) => mail.contact === contact)
  }
}

const cleanUps: (() => unknown)[] = []
let server: ProductionServerApi
let sender: TestUser

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS)
  execSync('npm run export:web', { stdio: 'inherit' })
  const binary = buildBinary('absah-server')
  const installation = await createInstallation(await findFreePort())
  cleanUps.unshift(installation.remove)
  server = new ProductionServerApi(installation.settings.PUBLIC_URL)
  const smtpPort = await findFreePort()
  await once(server.smtpServer.listen(Number(smtpPort), '127.0.0.1'), 'listening')
  cleanUps.unshift(() => server.smtpServer.close())

  const settings = {
    ...installation.settings,
    MASTER_KEY,
    MAIL_FROM: 'Absah <no-reply@absah.example>',
    MODEL_DIRECTORY: path.resolve('node_modules'),
    ROOT_PASSPHRASE: 'a passphrase for one test',
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    SUPPORT_EMAIL: 'bantuan@absah.example',
    WEB_DIRECTORY: path.resolve('dist/web'),
  }
  const rootKeyPath = path.join(settings.DATA_DIRECTORY, 'root-key.pem')
  const identity = ['--name', 'Contoh CA', '--organization', 'PT Contoh']
  const policy = ['--timestamp-policy', '1.3.6.1.4.1.32473.2']
  execFileSync(binary, ['ca', 'create', ...identity, ...policy, '--root-key', rootKeyPath], {
    env: { ...process.env, ...settings },
  })

  // The samples hold one person, who is the recipient, so the sender cannot pass a real check.
  const stopDevelopmentServer = await startServer(
    buildBinary('absah-dev'),
    ['--no-seed'],
    installation.settings,
  )
  sender = await server.createUser('Budi Santoso').finally(stopDevelopmentServer)

  cleanUps.unshift(await startServer(binary, ['serve'], settings))
})

test.afterAll(async () => {
  for (const cleanUp of cleanUps) await cleanUp()
})

test('the production server has no development routes', async () => {
  const response = await fetch(`${server.url}/dev/users`)

  expect(response.status).toBe(404)
})

test('an invited person goes from the e-mail to a valid signature with no stand-in', async ({
  page,
}) => {
  const email = 'agus@example.com'
  const { id } = await server.sendDocument(sender, { recipients: [email] })
  const [link] = await server.waitForMessage(email, /http\S+\/app\/invitations\/[\w-]+/)
  await installVirtualCamera(page)

  await page.goto(link)
  await signInWithCode(page, server, email)
  await submitRegistration(page, SAMPLE_PERSON.name, SAMPLE_PERSON.nationalId)
  await captureIdentity(page)
  await expect(getText(page, 'Your certificate is ready')).toBeVisible({ timeout: 60_000 })
  await getButton(page, 'Next: set your PIN').click()
  await enterNewPin(page)
  await getButton(page, 'Sign').click()
  await getButton(page, 'Create your signature').click()
  await page.getByRole('radio', { name: 'Type' }).click()
  await getButton(page, 'Save signature').click()
  await confirmWithPinAndCode(page, server, { ...sender, email })
  await expect(getText(page, 'You signed')).toBeVisible()

  const form = new FormData()
  form.append(
    'file',
    new Blob([new Uint8Array(await server.downloadSignedFile(sender, id))]),
    'signed.pdf',
  )
  const { verdict, signatures } = await server.request<Verification>(null, 'POST', '/verify', form)
  expect([verdict, signatures[0]?.signerName]).toEqual(['valid', SAMPLE_PERSON.name])
})
