import { buildMe } from '@dev/testing/builders'
import {
  ALLOWED,
  buildAllowedActions,
  buildDocument,
  buildRecipient,
  buildRefusedAction,
} from '@dev/testing/documentBuilders'
import { createRefusal } from '@dev/testing/FakeApi'
import { renderDocumentDetail } from '@dev/testing/renderDocumentDetail'
import { act, screen } from '@testing-library/react-native'

const budi = buildRecipient({
  id: 'budi',
  name: 'Budi Santoso',
  contact: 'budi@example.com',
  isMe: false,
})

describe('the timeline', () => {
  it('shows the state and the time of each step', async () => {
    const signedStep = { ...budi, state: 'signed', actedAt: '2021-01-05T02:29:00Z' } as const

    await renderDocumentDetail(buildDocument({ recipients: [signedStep, buildRecipient()] }))

    const [firstStep, secondStep] = screen.getAllByTestId('timeline-step')
    expect(firstStep).toHaveTextContent(/Budi SantosoSignedSigner · 5 Jan 2021, 09:29 WIB/)
    expect(secondStep).toHaveTextContent(/YouYour turnSigner/)
  })

  it('shows when a recipient first opened the document', async () => {
    const recipients = [{ ...budi, openedAt: '2021-01-05T03:00:00Z' }]

    await renderDocumentDetail(buildDocument({ recipients }))

    expect(screen.getByText(/Opened 5 Jan 2021, 10:00 WIB$/)).toBeOnTheScreen()
  })

  it('does not tell the recipient of a returned document that it was never sent', async () => {
    const recipients = [{ ...budi, state: 'waiting' } as const]

    await renderDocumentDetail(
      buildDocument({ state: 'draft', displayStatus: 'returned', isSender: false, recipients }),
    )

    expect(screen.getByTestId('timeline-step')).toHaveTextContent(/Did not act/)
  })

  it('names a recipient by their contact until their name is known', async () => {
    const recipients = [{ ...budi, name: null, contact: '+6281234567890' }]

    await renderDocumentDetail(buildDocument({ recipients }))

    expect(screen.getByText('+62 812 3456 7890')).toBeOnTheScreen()
  })

  it('corrects the contact of a recipient', async () => {
    const document = buildDocument({ recipients: [{ ...budi, canCorrectContact: true }] })
    const route = 'PATCH /documents/document-1/recipients/budi'
    const { api, user, pressButton } = await renderDocumentDetail(document, { [route]: document })
    await pressButton('Change contact: Budi Santoso')

    await user.paste(screen.getByLabelText('E-mail or phone number'), ' Budi.S@Example.COM ')
    await pressButton('Save contact')

    await screen.findByText('Contact corrected')
    expect(api.findRequests(route)[0]?.body).toEqual({ contact: 'budi.s@example.com' })
  })
})

describe('Sign', () => {
  it('opens the Sign screen', async () => {
    const { pressButton, getCurrentRoute } = await renderDocumentDetail(buildDocument())

    await pressButton('Sign')

    expect(getCurrentRoute()).toEqual({ name: 'Sign', params: { documentId: 'document-1' } })
  })

  it('is disabled with the reason of the server', async () => {
    const sign = buildRefusedAction('not_your_turn', 'It is not your turn yet.')

    await renderDocumentDetail(buildDocument({ allowedActions: buildAllowedActions({ sign }) }))

    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled()
    expect(screen.getByText('It is not your turn yet.')).toBeOnTheScreen()
  })

  it('needs a connection', async () => {
    const { setOnline } = await renderDocumentDetail(buildDocument())

    act(() => setOnline(false))

    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled()
    expect(screen.getByText('Needs connection')).toBeOnTheScreen()
  })

  it('gives way to Remind for a sender whose turn has not come', async () => {
    const allowedActions = buildAllowedActions({
      sign: buildRefusedAction('not_your_turn', 'It is not your turn yet.'),
      remind: ALLOWED,
    })

    await renderDocumentDetail(buildDocument({ isSender: true, allowedActions }))

    expect(screen.getByRole('button', { name: 'Remind' })).toBeEnabled()
  })

  it('gives way to Approve when the user has to review first', async () => {
    const allowedActions = buildAllowedActions({
      sign: buildRefusedAction('not_your_turn', 'It is not your turn yet.'),
      approve: ALLOWED,
    })

    await renderDocumentDetail(buildDocument({ allowedActions }))

    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled()
  })
})

describe('access', () => {
  it('leads an unverified recipient to verification without downloading the file', async () => {
    const refusal = buildRefusedAction('identity_not_verified', 'Verify your identity first.')
    const allowedActions = buildAllowedActions({ read: refusal, sign: refusal })

    const { adapters } = await renderDocumentDetail(
      buildDocument({ pages: [], fields: [], auditEvents: [], allowedActions }),
      {},
      buildMe({ kycStatus: 'none', certificate: null }),
    )

    expect(screen.getByRole('button', { name: 'Verify now' })).toBeOnTheScreen()
    expect(adapters.files.download).not.toHaveBeenCalled()
  })

  it('hides the cached document once the server no longer finds it', async () => {
    const { api, dependencies } = await renderDocumentDetail(buildDocument())
    api.setRoute('GET /documents/{id}', createRefusal(404, 'not_found', 'Not found.'))

    await act(() => dependencies.queryClient.invalidateQueries({ queryKey: ['documents'] }))

    expect(await screen.findByText('This document is not here')).toBeOnTheScreen()
    expect(screen.queryByText('Perjanjian Sewa Ruko')).toBeNull()
  })
})

describe('the outcome', () => {
  it('shows the sender a returned document as a draft with the note', async () => {
    const returnNote = {
      reviewerName: 'Wayan',
      note: 'Wrong date on page 2',
      at: '2027-01-06T02:00:00Z',
    }

    await renderDocumentDetail(
      buildDocument({ state: 'draft', displayStatus: 'returned', isSender: true, returnNote }),
    )

    expect(screen.getByText('Draft · Returned')).toBeOnTheScreen()
    expect(screen.getByText('Wrong date on page 2')).toBeOnTheScreen()
  })

  it('shows who declined, and why', async () => {
    const recipients = [{ ...budi, state: 'declined', note: 'The rent is wrong' } as const]

    await renderDocumentDetail(
      buildDocument({ state: 'declined', displayStatus: 'declined', recipients }),
    )

    expect(screen.getByText('Declined by Budi Santoso')).toBeOnTheScreen()
    expect(screen.getByText('The rent is wrong')).toBeOnTheScreen()
  })
})
