import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import type { Coordinates } from '@/adapters/system'
import { useAdapters, useApi } from '@/dependencies'

import type { BaseFileReference } from './documentFile'
import { useStoreDocument } from './documents'
import { useSetMe } from './me'
import type { Me, SignatureInput, SigningChallenge } from './types'

export type SigningCredential = { pin: string } | { biometricSecret: string }

export interface SigningApi {
  /** Checks `credential`, and sends the code that signs each of `documents` once. */
  createChallenge(
    documents: BaseFileReference[],
    credential: SigningCredential,
  ): Promise<SigningChallenge>
  resendCode(challengeId: string): Promise<SigningChallenge>
  /** `document.sha256` is the hash that the device computed from the file that it showed. */
  signDocument(
    document: BaseFileReference,
    otp: string,
    coordinates: Coordinates | null,
  ): Promise<void>
}

export function useSigningApi(): SigningApi {
  const api = useApi()
  const { device } = useAdapters()
  const storeDocument = useStoreDocument()

  return {
    createChallenge: (documents, credential) =>
      api.post('/signing-challenges', {
        body: { documentIds: documents.map(({ id }) => id), ...credential },
      }),
    resendCode: (id) => api.post('/signing-challenges/{id}/resend', { path: { id } }),
    async signDocument({ id, sha256 }, otp, coordinates) {
      const body = { sha256, otp, timeZone: device.getTimeZone(), ...coordinates }
      storeDocument(await api.post('/documents/{id}/sign', { path: { id }, body }))
    },
  }
}

export function useSaveSignatureMutation(): UseMutationResult<Me, Error, SignatureInput> {
  const api = useApi()
  return useMutation({
    mutationFn: (body) => api.put('/me/signature', { body }),
    onSuccess: useSetMe(),
  })
}
