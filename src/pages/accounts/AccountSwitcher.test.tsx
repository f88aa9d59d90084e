import { buildAccount } from '@dev/testing/builders'
import {
  buildDocument,
  buildDocumentList,
  buildDocumentSummary,
} from '@dev/testing/documentBuilders'
import type { FakeRequest, FakeRoutes } from '@dev/testing/FakeApi'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import { documentKeys } from '@/api/documents'
import { HomeScreen } from '@/pages/home/HomeScreen'

const organisation = buildAccount({
  id: 'organisation-1',
  type: 'organisation',
  name: 'PT Kopi Nusantara',
  memberCount: 8,
  waitingDocumentCount: 2,
})
const invitation = {
  id: 'invitation-1',
  organisationName: organisation.name,
  inviterName: 'Budi Santoso',
  role: 'member',
}
const personalList = buildDocumentList([buildDocumentSummary({ title: 'Personal lease' })])
const organisationList = buildDocumentList([buildDocumentSummary({ title: 'Company contract' })])

async function openSwitcher(routes: FakeRoutes = {}) {
  const context = renderScreen(HomeScreen, {
    routes: {
      'GET /accounts': { accounts: [buildAccount(), organisation], invitations: [] },
      'GET /documents': ({ headers }: FakeRequest) =>
        headers['X-Account-Id'] === organisation.id ? organisationList : personalList,
      ...routes,
    },
  })
  await screen.findByText('Personal lease')
  await context.user.press(await screen.findByRole('button', { name: /^Switch account/ }))
  return context
}

it('shows the role, size and waiting count of an organisation', async () => {
  await openSwitcher()

  expect(
    screen.getByRole('radio', {
      name: 'PT Kopi Nusantara, Owner · 8 members, 2 documents need your action',
    }),
  ).not.toBeChecked()
})

it('lists the documents of the chosen account', async () => {
  const { user } = await openSwitcher()

  await user.press(screen.getByRole('radio', { name: /^PT Kopi/ }))

  expect(await screen.findByText('Company contract')).toBeOnTheScreen()
})

it('shows nothing of the previous account while the next one loads', async () => {
  const { user, api } = await openSwitcher()
  api.setRoute('GET /documents', () => new Promise(() => {}))

  await user.press(screen.getByRole('radio', { name: /^PT Kopi/ }))

  expect(screen.queryByText('Personal lease')).toBeNull()
  expect(screen.getByRole('tab', { name: 'Need my action' })).toHaveTextContent('Need my action')
})

it('erases the cached documents of an organisation that the user was removed from', async () => {
  const { user, api, dependencies } = await openSwitcher()
  const queryKey = documentKeys.detail(organisation.id, 'document-1')
  dependencies.queryClient.setQueryData(queryKey, buildDocument())
  await user.press(screen.getByRole('radio', { name: /^Personal/ }))
  api.setRoute('GET /accounts', { accounts: [buildAccount()], invitations: [] })

  await user.press(screen.getByRole('button', { name: /^Switch account/ }))

  await waitFor(() => expect(dependencies.queryClient.getQueryData(queryKey)).toBeUndefined())
})

it('creates an organisation and opens its members', async () => {
  const { user, api, getCurrentRoute } = await openSwitcher({ 'POST /accounts': organisation })
  await user.press(screen.getByRole('button', { name: 'Create an organisation' }))

  await user.paste(screen.getByLabelText('Organisation name'), ' PT Kopi Nusantara ')
  await user.press(screen.getByRole('button', { name: 'Create organisation' }))

  await screen.findByText('Company contract')
  expect(api.findRequests('POST /accounts')[0]?.body).toEqual({ name: 'PT Kopi Nusantara' })
  expect(getCurrentRoute()).toEqual({
    name: 'OrganisationMembers',
    params: { accountId: organisation.id },
  })
})

it('switches to an organisation after accepting its invitation', async () => {
  const { user } = await openSwitcher({
    'GET /accounts': { accounts: [buildAccount()], invitations: [invitation] },
    'POST /membership-invitations/invitation-1/accept': organisation,
  })

  await user.press(screen.getByRole('button', { name: 'Join' }))

  expect(await screen.findByText('Company contract')).toBeOnTheScreen()
})

it('refuses an invitation', async () => {
  const { user, api } = await openSwitcher({
    'GET /accounts': { accounts: [buildAccount()], invitations: [invitation] },
    'POST /membership-invitations/{id}/refuse': null,
  })

  await user.press(screen.getByRole('button', { name: 'Refuse' }))

  expect(api.findRequests('POST /membership-invitations/invitation-1/refuse')).toHaveLength(1)
})
