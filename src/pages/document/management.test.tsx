import { buildAccount } from '@dev/testing/builders'
import { ALLOWED, buildAllowedActions, buildDocument } from '@dev/testing/documentBuilders'
import { createRefusal } from '@dev/testing/FakeApi'
import { renderDocumentDetail } from '@dev/testing/renderDocumentDetail'
import { act, screen, waitFor } from '@testing-library/react-native'

import { DownloadError } from '@/adapters/files'

const draft = buildDocument({
  state: 'draft',
  displayStatus: 'draft',
  isSender: true,
  allowedActions: buildAllowedActions({ edit: ALLOWED, delete: ALLOWED, duplicate: ALLOWED }),
})
const completedDocument = buildDocument({
  state: 'completed',
  displayStatus: 'completed',
  allowedActions: buildAllowedActions({ downloadSigned: ALLOWED }),
})

describe('a draft', () => {
  it('is renamed', async () => {
    const { user, pressButton, pressMenuItem } = await renderDocumentDetail(draft, {
      'PATCH /documents/document-1': ({ body }) => ({ ...draft, title: body.title }),
    })
    await pressMenuItem('Rename')

    await user.paste(screen.getByLabelText('Title'), 'Sewa Ruko 2028')
    await pressButton('Save')

    expect(await screen.findByText('Sewa Ruko 2028')).toBeOnTheScreen()
  })

  it('is deleted after a confirmation', async () => {
    const { pressButton, pressMenuItem, getCurrentRoute } = await renderDocumentDetail(draft, {
      'DELETE /documents/document-1': null,
    })

    await pressMenuItem('Delete draft')
    await pressButton('Delete')

    await screen.findByText('Draft deleted')
    expect(getCurrentRoute().name).toBe('(back)')
  })

  it('has its PDF replaced in New Document', async () => {
    const { pressButton, getCurrentRoute } = await renderDocumentDetail(draft)

    await pressButton('Replace PDF')

    expect(getCurrentRoute()).toEqual({
      name: 'NewDocument',
      params: { replaceDocumentId: 'document-1' },
    })
  })
})

describe('Duplicate', () => {
  const route = 'POST /documents/document-1/duplicate'

  it('opens the copy', async () => {
    const { pressMenuItem, getCurrentRoute } = await renderDocumentDetail(draft, {
      [route]: { ...draft, id: 'copy' },
    })

    await pressMenuItem('Duplicate as a draft')

    await screen.findByText('Copied to a new draft')
    expect(getCurrentRoute()).toEqual({ name: 'DocumentDetail', params: { documentId: 'copy' } })
  })

  it('repeats the draftId on a retry', async () => {
    const { api, pressMenuItem } = await renderDocumentDetail(draft, {
      [route]: createRefusal(503, 'server_busy', 'The server is busy.'),
    })
    await pressMenuItem('Duplicate as a draft')
    await screen.findByText('The server is busy.')

    await pressMenuItem('Duplicate as a draft')

    const [firstRequest, secondRequest] = api.findRequests(route)
    expect(secondRequest?.body).toEqual(firstRequest?.body)
  })
})

it('reminds the recipients', async () => {
  const document = buildDocument({ allowedActions: buildAllowedActions({ remind: ALLOWED }) })
  const { pressButton } = await renderDocumentDetail(document, {
    'POST /documents/document-1/remind': document,
  })

  await pressButton('Remind')

  expect(await screen.findByText('Reminder sent')).toBeOnTheScreen()
})

it('removes the deadline of a sent document', async () => {
  const route = 'PUT /documents/document-1/deadline'
  const document = buildDocument({
    deadline: '2099-01-05T16:59:59Z',
    allowedActions: buildAllowedActions({ setDeadline: ALLOWED }),
  })
  const { api, user, pressMenuItem } = await renderDocumentDetail(document, {
    [route]: { ...document, deadline: null },
  })
  await pressMenuItem('Change deadline')

  await user.press(screen.getByRole('radio', { name: 'No deadline' }))

  await screen.findByText('Deadline changed')
  expect(api.findRequests(route)[0]?.body).toEqual({ deadline: null })
})

it('switches to the account that a document moves to', async () => {
  const organisation = buildAccount({ id: 'kopi', type: 'organisation', name: 'PT Kopi' })
  const document = buildDocument({ allowedActions: buildAllowedActions({ move: ALLOWED }) })
  const { dependencies, pressButton, pressMenuItem } = await renderDocumentDetail(document, {
    'GET /accounts': { accounts: [buildAccount(), organisation], invitations: [] },
    'POST /documents/document-1/move': { ...document, accountId: 'kopi' },
  })

  await pressMenuItem('Move to another account')
  await pressButton('PT Kopi')

  await screen.findByText('Moved to PT Kopi')
  expect(dependencies.sessionStore.getState().activeAccountId).toBe('kopi')
})

describe('the signed PDF', () => {
  it('is saved under the title of the document', async () => {
    const { adapters, pressButton } = await renderDocumentDetail(completedDocument)

    await pressButton('Download signed PDF')

    await screen.findByText('PDF saved')
    expect(adapters.sharing.save).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Perjanjian Sewa Ruko (signed).pdf' }),
      'application/pdf',
    )
  })

  it('can be shared offline once it was downloaded', async () => {
    const { adapters, pressButton, setOnline } = await renderDocumentDetail(completedDocument)
    await pressButton('Download signed PDF')
    await screen.findByText('PDF saved')
    act(() => setOnline(false))

    await pressButton('Share')

    await waitFor(() => expect(adapters.sharing.share).toHaveBeenCalledTimes(1))
  })

  it('reports a failed download', async () => {
    const { adapters, pressButton } = await renderDocumentDetail(completedDocument)
    adapters.files.download.mockRejectedValue(new DownloadError(500))

    await pressButton('Download signed PDF')

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen()
  })

  it('stops downloading on Cancel', async () => {
    const { adapters, pressButton } = await renderDocumentDetail(completedDocument)
    adapters.files.download.mockImplementation(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    )
    await pressButton('Download signed PDF')

    await pressButton('Cancel')

    expect(await screen.findByRole('button', { name: 'Download signed PDF' })).toBeEnabled()
    expect(adapters.sharing.save).not.toHaveBeenCalled()
  })
})
