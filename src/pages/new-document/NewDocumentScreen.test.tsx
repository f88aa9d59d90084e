import { buildDraft } from '@dev/testing/draftRoutes'
import { FAKE_SHA256 } from '@dev/testing/fakeAdapters'
import { createRefusal, type FakeRequest, type FakeResponse } from '@dev/testing/FakeApi'
import { renderScreen } from '@dev/testing/renderScreen'
import { act, screen, waitFor } from '@testing-library/react-native'

import { NewDocumentScreen } from './NewDocumentScreen'

const readForm = (request?: FakeRequest) => Object.fromEntries(request?.body.entries())

function renderNewDocument(response: FakeResponse = buildDraft(), params?: object) {
  const context = renderScreen(NewDocumentScreen, {
    params,
    routes: { 'POST /documents': response, 'PUT /documents/{id}/file': response },
  })
  const press = async (name: string) =>
    context.user.press(await screen.findByRole('button', { name }))
  return { ...context, press }
}

it('uploads the file with its hash and a title from its name', async () => {
  const { api, press, getCurrentRoute } = renderNewDocument()

  await press('Choose a PDF')
  await press('Next: add recipients')

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Recipients', params: { documentId: 'document-1' } }),
  )
  expect(readForm(api.findRequests('POST /documents')[0])).toMatchObject({
    title: 'contract',
    sha256: FAKE_SHA256,
    file: 'file:///picked.pdf',
  })
})

it('stays on the first step when the picker is cancelled', async () => {
  const { adapters, press } = renderNewDocument()
  adapters.files.pickPdf.mockResolvedValue(null)

  await press('Choose a PDF')

  expect(screen.getByText('Start with a PDF')).toBeOnTheScreen()
})

it('refuses a file over 20 MB before uploading it', async () => {
  const { adapters, press } = renderNewDocument()
  adapters.files.pickPdf.mockResolvedValue({ uri: 'file:///a', name: 'a.pdf', sizeBytes: 25 << 20 })

  await press('Choose a PDF')

  expect(await screen.findByText(/It is 25 MB, and the limit is 20 MB/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Next: add recipients' })).toBeNull()
})

it('shows why the server refused the file, and offers to choose another', async () => {
  const { press } = renderNewDocument(
    createRefusal(422, 'pdf_password_protected', 'This PDF has a password.'),
  )

  await press('Choose a PDF')
  await press('Next: add recipients')

  expect(await screen.findByText('This PDF has a password.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Choose another PDF' })).toBeOnTheScreen()
})

it('requires a title', async () => {
  const { press, user } = renderNewDocument()
  await press('Choose a PDF')

  await user.clear(await screen.findByLabelText('Title'))
  await press('Next: add recipients')

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen()
})

it('keeps a typed title when the file is changed', async () => {
  const { press, user } = renderNewDocument()
  await press('Choose a PDF')
  await user.type(await screen.findByLabelText('Title'), ' 2027')

  await press('Change')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('contract 2027')
})

it('retries with the same draftId, so that one draft is created', async () => {
  const { api, press } = renderNewDocument(createRefusal(503, 'server_busy', 'Absah is busy.'))
  await press('Choose a PDF')
  await press('Next: add recipients')
  await screen.findByText('Absah is busy.')

  await press('Next: add recipients')

  await waitFor(() => expect(api.findRequests('POST /documents')).toHaveLength(2))
  const [first, second] = api.findRequests('POST /documents').map(readForm)
  expect(first?.draftId).toEqual(expect.any(String))
  expect(second?.draftId).toBe(first?.draftId)
})

it('returns to the form when the upload is cancelled', async () => {
  let finishRequest = (_response: unknown) => {}
  const { press, getCurrentRoute } = renderNewDocument(
    () => new Promise((resolve) => (finishRequest = resolve)),
  )
  await press('Choose a PDF')
  await press('Next: add recipients')

  await press('Cancel')
  await act(async () => finishRequest(buildDraft()))

  expect(await screen.findByRole('button', { name: 'Next: add recipients' })).toBeEnabled()
  expect(getCurrentRoute().name).toBe('Subject')
})

it('replaces the file of a draft and goes back', async () => {
  const { api, press, getCurrentRoute } = renderNewDocument(buildDraft(), {
    replaceDocumentId: 'document-1',
  })

  await press('Choose a PDF')
  await press('Replace PDF')

  await waitFor(() => expect(getCurrentRoute().name).toBe('(back)'))
  expect(api.findRequests('PUT /documents/document-1/file')).toHaveLength(1)
})
