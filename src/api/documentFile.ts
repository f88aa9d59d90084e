import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'

import type { LocalFile } from '@/adapters/files'
import { createFileName } from '@/core/fileName'
import { useDependencies } from '@/dependencies'

import { QUERY_ROOTS } from './queryClient'
import type { Document } from './types'

/** Identifies a base file. Replacing a draft's PDF changes `sha256`, and so the cache entry. */
export type BaseFileReference = Pick<Document, 'id' | 'sha256' | 'title'>

export interface BaseFile {
  file: LocalFile | undefined
  isDownloading: boolean
  error: Error | null
  cancel: () => void
  /** Deletes the local copy, if any, and downloads the file. */
  downloadAgain: () => void
}

function getCacheKey({ id, sha256 }: BaseFileReference): string {
  return `${id}-${sha256}`
}

function getFileQueryKey(document: BaseFileReference): string[] {
  return [QUERY_ROOTS.files, getCacheKey(document), 'file']
}

function getProgressQueryKey(document: BaseFileReference): string[] {
  return [QUERY_ROOTS.files, getCacheKey(document), 'progress']
}

/** Returns a function that deletes the local copy of a base file. Mounted viewers download it. */
export function useDiscardBaseFile(): (document: BaseFileReference) => void {
  const { adapters, queryClient } = useDependencies()
  return (document) => {
    adapters.files.removeCached(getCacheKey(document))
    void queryClient.resetQueries({ queryKey: getFileQueryKey(document) })
  }
}

/** The base file of `document`, from the device's cache or else the server. Callers share a download. */
export function useBaseFile(document: BaseFileReference): BaseFile {
  const { adapters, api } = useDependencies()
  const queryClient = useQueryClient()
  const discardBaseFile = useDiscardBaseFile()
  const cacheKey = getCacheKey(document)
  const queryKey = getFileQueryKey(document)

  const query = useQuery({
    queryKey,
    staleTime: Infinity,
    // The file cache can evict an entry, so a URI is remembered only while it is in use.
    gcTime: 0,
    queryFn({ signal }) {
      const setProgress = (fraction: number): void =>
        void queryClient.setQueryData(getProgressQueryKey(document), fraction)
      setProgress(0)
      return (
        adapters.files.findCached(cacheKey) ??
        api.download('/documents/{id}/file', {
          path: { id: document.id },
          cacheKey,
          fileName: createFileName(document.title, 'pdf'),
          signal,
          onProgress: setProgress,
        })
      )
    },
  })

  return {
    file: query.data,
    isDownloading: query.isFetching,
    error: query.error,
    cancel: () => void queryClient.cancelQueries({ queryKey }),
    downloadAgain: () => discardBaseFile(document),
  }
}

/** Returns the downloaded fraction of the base file of `document`, from 0 to 1. */
export function useBaseFileProgress(document: BaseFileReference): number {
  return useQuery<number>({ queryKey: getProgressQueryKey(document), queryFn: skipToken }).data ?? 0
}
