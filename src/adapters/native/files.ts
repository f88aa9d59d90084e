import { bytesToHex } from '@noble/hashes/utils.js'
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'

import { selectEvictedKeys } from '../cacheEviction'
import { DownloadError, type DownloadRequest, type FilesAdapter, type LocalFile } from '../files'

// All are under the system's cache directory, which no backup includes.
const CACHE_DIRECTORY = 'documents'
const PARTIAL_DIRECTORY = 'downloads'
const LIBRARY_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator']

/** expo-file-system reports a refusal only in its message, with a colon on Android. */
const REFUSAL_MESSAGE = /response has status:? (\d{3})/

function removeEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

function getEntryDirectory(cacheKey: string): Directory {
  return new Directory(Paths.cache, CACHE_DIRECTORY, cacheKey)
}

function findEntryFile(directory: Directory): File | undefined {
  return directory.exists ? directory.list().find((entry) => entry instanceof File) : undefined
}

function describeFile(file: File): LocalFile {
  return { uri: file.uri, name: file.name, sizeBytes: file.size }
}

function evictOldestEntries(): void {
  const entries = new Directory(Paths.cache, CACHE_DIRECTORY)
    .list()
    .map(({ name }) => ({ cacheKey: name, file: findEntryFile(getEntryDirectory(name)) }))
    .sort((first, second) => (second.file?.lastModified ?? 0) - (first.file?.lastModified ?? 0))
    .map(({ cacheKey, file }) => ({ cacheKey, sizeBytes: file?.size ?? 0 }))
  for (const cacheKey of selectEvictedKeys(entries)) removeEntry(getEntryDirectory(cacheKey))
}

/** Downloads beside the cache, because Android leaves a partial file when a download fails. */
async function downloadToTemporaryFile(request: DownloadRequest): Promise<File> {
  const directory = new Directory(Paths.cache, PARTIAL_DIRECTORY)
  directory.create({ idempotent: true })
  const file = new File(directory, randomUUID())
  try {
    await File.downloadFileAsync(request.url, file, {
      headers: request.headers,
      signal: request.signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        request.onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    })
    return file
  } catch (cause) {
    removeEntry(file)
    const status = REFUSAL_MESSAGE.exec(String(cause))?.[1]
    throw new DownloadError(status ? Number(status) : null, { cause })
  }
}

export const nativeFiles: FilesAdapter = {
  async pickPdf() {
    // The server judges by content, and chat apps save PDFs without a type. The copy turns
    // Android's content URI into a file that stays readable.
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'application/octet-stream'],
      copyToCacheDirectory: true,
    })
    const asset = assets?.[0]
    return asset ? { ...describeFile(new File(asset.uri)), name: asset.name } : null
  },

  async computeSha256(uri) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, await new File(uri).bytes())
    return bytesToHex(new Uint8Array(hash))
  },

  async appendToForm(form, { partName, uri, mimeType }) {
    // React Native reads the file when it sends the request.
    form.append(partName, { uri, name: partName, type: mimeType } as unknown as Blob)
  },

  async download(request) {
    const file = await downloadToTemporaryFile(request)
    const directory = getEntryDirectory(request.cacheKey)
    removeEntry(directory)
    directory.create({ intermediates: true })
    const destination = new File(directory, request.fileName)
    file.moveSync(destination)
    evictOldestEntries()
    return describeFile(destination)
  },

  findCached(cacheKey) {
    const file = findEntryFile(getEntryDirectory(cacheKey))
    return file ? describeFile(file) : null
  },

  removeCached: (cacheKey) => removeEntry(getEntryDirectory(cacheKey)),
  removeTemporary: (uri) => removeEntry(new File(uri)),

  removeAll() {
    for (const name of [CACHE_DIRECTORY, PARTIAL_DIRECTORY, ...LIBRARY_DIRECTORIES]) {
      removeEntry(new Directory(Paths.cache, name))
    }
  },
}
