import type { Document, Field, Recipient } from '@/api/types'

import { ALLOWED, buildAllowedActions, buildDocument, buildRecipient } from './documentBuilders'
import type { FakeRoutes } from './FakeApi'

export const A4 = { width: 595, height: 842 }

/** Builds someone else's entry on a draft. Its id is the contact. */
export function buildDraftRecipient(contact: string, overrides: Partial<Recipient> = {}) {
  return buildRecipient({
    id: contact,
    contact,
    name: null,
    isMe: false,
    state: 'waiting',
    ...overrides,
  })
}

/** Builds the signed-in user's draft of three pages, without recipients. */
export function buildDraft(overrides: Partial<Document> = {}): Document {
  return buildDocument({
    state: 'draft',
    displayStatus: 'draft',
    isSender: true,
    pageCount: 3,
    pages: [A4, A4, A4],
    recipients: [],
    fields: [],
    allowedActions: buildAllowedActions({ edit: ALLOWED, send: ALLOWED }),
    ...overrides,
  })
}

/** Creates routes that store the edits to `initialDraft` and answer with the result. */
export function createDraftRoutes(initialDraft: Document): FakeRoutes {
  let draft = initialDraft
  const updateDraft = (change: Partial<Document>) => (draft = { ...draft, ...change })
  return {
    'GET /recent-recipients': [],
    'GET /documents/{id}': () => draft,
    'PUT /documents/{id}/deadline': ({ body }) => updateDraft(body),
    'PUT /documents/{id}/recipients': ({ body }) =>
      updateDraft({
        sequence: body.sequence,
        recipients: body.recipients.map(({ contact, role }: Recipient) =>
          buildDraftRecipient(contact, { role }),
        ),
        fields: draft.fields.filter(({ recipientId }) =>
          body.recipients.some(({ contact }: Recipient) => contact === recipientId),
        ),
      }),
    'PUT /documents/{id}/fields': ({ body }) =>
      updateDraft({
        fields: body.fields.map((field: Field, index: number) => ({ ...field, id: `${index}` })),
      }),
    'POST /documents/{id}/send': () =>
      updateDraft({ state: 'in_progress', allowedActions: buildAllowedActions() }),
  }
}
