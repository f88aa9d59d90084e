import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'

import { type BaseFileReference, useDiscardBaseFile } from '@/api/documentFile'
import { documentKeys } from '@/api/documents'
import { ME_QUERY_KEY } from '@/api/me'
import { type SigningCredential, useSigningApi } from '@/api/signing'
import type { SigningChallenge } from '@/api/types'
import { CERTIFICATE_REFUSAL_CODES, type CertificateRefusal } from '@/components/CertificateAction'
import { hasErrorCode } from '@/core/errors'
import { useAdapters } from '@/dependencies'
import { showToast } from '@/ui'

/** The document was cancelled, returned, declined or reassigned while the signer was confirming. */
const UNAVAILABLE_CODES = [
  'document_closed',
  'document_not_sent',
  'action_not_allowed',
  'step_blocked',
  'not_found',
]

/** The failure of each document that is not signed, by id. */
export type SigningFailures = Record<string, unknown>

export type SigningStep =
  | { name: 'credential' }
  | { name: 'code'; challenge: SigningChallenge }
  | { name: 'certificate'; refusal: CertificateRefusal }
  | { name: 'changed' }
  | { name: 'unavailable'; documentId: string; message: string }
  | { name: 'results'; failures: SigningFailures }

export interface SigningSession {
  step: SigningStep
  /** How many documents have been attempted while a code is being used, otherwise null. */
  attemptedCount: number | null
  /** Rejects with a wrong PIN, a lockout and any failure that a retry can resolve. */
  submitCredential: (credential: SigningCredential) => Promise<void>
  /** Rejects with a wrong or expired code and, for a single document, any other retryable failure. */
  submitCode: (otp: string) => Promise<void>
  /** Returns to the first step when the challenge is too old for another code. */
  resendCode: (challengeId: string) => Promise<SigningChallenge>
  /** Returns to the first step, for the documents that are not signed yet. */
  restart: () => void
}

/** Takes `documents` through the PIN or biometric check, the code and the signing requests. */
export function useSigningSession(documents: BaseFileReference[]): SigningSession {
  const { haptics, location } = useAdapters()
  const queryClient = useQueryClient()
  const signingApi = useSigningApi()
  const discardBaseFile = useDiscardBaseFile()
  const [step, setStep] = useState<SigningStep>({ name: 'credential' })
  const [signedIds, setSignedIds] = useState<string[]>([])
  const [attemptedCount, setAttemptedCount] = useState<number | null>(null)
  const onlyDocument = documents.length === 1 ? documents[0] : undefined
  const unsignedDocuments = documents.filter(({ id }) => !signedIds.includes(id))

  /** Moves to the step that resolves `error`, or throws it to the current step's input. */
  function handleFailure(error: unknown): void {
    if (hasErrorCode(error, ...CERTIFICATE_REFUSAL_CODES)) {
      void queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY })
      setStep({ name: 'certificate', refusal: { code: error.code, message: error.message } })
    } else if (hasErrorCode(error, 'document_changed')) {
      setStep({ name: 'changed' })
    } else if (onlyDocument && hasErrorCode(error, ...UNAVAILABLE_CODES)) {
      setStep({ name: 'unavailable', documentId: onlyDocument.id, message: error.message })
    } else {
      throw error
    }
    haptics.playError()
    void queryClient.invalidateQueries({ queryKey: documentKeys.all })
  }

  /** One document's failure does not stop the others, unless the code or certificate is at fault. */
  async function signEach(otp: string): Promise<SigningFailures> {
    const coordinates = await location.getCoordinates()
    const failures: SigningFailures = {}
    for (const [index, document] of unsignedDocuments.entries()) {
      setAttemptedCount(signedIds.length + index)
      try {
        await signingApi.signDocument(document, otp, coordinates)
        setSignedIds((ids) => [...ids, document.id])
      } catch (error) {
        const isSharedCause =
          index === 0 &&
          hasErrorCode(error, 'wrong_code', 'code_expired', ...CERTIFICATE_REFUSAL_CODES)
        if (isSharedCause || onlyDocument) throw error
        if (hasErrorCode(error, 'document_changed')) discardBaseFile(document)
        failures[document.id] = error
      }
    }
    return failures
  }

  return {
    step,
    attemptedCount,
    submitCredential: (credential) =>
      signingApi
        .createChallenge(unsignedDocuments, credential)
        .then((challenge) => setStep({ name: 'code', challenge }), handleFailure),
    submitCode: (otp) =>
      signEach(otp)
        .then((failures) => {
          if (Object.keys(failures).length === 0) haptics.playSuccess()
          else haptics.playError()
          setStep({ name: 'results', failures })
        }, handleFailure)
        .finally(() => setAttemptedCount(null)),
    resendCode: (challengeId) =>
      signingApi.resendCode(challengeId).catch((error: unknown) => {
        if (hasErrorCode(error, 'challenge_expired')) {
          showToast(error.message, 'warning')
          setStep({ name: 'credential' })
        }
        throw error
      }),
    restart: () => setStep({ name: 'credential' }),
  }
}
