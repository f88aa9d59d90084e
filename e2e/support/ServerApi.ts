import { createHash, randomBytes } from 'node:crypto'

import { expect } from '@playwright/test'

import type { Document, RecipientRole, Sequence } from '@/api/types'

import { createPdf } from './pdf'

export const TEST_PIN = '246813'

export interface TestUser {
  name: string
  email: string
  token: string
  userId: string
  /** Sent as `X-Account-Id`. Act for an organisation with `{ ...user, accountId }`. */
  accountId: string
}

interface Message {
  contact: string
  body: string
  otp?: string | null
}

interface DocumentOptions {
  title?: string
  pageCount?: number
  sequence?: Sequence
  /** A user, or an address, is a signer. */
  recipients: (TestUser | string | { contact: string; role: RecipientRole })[]
}

/** Returns an address that no other test uses. */
export function createEmailAddress(name: string) {
  const localPart = name.toLowerCase().replace(/[^a-z].*/, '')
  return `${localPart}.${randomBytes(4).toString('hex')}@example.com`
}

/** Arranges data through the development server's HTTP API. A refusal throws. */
export class ServerApi {
  constructor(readonly url: string) {}

  async send(user: TestUser | null, method: string, path: string, body?: object) {
    const isJson = body !== undefined && !(body instanceof FormData)
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Accept-Language': 'en',
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(user && { Authorization: `Bearer ${user.token}`, 'X-Account-Id': user.accountId }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    })
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`)
    }
    return response
  }

  async request<Result>(user: TestUser | null, method: string, path: string, body?: object) {
    const response = await this.send(user, method, path, body)
    return (response.status === 204 ? undefined : await response.json()) as Result
  }

  /** Creates a user with `TEST_PIN` and a signature image, by default verified. */
  async createUser(
    name: string,
    options: { isVerified?: boolean; isStaff?: boolean; phone?: string } = {},
  ) {
    const email = createEmailAddress(name)
    const session = await this.request<TestUser>(null, 'POST', '/dev/users', {
      name,
      email,
      ...options,
    })
    const user: TestUser = { ...session, name, email }
    await this.request(user, 'PATCH', '/me', { locale: 'en' })
    return user
  }

  listMessages(contact: string) {
    return this.request<Message[]>(
      null,
      'GET',
      `/dev/messages?contact=${encodeURIComponent(contact)}`,
    )
  }

  /** Runs `action`, then waits for the new one-time code that it sends to `contact`. */
  async waitForCode(contact: string, action: () => Promise<unknown>) {
    const listCodes = async () => (await this.listMessages(contact)).flatMap(({ otp }) => otp ?? [])
    const previousCount = (await listCodes()).length
    await action()
    await expect.poll(async () => (await listCodes()).length).toBeGreaterThan(previousCount)
    return (await listCodes())[0]!
  }

  /** Waits for a message to `contact` whose body matches `pattern`, and returns the match. */
  async waitForMessage(contact: string, pattern: RegExp) {
    const findMatch = async () =>
      (await this.listMessages(contact)).map(({ body }) => pattern.exec(body)).find(Boolean)
    await expect.poll(findMatch).toBeTruthy()
    return (await findMatch())!
  }

  async uploadDraft(
    sender: TestUser,
    { title = 'Perjanjian Sewa', pageCount = 1, imageBytes = 0 } = {},
  ) {
    const pdf = await createPdf({ title, pageCount, imageBytes })
    const form = new FormData()
    form.append('title', title)
    form.append('sha256', createHash('sha256').update(pdf).digest('hex'))
    form.append('file', new Blob([pdf], { type: 'application/pdf' }), 'document.pdf')
    return this.request<Document>(sender, 'POST', '/documents', form)
  }

  /** Uploads a generated PDF, puts one signature box per signer on page 1, and sends it. */
  async sendDocument(sender: TestUser, options: DocumentOptions) {
    const path = `/documents/${(await this.uploadDraft(sender, options)).id}`
    const { recipients } = await this.request<Document>(sender, 'PUT', `${path}/recipients`, {
      sequence: options.sequence ?? 'serial',
      recipients: options.recipients.map((recipient) =>
        typeof recipient === 'object' && 'role' in recipient
          ? recipient
          : {
              contact: typeof recipient === 'string' ? recipient : recipient.email,
              role: 'signer',
            },
      ),
    })
    const fields = recipients
      .filter(({ role }) => role === 'signer')
      .map(({ id }, index) => ({
        recipientId: id,
        type: 'signature',
        page: 1,
        x: 0.1 + (index % 2) * 0.44,
        y: 0.58 + Math.floor(index / 2) * 0.11,
        w: 0.36,
        h: 0.09,
      }))
    await this.request(sender, 'PUT', `${path}/fields`, { fields })
    return this.request<Document>(sender, 'POST', `${path}/send`, {})
  }

  async signDocument(signer: TestUser, { id, sha256 }: Document) {
    const otp = await this.waitForCode(signer.email, () =>
      this.request(signer, 'POST', '/signing-challenges', { documentIds: [id], pin: TEST_PIN }),
    )
    return this.request<Document>(signer, 'POST', `/documents/${id}/sign`, {
      sha256,
      otp,
      timeZone: 'Asia/Jakarta',
    })
  }

  async downloadSignedFile(user: TestUser, documentId: string) {
    const response = await this.send(user, 'GET', `/documents/${documentId}/signed-file`)
    return Buffer.from(await response.arrayBuffer())
  }
}
