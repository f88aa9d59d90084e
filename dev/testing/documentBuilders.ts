import type {
  ActionAvailability,
  AllowedActions,
  AuditEvent,
  Document,
  DocumentList,
  DocumentSummary,
  FilterCounts,
  Recipient,
} from '@/api/types'

import { PERSONAL_ACCOUNT_ID } from './builders'
import { FAKE_SHA256 } from './fakeAdapters'

export const ALLOWED: ActionAvailability = { isAllowed: true, reasonCode: null, reason: null }

export function buildRefusedAction(reasonCode: string, reason: string): ActionAvailability {
  return { isAllowed: false, reasonCode, reason }
}

/** Builds actions of which only `read` and `overrides` apply. */
export function buildAllowedActions(overrides: Partial<AllowedActions> = {}): AllowedActions {
  return {
    read: ALLOWED,
    edit: null,
    delete: null,
    send: null,
    setDeadline: null,
    sign: null,
    approve: null,
    return: null,
    decline: null,
    cancel: null,
    remind: null,
    duplicate: null,
    move: null,
    downloadSigned: null,
    downloadAuditCertificate: null,
    ...overrides,
  }
}

/** Builds the signed-in user as a signer whose turn it is. */
export function buildRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return {
    id: 'recipient-1',
    contact: 'siti@example.com',
    name: 'Siti Rahmawati',
    isMe: true,
    role: 'signer',
    order: 1,
    state: 'pending',
    pendingSince: '2027-01-05T02:24:00Z',
    openedAt: null,
    actedAt: null,
    note: null,
    isBlocked: false,
    canCorrectContact: false,
    signatureImage: null,
    signedDateText: null,
    signedLabelText: null,
    signedTimeText: null,
    certificateSerial: null,
    ...overrides,
  }
}

export function buildAuditEvent(overrides: Partial<AuditEvent> = {}): AuditEvent {
  return {
    id: 'event-1',
    action: 'sent',
    actorName: 'Budi Santoso',
    isMe: false,
    at: '2027-01-05T02:24:00Z',
    ip: '203.0.113.7',
    lat: null,
    lng: null,
    note: null,
    ...overrides,
  }
}

/** Builds a document from Budi Santoso that waits for the signature of the signed-in user. */
export function buildDocumentSummary(overrides: Partial<DocumentSummary> = {}): DocumentSummary {
  return {
    id: 'document-1',
    title: 'Perjanjian Sewa Ruko',
    senderName: 'Budi Santoso',
    isSender: false,
    state: 'in_progress',
    displayStatus: 'your_turn_to_sign',
    completedStepCount: 0,
    totalStepCount: 1,
    deadline: null,
    updatedAt: '2027-01-05T02:24:00Z',
    ...overrides,
  }
}

/** Builds the details of the document of `buildDocumentSummary`: one A4 page with one field. */
export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    ...buildDocumentSummary(),
    accountId: PERSONAL_ACCOUNT_ID,
    ownerId: 'user-2',
    sequence: 'serial',
    sha256: FAKE_SHA256,
    sizeBytes: 217_088,
    pageCount: 1,
    pages: [{ width: 595, height: 842 }],
    existingSignatures: [],
    isNormalized: false,
    recipients: [buildRecipient()],
    fields: [
      {
        id: 'field-1',
        recipientId: 'recipient-1',
        type: 'signature',
        page: 1,
        x: 0.1,
        y: 0.7,
        w: 0.35,
        h: 0.08,
      },
    ],
    auditEvents: [buildAuditEvent()],
    allowedActions: buildAllowedActions({ sign: ALLOWED, decline: ALLOWED }),
    returnNote: null,
    statusUrl: 'https://absah.example/status/token',
    createdAt: '2027-01-05T02:20:00Z',
    ...overrides,
  }
}

/** Builds one page. By default `items` are counted under Need my action. */
export function buildDocumentList(
  items: DocumentSummary[],
  filterCounts: Partial<FilterCounts> = { needAction: items.length },
): DocumentList {
  return {
    items,
    nextCursor: null,
    filterCounts: {
      needAction: 0,
      waiting: 0,
      completed: 0,
      drafts: 0,
      declined: 0,
      ...filterCounts,
    },
  }
}
