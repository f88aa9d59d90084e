import { buildAccount, PERSONAL_ACCOUNT_ID } from '@dev/testing/builders'
import { createRefusal, type FakeRoutes } from '@dev/testing/FakeApi'
import { renderScreen } from '@dev/testing/renderScreen'
import { act, screen, waitFor } from '@testing-library/react-native'

import type { AccountRole } from '@/api/types'

import { OrganisationScreen } from './OrganisationScreen'

async function renderMembers(routes: FakeRoutes = {}, role: AccountRole = 'owner') {
  const organisation = buildAccount({ id: 'kopi', type: 'organisation', name: 'PT Kopi', role })
  const context = renderScreen(OrganisationScreen, {
    params: { accountId: 'kopi' },
    routes: {
      'GET /accounts': { accounts: [buildAccount(), organisation], invitations: [] },
      'GET /accounts/kopi/members': {
        members: [
          { userId: 'siti', name: 'Siti Rahmawati', role, isMe: true },
          { userId: 'budi', name: 'Budi Santoso', role: 'member', isMe: false },
        ],
        invitations: [{ id: 'invitation-1', contact: 'dewi@example.com', role: 'member' }],
      },
      ...routes,
    },
  })
  await screen.findByText('Budi Santoso')
  const pressButton = (name: string) => context.user.press(screen.getByRole('button', { name }))
  return { ...context, pressButton }
}

it('invites a normalized contact with the chosen role', async () => {
  const { user, api, pressButton } = await renderMembers({ 'POST /accounts/kopi/invitations': {} })
  await pressButton('Invite a member')

  await user.paste(screen.getByLabelText('E-mail or phone number'), '0812-3456-7890')
  await user.press(screen.getByRole('radio', { name: 'Owner' }))
  await pressButton('Send invitation')

  await screen.findByText('Invitation sent')
  expect(api.findRequests('POST /accounts/kopi/invitations')[0]?.body).toEqual({
    contact: '+6281234567890',
    role: 'owner',
  })
})

it('renames the organisation', async () => {
  const { user, api, pressButton } = await renderMembers({ 'PATCH /accounts/kopi': {} })
  await pressButton('Rename organisation')

  await user.paste(screen.getByLabelText('Organisation name'), ' PT Kopi Nusantara ')
  await pressButton('Save')

  await waitFor(() => expect(screen.queryByLabelText('Organisation name')).toBeNull())
  expect(api.findRequests('PATCH /accounts/kopi')[0]?.body).toEqual({ name: 'PT Kopi Nusantara' })
})

it('keeps an invalid contact beside its error', async () => {
  const { user, pressButton } = await renderMembers()
  await pressButton('Invite a member')

  await user.paste(screen.getByLabelText('E-mail or phone number'), 'dewi@')
  await pressButton('Send invitation')

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a valid e-mail address/)
  expect(screen.getByLabelText('E-mail or phone number')).toHaveDisplayValue('dewi@')
})

it('changes the role of a member', async () => {
  const { user, api, pressButton } = await renderMembers({
    'PATCH /accounts/kopi/members/budi': {},
  })
  await pressButton('Budi Santoso')

  await user.press(screen.getByRole('radio', { name: 'Owner' }))
  await pressButton('Save role')

  await screen.findByText('Role changed')
  expect(api.findRequests('PATCH /accounts/kopi/members/budi')[0]?.body).toEqual({ role: 'owner' })
})

it('removes a member after a confirmation', async () => {
  const { pressButton } = await renderMembers({ 'DELETE /accounts/kopi/members/budi': null })
  await pressButton('Budi Santoso')

  await pressButton('Remove from organisation')
  await pressButton('Remove member')

  expect(await screen.findByText('Budi Santoso was removed')).toBeOnTheScreen()
})

it('withdraws an invitation', async () => {
  const { pressButton } = await renderMembers({
    'DELETE /accounts/kopi/invitations/invitation-1': null,
  })

  await pressButton('Withdraw the invitation of dewi@example.com')
  await pressButton('Withdraw invitation')

  expect(await screen.findByText('Invitation withdrawn')).toBeOnTheScreen()
})

it('offers no management to a member', async () => {
  await renderMembers({}, 'member')

  expect(screen.queryByRole('button', { name: /Invite|Budi Santoso|Withdraw/ })).toBeNull()
})

it('switches to Personal after leaving', async () => {
  const { dependencies, pressButton } = await renderMembers({
    'DELETE /accounts/kopi/members/siti': null,
  })
  act(() => dependencies.sessionStore.getState().setActiveAccountId('kopi'))

  await pressButton('Leave organisation')
  await pressButton('Leave')

  await waitFor(() =>
    expect(dependencies.sessionStore.getState().activeAccountId).toBe(PERSONAL_ACCOUNT_ID),
  )
})

it('shows why the last owner cannot leave', async () => {
  const message = 'Make someone else an owner first.'
  const { pressButton } = await renderMembers({
    'DELETE /accounts/kopi/members/siti': createRefusal(409, 'last_owner', message),
  })

  await pressButton('Leave organisation')
  await pressButton('Leave')

  expect(await screen.findByRole('alert')).toHaveTextContent(message)
})
