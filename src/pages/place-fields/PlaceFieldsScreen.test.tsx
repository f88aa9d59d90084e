import { ALLOWED, buildAllowedActions, buildRefusedAction } from '@dev/testing/documentBuilders'
import { buildDraft, buildDraftRecipient, createDraftRoutes } from '@dev/testing/draftRoutes'
import { createRefusal } from '@dev/testing/FakeApi'
import { drag, findGesture, layOutViewer, PAGE_LAYOUT_SIZE, tap } from '@dev/testing/gestures'
import { renderScreen } from '@dev/testing/renderScreen'
import { act, screen, waitFor } from '@testing-library/react-native'
import { Profiler } from 'react'
import type { PanGesture } from 'react-native-gesture-handler'

import type { Document, Field } from '@/api/types'
import type { ScreenProps } from '@/core/routeTypes'

import { PlaceFieldsScreen } from './PlaceFieldsScreen'

const budi = buildDraftRecipient('budi@example.com', { name: 'Budi' })
const dewi = buildDraftRecipient('dewi@example.com', { name: 'Dewi' })
const budiField: Field = {
  id: 'field-1',
  recipientId: budi.id,
  type: 'signature',
  page: 3,
  x: 0.1,
  y: 0.5,
  w: 0.3,
  h: 0.1,
}
const readyDraft = { recipients: [budi], fields: [budiField] }

const convertToScreen = (x: number, y: number) => ({
  x: x * PAGE_LAYOUT_SIZE.width,
  y: y * PAGE_LAYOUT_SIZE.height,
})

async function renderEditor(draft: Partial<Document> = {}) {
  const onRender = jest.fn()
  const context = renderScreen(
    (props: ScreenProps<'PlaceFields'>) => (
      <Profiler id="editor" onRender={onRender}>
        <PlaceFieldsScreen {...props} />
      </Profiler>
    ),
    {
      params: { documentId: 'document-1' },
      routes: createDraftRoutes(buildDraft({ recipients: [budi, dewi], ...draft })),
    },
  )
  await layOutViewer()
  const press = async (name: string, role: 'button' | 'radio' = 'button') =>
    context.user.press(await screen.findByRole(role, { name }))
  const expectSavedFields = (fields: object[]) =>
    waitFor(() =>
      expect(
        context.api.findRequests('PUT /documents/{id}/fields').at(-1)?.body.fields,
      ).toMatchObject(fields),
    )
  const countSendRequests = () => context.api.findRequests('POST /documents/{id}/send').length
  return { ...context, onRender, press, expectSavedFields, countSendRequests }
}

describe('adding fields', () => {
  it('gives successive taps on the last page to successive signers', async () => {
    const { expectSavedFields } = await renderEditor()

    await tap('page-tap-3', convertToScreen(0.25, 0.8))
    await tap('page-tap-3', convertToScreen(0.75, 0.8))

    await expectSavedFields([
      { recipientId: budi.id, type: 'signature', page: 3, x: expect.closeTo(0.082) },
      { recipientId: dewi.id, type: 'signature', page: 3, x: expect.closeTo(0.582) },
    ])
  })

  it('gives a date to the signer whose signature was just placed', async () => {
    const { press, expectSavedFields } = await renderEditor()
    await tap('page-tap-3', convertToScreen(0.25, 0.8))

    await press('Date', 'radio')
    await tap('page-tap-3', convertToScreen(0.25, 0.9))

    await expectSavedFields([{ type: 'signature' }, { type: 'date', recipientId: budi.id }])
  })

  it('ends a selection, instead of adding a field, once every signer has one', async () => {
    const { press } = await renderEditor(readyDraft)
    await press('Signature box for Budi')

    await tap('page-tap-3', convertToScreen(0.75, 0.2))

    expect(screen.getAllByRole('button', { name: /box for Budi/ })).toHaveLength(1)
    expect(screen.queryByRole('button', { name: 'Delete box' })).toBeNull()
  })

  it('adds and moves a field with buttons alone', async () => {
    const { press, expectSavedFields } = await renderEditor()

    await press('Add a box to this page')
    await press('Move right')

    await expectSavedFields([{ recipientId: budi.id, x: expect.closeTo(0.132) }])
  })
})

describe('editing a field', () => {
  it('moves it by the distance of the drag', async () => {
    const { expectSavedFields } = await renderEditor(readyDraft)

    await drag('move-field-1', [convertToScreen(0.2, 0.55), convertToScreen(0.5, 0.35)])

    await expectSavedFields([{ x: expect.closeTo(0.4), y: expect.closeTo(0.3), w: 0.3 }])
  })

  it('resizes it by its corner', async () => {
    const { press, expectSavedFields } = await renderEditor(readyDraft)
    await press('Signature box for Budi')

    await drag('resize-field-1', [convertToScreen(0.4, 0.6), convertToScreen(0.6, 0.65)])

    await expectSavedFields([{ x: 0.1, w: expect.closeTo(0.5), h: expect.closeTo(0.15) }])
  })

  it('deletes it', async () => {
    const { press, expectSavedFields } = await renderEditor(readyDraft)

    await press('Signature box for Budi')
    await press('Delete box')

    await expectSavedFields([])
  })

  it('renders no React component during a drag', async () => {
    const { onRender } = await renderEditor(readyDraft)
    const { handlers } = (await findGesture('move-field-1')) as PanGesture
    const createEvent = (absoluteX: number) => ({ absoluteX, absoluteY: 0 }) as never
    onRender.mockClear()

    act(() => handlers.onBegin?.(createEvent(0)))
    for (let frame = 1; frame <= 60; frame += 1) act(() => handlers.onUpdate?.(createEvent(frame)))

    expect(onRender).not.toHaveBeenCalled()
  })

  it('saves an offline edit when the connection returns', async () => {
    const { press, setOnline, expectSavedFields } = await renderEditor(readyDraft)
    act(() => setOnline(false))
    await press('Signature box for Budi')
    await press('Delete box')
    await screen.findByText('Your boxes are not saved yet')

    act(() => setOnline(true))

    await expectSavedFields([])
  })
})

describe('Send', () => {
  it('sends the draft and opens the document', async () => {
    const { press, getCurrentRoute } = await renderEditor(readyDraft)

    await press('Send')

    await waitFor(() => expect(getCurrentRoute().name).toBe('DocumentDetail'))
  })

  it('names the signers without a signature field', async () => {
    const { press, countSendRequests } = await renderEditor({ fields: [budiField] })

    await press('Send')

    expect(screen.getByRole('alert')).toHaveTextContent('Every signer needs a signature box: Dewi.')
    expect(countSendRequests()).toBe(0)
  })

  it('does not send fields that differ from those on screen', async () => {
    const { api, press, countSendRequests } = await renderEditor(readyDraft)
    api.setRoute('PUT /documents/{id}/fields', createRefusal(503, 'server_busy', 'Absah is busy.'))
    await drag('move-field-1', [convertToScreen(0.2, 0.55), convertToScreen(0.5, 0.35)])

    await press('Send')

    expect(await screen.findByText('Absah is busy.')).toBeOnTheScreen()
    expect(countSendRequests()).toBe(0)
  })

  it('asks first when a field covers an existing signature', async () => {
    const existingSignature = { signerName: 'Peruri', page: 3, x: 0.3, y: 0.55, w: 0.2, h: 0.1 }
    const { press, countSendRequests } = await renderEditor({
      ...readyDraft,
      existingSignatures: [existingSignature],
    })

    await press('Send')

    expect(screen.getByText('Send over an earlier signature?')).toBeOnTheScreen()
    expect(countSendRequests()).toBe(0)
  })

  it('needs a connection', async () => {
    const { setOnline } = await renderEditor(readyDraft)

    act(() => setOnline(false))

    expect(screen.getByText('Needs connection')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })

  it('is replaced by a renewal offer when the certificate has expired', async () => {
    const send = buildRefusedAction('certificate_expired', 'Your certificate has expired.')
    const { press, getCurrentRoute } = await renderEditor({
      allowedActions: buildAllowedActions({ edit: ALLOWED, send }),
    })

    await press('Renew certificate')

    expect(getCurrentRoute().name).toBe('IdentityCapture')
  })
})

it('shows the note of a returned draft', async () => {
  const returnNote = {
    reviewerName: 'Wayan',
    note: 'Wrong date on page 2',
    at: '2027-01-05T02:24:00Z',
  }

  await renderEditor({ returnNote })

  expect(screen.getByText('Wrong date on page 2')).toBeOnTheScreen()
})
