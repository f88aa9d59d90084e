import { buildMe } from '@dev/testing/builders'
import { createRefusal } from '@dev/testing/FakeApi'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import { HelpScreen } from './HelpScreen'
import { SupportChatScreen } from './SupportChatScreen'
import { SupportScreen } from './SupportScreen'

const SUPPORT_EMAIL = 'bantuan@absah.example'
const INFO_ROUTE = { 'GET /service-info': { supportEmail: SUPPORT_EMAIL } }
const REPLY = {
  id: 'reply',
  body: 'Baik, kami periksa.',
  isFromStaff: true,
  authorName: 'Rina',
  createdAt: '2027-01-06T02:00:00Z',
}

it('finds and opens an answer while signed out and offline', async () => {
  const { user } = renderScreen(HelpScreen, { me: null, isOnline: false })

  await user.paste(screen.getByLabelText('Search the questions'), 'FORGOT pin?')
  await user.press(screen.getByRole('button', { name: /I forgot my PIN/ }))

  expect(screen.getByText(/Five wrong PINs/)).toBeOnTheScreen()
  expect(screen.queryByText('Which files can I send?')).toBeNull()
})

it('opens the mail composer for the support mailbox', async () => {
  const { user, adapters } = renderScreen(SupportScreen, { routes: INFO_ROUTE })

  await user.press(await screen.findByText(SUPPORT_EMAIL))

  expect(adapters.mailComposer.compose).toHaveBeenCalledWith(
    expect.objectContaining({ recipient: SUPPORT_EMAIL }),
  )
})

it('offers to copy the address when there is no mail app', async () => {
  const { user, adapters } = renderScreen(SupportScreen, { routes: INFO_ROUTE })
  adapters.mailComposer.compose.mockResolvedValue(false)
  await user.press(await screen.findByText(SUPPORT_EMAIL))

  await user.press(await screen.findByRole('button', { name: 'Copy address' }))

  await screen.findByText('Address copied')
  expect(adapters.clipboard.writeText).toHaveBeenCalledWith(SUPPORT_EMAIL)
})

it('shows the number of unread replies', async () => {
  renderScreen(SupportScreen, { me: buildMe({ unreadSupportMessageCount: 2 }) })

  expect(await screen.findByText('2 new')).toBeOnTheScreen()
})

it('marks a reply as read once it is shown', async () => {
  const routes = { 'GET /support/messages': [REPLY], 'POST /support/messages/read': null }
  const { api } = renderScreen(SupportChatScreen, { routes })

  await screen.findByText(REPLY.body)

  await waitFor(() => expect(api.findRequests('POST /support/messages/read')).toHaveLength(1))
})

it('keeps a message that failed, and retries it under the same id', async () => {
  const routes = {
    'GET /support/messages': [],
    'POST /support/messages': createRefusal(503, 'server_busy', 'The service is busy.'),
  }
  const { user, api } = renderScreen(SupportChatScreen, { routes })
  await user.paste(await screen.findByLabelText('Message'), 'Halo')
  await user.press(screen.getByRole('button', { name: 'Send' }))
  await screen.findByText('The service is busy.')
  api.setRoute('POST /support/messages', { ...REPLY, body: 'Halo', isFromStaff: false })

  await user.press(screen.getByRole('button', { name: 'Send' }))

  await screen.findByText('Halo')
  const [first, second] = api.findRequests('POST /support/messages')
  expect(second?.body).toEqual(first?.body)
})
