import { useCallback, useEffect, useState } from 'react'

import { useAdapters } from '@/dependencies'

/** Returns a function that registers a picture for deletion at unmount, and returns its URI. */
export function useCapturedFiles(): (uri: string) => string {
  const { files } = useAdapters()
  const [uris] = useState(() => new Set<string>())

  useEffect(() => () => uris.forEach((uri) => files.removeTemporary(uri)), [files, uris])

  return useCallback(
    (uri) => {
      uris.add(uri)
      return uri
    },
    [uris],
  )
}
