import {
  ALLOWED,
  buildAllowedActions,
  buildDocument,
  buildRecipient,
} from '@dev/testing/documentBuilders'
import { createRefusal } from '@dev/testing/FakeApi'
import { renderDocumentDetail } from '@dev/testing/renderDocumentDetail'
import { screen } from '@testing-library/react-native'

const REVIEW_ROUTE = 'POST /documents/document-1/review'
const NOTE_LABEL = 'What needs to change?'

const reviewer = buildRecipient({ role: 'reviewer' })
const documentToReview = buildDocument({
  displayStatus: 'your_turn_to_review',
  recipients: [reviewer],
  allowedActions: buildAllowedActions({ approve: ALLOWED, return: ALLOWED }),
})
const approvedDocument = buildDocument({
  displayStatus: 'waiting',
  recipients: [{ ...reviewer, state: 'approved' }],
  allowedActions: buildAllowedActions(),
})

const renderReview = () =>
  renderDocumentDetail(documentToReview, { [REVIEW_ROUTE]: approvedDocument })

describe('Approve', () => {
  it('marks the step approved', async () => {
    const { pressButton } = await renderReview()

    await pressButton('Approve')
    await pressButton('Approve document')

    expect(await screen.findByText('Approved')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull()
  })

  it.each([
    ['allowed', { lat: -6.2, lng: 106.8 }],
    ['denied', null],
  ])('sends what the device gives when location is %s', async (_, coordinates) => {
    const { adapters, api, pressButton } = await renderReview()
    adapters.location.getCoordinates.mockResolvedValue(coordinates)

    await pressButton('Approve')
    await pressButton('Approve document')

    await screen.findByText('Approved')
    expect(api.findRequests(REVIEW_ROUTE)[0]?.body).toEqual({ decision: 'approve', ...coordinates })
  })
})

describe('Return', () => {
  it('sends the note', async () => {
    const { api, user, pressButton } = await renderReview()
    await pressButton('Return')

    await user.paste(screen.getByLabelText(NOTE_LABEL), 'Wrong date on page 2')
    await pressButton('Return document')

    await screen.findByText('Returned to the sender')
    expect(api.findRequests(REVIEW_ROUTE)[0]?.body).toEqual({
      decision: 'return',
      note: 'Wrong date on page 2',
    })
  })

  it.each(['Too short', ' '.repeat(10)])('refuses the note "%s"', async (note) => {
    const { api, user, pressButton } = await renderReview()
    await pressButton('Return')

    await user.paste(screen.getByLabelText(NOTE_LABEL), note)
    await pressButton('Return document')

    expect(await screen.findByRole('alert')).toHaveTextContent(/at least 10 characters/)
    expect(api.findRequests(REVIEW_ROUTE)).toHaveLength(0)
  })

  it('warns when it discards a signature', async () => {
    const signer = buildRecipient({ id: 'budi', isMe: false, state: 'signed' })
    const { pressButton } = await renderDocumentDetail({
      ...documentToReview,
      recipients: [signer, reviewer],
    })

    await pressButton('Return')

    expect(screen.getByText(/^This discards 1 signature\./)).toBeOnTheScreen()
  })

  it('keeps the note after a refusal', async () => {
    const { user, pressButton } = await renderDocumentDetail(documentToReview, {
      [REVIEW_ROUTE]: createRefusal(503, 'server_busy', 'The server is busy.'),
    })
    await pressButton('Return')

    await user.paste(screen.getByLabelText(NOTE_LABEL), 'Wrong date on page 2')
    await pressButton('Return document')

    expect(await screen.findByRole('alert')).toHaveTextContent('The server is busy.')
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Wrong date on page 2')
  })

  it('keeps the note while the sheet is closed', async () => {
    const { user, pressButton } = await renderReview()
    await pressButton('Return')
    await user.paste(screen.getByLabelText(NOTE_LABEL), 'Wrong date on page 2')

    await pressButton('Cancel')
    await pressButton('Return')

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Wrong date on page 2')
  })
})

describe('Decline', () => {
  it('sends the reason', async () => {
    const route = 'POST /documents/document-1/decline'
    const { api, user, pressButton } = await renderDocumentDetail(buildDocument(), {
      [route]: buildDocument({ state: 'declined', displayStatus: 'declined' }),
    })
    await pressButton('Decline')

    await user.paste(screen.getByLabelText('Reason'), 'The rent is wrong')
    await pressButton('Decline document')

    await screen.findByText('You declined the document')
    expect(api.findRequests(route)[0]?.body).toEqual({ reason: 'The rent is wrong' })
  })

  it('needs a reason', async () => {
    const { pressButton } = await renderDocumentDetail(buildDocument())

    await pressButton('Decline')
    await pressButton('Decline document')

    expect(await screen.findByRole('alert')).toHaveTextContent('Say why you are declining.')
  })
})

describe('Cancel', () => {
  it('cancels without a reason', async () => {
    const { pressButton, pressMenuItem } = await renderDocumentDetail(
      buildDocument({ allowedActions: buildAllowedActions({ cancel: ALLOWED }) }),
      {
        'POST /documents/document-1/cancel': buildDocument({
          state: 'cancelled',
          displayStatus: 'cancelled',
        }),
      },
    )

    await pressMenuItem('Cancel document')
    await pressButton('Cancel document')

    expect(await screen.findByText('Cancelled by the sender')).toBeOnTheScreen()
  })
})
