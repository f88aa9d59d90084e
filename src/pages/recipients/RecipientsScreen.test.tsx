import { buildAllowedActions } from '@dev/testing/documentBuilders'
import { buildDraft, buildDraftRecipient, createDraftRoutes } from '@dev/testing/draftRoutes'
import { createRefusal } from '@dev/testing/FakeApi'
import { drag } from '@dev/testing/gestures'
import { renderScreen } from '@dev/testing/renderScreen'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Document } from '@/api/types'

import { RecipientsScreen } from './RecipientsScreen'

const BUDI = 'budi@example.com'
const WAYAN = '+6281355501234'
const twoSigners = { recipients: [buildDraftRecipient(BUDI), buildDraftRecipient(WAYAN)] }

function renderRecipients(draft: Partial<Document> = {}) {
  const context = renderScreen(RecipientsScreen, {
    params: { documentId: 'document-1' },
    routes: {
      ...createDraftRoutes(buildDraft(draft)),
      'GET /recent-recipients': [{ contact: 'dewi@example.com', name: 'Dewi Lestari' }],
    },
  })
  const press = async (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
    context.user.press(await screen.findByRole(role, { name }))
  const getSavedList = () => context.api.findRequests('PUT /documents/{id}/recipients').at(-1)?.body
  const expectSavedContacts = (contacts: string[]) =>
    waitFor(() =>
      expect(getSavedList()?.recipients.map(({ contact }: { contact: string }) => contact)).toEqual(
        contacts,
      ),
    )
  return { ...context, press, getSavedList, expectSavedContacts }
}

async function typeContact(text: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail or phone number'), text)
}

it('saves a typed contact in its normalized form', async () => {
  const { press, expectSavedContacts } = renderRecipients()
  await typeContact('0813-5550-1234')

  await press('Add')

  await expectSavedContacts([WAYAN])
})

it('adds every contact of a pasted list', async () => {
  const { press, expectSavedContacts } = renderRecipients()
  await typeContact('Budi Santoso <budi@example.com>, 0813-5550-1234')

  await press('Add')

  await expectSavedContacts([BUDI, WAYAN])
})

describe('correcting a contact', () => {
  const MISTYPED = 'bdui@example.com'

  async function enterCorrection() {
    const context = renderRecipients({
      recipients: [buildDraftRecipient(MISTYPED), buildDraftRecipient(WAYAN)],
    })
    await context.press(/Options for bdui/)
    await context.press('Change contact')
    await context.user.paste(screen.getByDisplayValue(MISTYPED), BUDI)
    return context
  }

  it('names the previous contact, whose fields the server then keeps', async () => {
    const { press, getSavedList, expectSavedContacts } = await enterCorrection()

    await press('Save contact')

    await expectSavedContacts([BUDI, WAYAN])
    expect(getSavedList().recipients[0].previousContact).toBe(MISTYPED)
  })

  it('shows a refusal, and keeps what was typed', async () => {
    const { api, press } = await enterCorrection()
    api.setRoute(
      'PUT /documents/{id}/recipients',
      createRefusal(503, 'server_busy', 'Absah is busy.'),
    )

    await press('Save contact')

    expect(await screen.findByText('Absah is busy.')).toBeOnTheScreen()
    expect(screen.getByDisplayValue(BUDI)).toBeOnTheScreen()
  })
})

it('adds a recent recipient and the user with one tap each', async () => {
  const { press, expectSavedContacts } = renderRecipients()

  await press('Add Dewi Lestari')
  await press('Add me')

  await expectSavedContacts(['dewi@example.com', 'siti@example.com'])
})

it('names a duplicate in another spelling', async () => {
  const { press } = renderRecipients(twoSigners)
  await typeContact(' Budi@Example.COM ')

  await press('Add')

  expect(await screen.findByText('budi@example.com is already on the list.')).toBeOnTheScreen()
})

it('keeps the typed contact when the server refuses it', async () => {
  const { api, press } = renderRecipients()
  api.setRoute(
    'PUT /documents/{id}/recipients',
    createRefusal(422, 'landline_not_supported', 'A landline cannot receive a code.'),
  )
  await typeContact('021 5550123')

  await press('Add')

  expect(await screen.findByText('A landline cannot receive a code.')).toBeOnTheScreen()
  expect(screen.getByLabelText('E-mail or phone number')).toHaveDisplayValue('021 5550123')
})

it('adds a typed contact on Next', async () => {
  const { press, expectSavedContacts, getCurrentRoute } = renderRecipients()
  await typeContact(BUDI)

  await press('Next: place fields')

  await expectSavedContacts([BUDI])
  await waitFor(() => expect(getCurrentRoute().name).toBe('PlaceFields'))
})

it('needs a signer to continue', async () => {
  renderRecipients({ recipients: [buildDraftRecipient(BUDI, { role: 'reviewer' })] })

  expect(await screen.findByText('Add at least one signer')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Next: place fields' })).toBeDisabled()
})

it('changes a role', async () => {
  const { press, getSavedList } = renderRecipients(twoSigners)

  await press(/Options for budi/)
  await press(/Reviewer/, 'radio')

  await waitFor(() =>
    expect(getSavedList().recipients[0]).toEqual({ contact: BUDI, role: 'reviewer' }),
  )
})

it('removes a recipient', async () => {
  const { press, expectSavedContacts } = renderRecipients(twoSigners)

  await press(/Options for budi/)
  await press('Remove')

  await expectSavedContacts([WAYAN])
})

it('reorders by dragging', async () => {
  const { expectSavedContacts } = renderRecipients(twoSigners)
  await screen.findByText(BUDI)

  await drag(`reorder-${BUDI}`, [
    { x: 0, y: 100 },
    { x: 0, y: 220 },
  ])

  await expectSavedContacts([WAYAN, BUDI])
})

it('reorders without dragging', async () => {
  const { press, expectSavedContacts } = renderRecipients(twoSigners)

  await press(/Options for budi/)
  await press('Move down')

  await expectSavedContacts([WAYAN, BUDI])
})

it('has no drag handles in parallel mode', async () => {
  const { press, getSavedList } = renderRecipients(twoSigners)

  await press('All at once', 'radio')

  await waitFor(() => expect(getSavedList().sequence).toBe('parallel'))
  expect(screen.queryByTestId('drag-handle-1')).toBeNull()
})

it('undoes a change that could not be saved, and says so', async () => {
  const { api, press } = renderRecipients(twoSigners)
  api.setRoute(
    'PUT /documents/{id}/recipients',
    createRefusal(503, 'server_busy', 'Absah is busy.'),
  )

  await press('All at once', 'radio')

  expect(await screen.findByText('That change was not saved. Absah is busy.')).toBeOnTheScreen()
  await waitFor(() =>
    expect(screen.getByRole('radio', { name: 'One after another' })).toBeChecked(),
  )
})

it('sets the deadline to the end of the chosen day', async () => {
  const { api, press } = renderRecipients()

  await press(/Deadline/)
  await press(/In 7 days/, 'radio')

  await waitFor(() =>
    expect(api.findRequests('PUT /documents/{id}/deadline')[0]?.body.deadline).toMatch(/T23:59:59/),
  )
})

it('does not edit a document that has been sent', async () => {
  renderRecipients({ state: 'in_progress', allowedActions: buildAllowedActions() })

  expect(await screen.findByText('This document has been sent')).toBeOnTheScreen()
})
