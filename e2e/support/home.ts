import type { Page } from '@playwright/test'

import type { Account, AccountList } from '@/api/types'

import { getButton } from './app'
import type { ServerApi, TestUser } from './ServerApi'

export function getFilter(page: Page, name: string) {
  return page.getByRole('tab', { name })
}

export function getDocumentCard(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}`))
}

export function getAccountChip(page: Page) {
  return getButton(page, /^Switch account/)
}

export async function switchAccount(page: Page, name: string) {
  await getAccountChip(page).click()
  await page.getByRole('radio', { name }).click()
}

/** Creates "PT Kopi Nusantara", which `members` join. Returns `owner` acting for it. */
export async function createOrganisation(
  server: ServerApi,
  owner: TestUser,
  members: TestUser[] = [],
): Promise<TestUser> {
  const { id } = await server.request<Account>(owner, 'POST', '/accounts', {
    name: 'PT Kopi Nusantara',
  })
  for (const member of members) {
    await server.request(owner, 'POST', `/accounts/${id}/invitations`, {
      contact: member.email,
      role: 'member',
    })
    const { invitations } = await server.request<AccountList>(member, 'GET', '/accounts')
    await server.request(member, 'POST', `/membership-invitations/${invitations[0]!.id}/accept`)
  }
  return { ...owner, accountId: id }
}
