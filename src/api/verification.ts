import { useApi } from '@/dependencies'

import type { TransferOptions } from './operationTypes'
import type { Verification } from './types'

/** Returns a function that has the server check the signatures of the local PDF at `uri`. */
export function useVerifyFile(): (uri: string, options: TransferOptions) => Promise<Verification> {
  const api = useApi()
  return (uri, options) =>
    api.upload('post', '/verify', {
      ...options,
      files: [{ partName: 'file', uri, mimeType: 'application/pdf' }],
    })
}
