import { useMemo, useRef, useState } from 'react'

import type { Document, FieldType, Recipient } from '@/api/types'
import {
  getBounds,
  hasIntersection,
  type Point,
  type Rectangle,
  type Size,
} from '@/components/page-viewer/geometry'

import {
  convertToDraftFields,
  type DraftField,
  findSignersWithoutSignature,
  getMaxFieldCount,
  SUGGESTED_CENTERS,
} from './draftFields'
import { createBounds } from './fieldGeometry'

interface TargetPage {
  pageNumber: number
  pageSize: Size
}

export interface FieldEditor {
  fields: DraftField[]
  signers: Recipient[]
  signersWithoutSignature: Recipient[]
  /** The signer and the type of the next field. */
  activeSigner: Recipient
  activeType: FieldType
  selectedField: DraftField | undefined
  /** True when the next field is the active signer's first signature field. */
  isAwaitingSignature: boolean
  isAtLimit: boolean
  chooseSigner: (signerId: string) => void
  chooseType: (type: FieldType) => void
  selectField: (key: string | null) => void
  /** Adds a field at `center`, in page fractions, unless the tap only ends a selection. */
  handlePageTap: (page: TargetPage, center: Point) => void
  /** Adds a field where it covers nothing, if the page has room. */
  addSuggestedField: (page: TargetPage) => void
  setBounds: (key: string, bounds: Rectangle) => void
  deleteField: (key: string) => void
}

/**
 * Holds the fields of `document` while they are edited, and calls `onChange` after each edit.
 * Until the first edit they follow the server's.
 * After a signature field is added, the next signer without one becomes active.
 */
export function useFieldEditor(
  document: Document,
  signers: [Recipient, ...Recipient[]],
  onChange: (fields: DraftField[]) => void,
): FieldEditor {
  const savedFields = useMemo(() => convertToDraftFields(document.fields), [document.fields])
  const [editedFields, setEditedFields] = useState<DraftField[] | null>(null)
  const fields = editedFields ?? savedFields
  const signersWithoutSignature = findSignersWithoutSignature(signers, fields)
  const [activeSignerId, setActiveSignerId] = useState(signersWithoutSignature[0]?.id)
  const [activeType, setActiveType] = useState<FieldType>('signature')
  const [selectedKey, setSelectedKey] = useState<string | null>(null)
  const addedCountRef = useRef(0)

  const activeSigner = signers.find((signer) => signer.id === activeSignerId) ?? signers[0]
  const selectedField = fields.find((field) => field.key === selectedKey)
  const isAwaitingSignature =
    activeType === 'signature' && signersWithoutSignature.includes(activeSigner)
  const isAtLimit = fields.length >= getMaxFieldCount(document)

  const commitFields = (nextFields: DraftField[]): void => {
    setEditedFields(nextFields)
    onChange(nextFields)
  }

  const addField = (pageNumber: number, bounds: Rectangle): void => {
    if (isAtLimit) return
    addedCountRef.current += 1
    const key = `new-${addedCountRef.current}`
    const nextFields = [
      ...fields,
      { key, recipientId: activeSigner.id, type: activeType, pageNumber, bounds },
    ]
    commitFields(nextFields)
    setSelectedKey(key)
    if (activeType === 'signature') {
      setActiveSignerId((findSignersWithoutSignature(signers, nextFields)[0] ?? activeSigner).id)
    }
  }

  return {
    fields,
    signers,
    signersWithoutSignature,
    activeSigner,
    activeType,
    selectedField,
    isAwaitingSignature,
    isAtLimit,
    chooseSigner: (signerId) => {
      setActiveSignerId(signerId)
      if (signersWithoutSignature.some(({ id }) => id === signerId)) setActiveType('signature')
      setSelectedKey(null)
    },
    chooseType: (type) => {
      // A date that follows a signature belongs to the signer of that signature.
      if (selectedField && type === 'date') setActiveSignerId(selectedField.recipientId)
      setActiveType(type)
      setSelectedKey(null)
    },
    selectField: setSelectedKey,
    handlePageTap: ({ pageNumber, pageSize }, center) => {
      if (selectedField && !isAwaitingSignature) setSelectedKey(null)
      else addField(pageNumber, createBounds(activeType, center, pageSize))
    },
    addSuggestedField: ({ pageNumber, pageSize }) => {
      const occupiedBounds = [
        ...fields.filter((field) => field.pageNumber === pageNumber).map((field) => field.bounds),
        ...document.existingSignatures.filter(({ page }) => page === pageNumber).map(getBounds),
      ]
      const freeBounds = SUGGESTED_CENTERS.map((center) =>
        createBounds(activeType, center, pageSize),
      ).find((bounds) => !occupiedBounds.some((occupied) => hasIntersection(bounds, occupied)))
      addField(pageNumber, freeBounds ?? createBounds(activeType, { x: 0.5, y: 0.5 }, pageSize))
    },
    setBounds: (key, bounds) => {
      commitFields(fields.map((field) => (field.key === key ? { ...field, bounds } : field)))
      setSelectedKey(key)
    },
    deleteField: (key) => {
      const nextFields = fields.filter((field) => field.key !== key)
      commitFields(nextFields)
      const [nextSigner] = findSignersWithoutSignature(signers, nextFields)
      if (nextSigner) {
        setActiveSignerId(nextSigner.id)
        setActiveType('signature')
      }
    },
  }
}
