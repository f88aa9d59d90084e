import { createRefusal, type FakeResponse } from '@dev/testing/FakeApi'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import { InvitationScreen } from './InvitationScreen'

jest.useFakeTimers()

const INVITATION = {
  senderName: 'Budi',
  maskedContact: 's•••@work.example',
  channel: 'email',
  documentId: null,
  accountId: null,
}

function renderInvitation(response: FakeResponse) {
  return renderScreen(InvitationScreen, {
    params: { token: 'abc' },
    routes: { 'GET /invitations/{token}': response },
  })
}

it('opens the document of a user who holds the invited contact', async () => {
  const ids = { documentId: 'document-1', accountId: 'account-1' }
  const { dependencies } = renderInvitation({ ...INVITATION, ...ids })

  await waitFor(() =>
    expect(dependencies.sessionStore.getState().pendingLink).toEqual({ type: 'document', ...ids }),
  )
})

it('offers to add the invited contact to anyone else', async () => {
  const { getCurrentRoute, user } = renderInvitation(INVITATION)

  await user.press(await screen.findByRole('button', { name: 'Add this contact' }))

  expect(getCurrentRoute()).toEqual({
    name: 'AddContact',
    params: { maskedContact: 's•••@work.example' },
  })
})

it('explains a link that no longer works', async () => {
  renderInvitation(createRefusal(404, 'not_found', 'Not found.'))

  expect(await screen.findByText('Link not valid')).toBeVisible()
})
