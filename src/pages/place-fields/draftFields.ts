import type { Document, Field, FieldType, Recipient } from '@/api/types'
import {
  getBounds,
  hasIntersection,
  type Point,
  type Rectangle,
} from '@/components/page-viewer/geometry'

const MAX_FIELD_COUNT = 500
const MAX_FIELD_COUNT_ON_SIGNED_FILE = 50

/** A field while it is edited. `key` is local: the server assigns new ids on every save. */
export interface DraftField {
  key: string
  recipientId: string
  type: FieldType
  /** One-based. */
  pageNumber: number
  /** In page fractions. */
  bounds: Rectangle
}

export function convertToDraftFields(fields: Field[]): DraftField[] {
  return fields.map((field) => ({
    key: field.id,
    recipientId: field.recipientId,
    type: field.type,
    pageNumber: field.page,
    bounds: getBounds(field),
  }))
}

export function getMaxFieldCount(document: Document): number {
  return document.existingSignatures.length > 0 ? MAX_FIELD_COUNT_ON_SIGNED_FILE : MAX_FIELD_COUNT
}

export function findSignersWithoutSignature(
  signers: Recipient[],
  fields: DraftField[],
): Recipient[] {
  return signers.filter(
    (signer) =>
      !fields.some((field) => field.recipientId === signer.id && field.type === 'signature'),
  )
}

export function isCoveringSignature(field: DraftField, document: Document): boolean {
  return document.existingSignatures.some(
    (signature) =>
      signature.page === field.pageNumber && hasIntersection(field.bounds, getBounds(signature)),
  )
}

/** Centers, in page fractions, that the add button tries in order: the bottom rows first. */
export const SUGGESTED_CENTERS: Point[] = [0.82, 0.66, 0.5, 0.34, 0.18].flatMap((y) => [
  { x: 0.28, y },
  { x: 0.72, y },
])
