import { bytesToHex } from '@noble/hashes/utils.js'
import axios, { isAxiosError } from 'axios'

import { selectEvictedKeys } from '../cacheEviction'
import {
  DownloadError,
  type DownloadRequest,
  type FilesAdapter,
  type LocalFile,
  type SharingAdapter,
} from '../files'

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

function openFilePicker(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.accept = 'application/pdf,.pdf'
    input.hidden = true
    input.onchange = input.oncancel = (): void => {
      input.remove()
      resolve(input.files?.[0] ?? null)
    }
    // Safari fires no event on a detached input.
    document.body.append(input)
    input.click()
  })
}

async function downloadBlob({ url, headers, signal, onProgress }: DownloadRequest): Promise<Blob> {
  try {
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: (event) => onProgress(event.progress ?? 0),
    })
    return response.data
  } catch (cause) {
    throw new DownloadError((isAxiosError(cause) && cause.response?.status) || null, { cause })
  }
}

/** Creates a files adapter that holds every file in memory. */
export function createBrowserFiles(): FilesAdapter {
  const cache = new Map<string, LocalFile>()

  function removeCached(cacheKey: string): void {
    const file = cache.get(cacheKey)
    if (file) URL.revokeObjectURL(file.uri)
    cache.delete(cacheKey)
  }

  return {
    async pickPdf() {
      const file = await openFilePicker()
      return file && { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size }
    },

    async computeSha256(uri) {
      const bytes = await (await readBlob(uri)).arrayBuffer()
      return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)))
    },

    async appendToForm(form, { partName, uri, mimeType }) {
      form.append(partName, new Blob([await readBlob(uri)], { type: mimeType }), partName)
    },

    async download(request) {
      const blob = await downloadBlob(request)
      const file = { uri: URL.createObjectURL(blob), name: request.fileName, sizeBytes: blob.size }
      removeCached(request.cacheKey)
      cache.set(request.cacheKey, file)
      const entries = Array.from(cache, ([cacheKey, { sizeBytes }]) => ({ cacheKey, sizeBytes }))
      selectEvictedKeys(entries.reverse()).forEach(removeCached)
      return file
    },

    findCached: (cacheKey) => cache.get(cacheKey) ?? null,
    removeCached,
    removeTemporary: (uri) => URL.revokeObjectURL(uri),
    removeAll: () => Array.from(cache.keys()).forEach(removeCached),
  }
}

function saveFile({ uri, name }: LocalFile): void {
  const link = document.createElement('a')
  link.href = uri
  link.download = name
  link.click()
}

export const browserSharing: SharingAdapter = {
  async share(file, mimeType) {
    const data = { files: [new File([await readBlob(file.uri)], file.name, { type: mimeType })] }
    if (!navigator.canShare?.(data)) return saveFile(file)
    try {
      await navigator.share(data)
    } catch (error) {
      // A long download outlasts the user activation that sharing needs.
      if ((error as DOMException).name !== 'AbortError') saveFile(file)
    }
  },

  async save(file) {
    saveFile(file)
    return true
  },
}
