import { buildMe } from '@dev/testing/builders'
import {
  buildAllowedActions,
  buildDocument,
  buildRefusedAction,
} from '@dev/testing/documentBuilders'
import { A4 } from '@dev/testing/draftRoutes'
import { FAKE_SHA256 } from '@dev/testing/fakeAdapters'
import { layOutViewer } from '@dev/testing/gestures'
import { renderScreen } from '@dev/testing/renderScreen'
import { act, screen, waitFor } from '@testing-library/react-native'

import type { Document, Field } from '@/api/types'

import { SignScreen } from './SignScreen'

async function renderSign(document: Partial<Document> = {}, me = buildMe()) {
  const context = renderScreen(SignScreen, {
    me,
    params: { documentId: 'document-1' },
    routes: { 'GET /documents/{id}': buildDocument(document) },
  })
  await layOutViewer()
  const press = async (name: string) =>
    context.user.press(await screen.findByRole('button', { name }))
  return { ...context, press }
}

it('shows the signature of the user in their field', async () => {
  await renderSign()

  expect(screen.getByTestId('signature-preview')).toBeOnTheScreen()
})

it('steps through the fields of the user in reading order', async () => {
  const field = buildDocument().fields[0] as Field
  const { press } = await renderSign({
    pageCount: 3,
    pages: [A4, A4, A4],
    fields: [
      { ...field, id: 'last', page: 3, type: 'date' },
      { ...field, id: 'other', page: 1, recipientId: 'recipient-2' },
      { ...field, id: 'first', page: 2 },
    ],
  })
  expect(screen.getByText('Box 1 of 2 · page 2')).toBeOnTheScreen()

  await press('Next box')

  expect(screen.getByText('Box 2 of 2 · page 3')).toBeOnTheScreen()
  expect(screen.getByText('Page 3 of 3')).toBeOnTheScreen()
})

it('hashes the displayed file on Confirm', async () => {
  const { press, getCurrentRoute } = await renderSign()

  await press('Confirm')

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'ConfirmSignature',
      params: {
        documents: [{ id: 'document-1', title: 'Perjanjian Sewa Ruko', sha256: FAKE_SHA256 }],
      },
    }),
  )
})

it('blocks signing when the hash differs', async () => {
  const { press, getCurrentRoute } = await renderSign({ sha256: 'b'.repeat(64) })

  await press('Confirm')

  expect(await screen.findByText('Document changed')).toBeOnTheScreen()
  expect(getCurrentRoute().name).toBe('Subject')
})

it('replaces the changed copy on Download again', async () => {
  const { adapters, press } = await renderSign({ sha256: 'b'.repeat(64) })
  await press('Confirm')

  await press('Download again')

  await waitFor(() => expect(adapters.files.download).toHaveBeenCalledTimes(2))
})

it('asks for a signature on first use', async () => {
  const { press, getCurrentRoute } = await renderSign({}, buildMe({ signatureImage: null }))

  await press('Create your signature')

  expect(getCurrentRoute().name).toBe('Signature')
})

it('needs a connection', async () => {
  const { setOnline } = await renderSign()

  act(() => setOnline(false))

  expect(screen.getByText('Needs connection')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
})

it('says why the user cannot sign yet', async () => {
  const sign = buildRefusedAction('not_your_turn', 'It is not your turn yet.')

  await renderSign({ allowedActions: buildAllowedActions({ sign }) })

  expect(screen.getByText('It is not your turn yet.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
})
