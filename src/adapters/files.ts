/** A file on the device: a `file:` URI on the phone, a `blob:` URI in the browser. */
export interface LocalFile {
  uri: string
  name: string
  sizeBytes: number
}

export interface FilePart {
  partName: string
  uri: string
  mimeType: 'application/pdf' | 'image/jpeg'
}

export interface DownloadRequest {
  url: string
  headers: Record<string, string>
  /** Names the cache entry; letters, digits, `-` and `_` only. An older entry is replaced. */
  cacheKey: string
  /** The name under which the file is shared or saved; see `createFileName`. */
  fileName: string
  signal: AbortSignal
  /** Receives the completed fraction, from 0 to 1; 0 while the total size is unknown. */
  onProgress: (fraction: number) => void
}

/** A download that the server refused, or that never reached it (`status` is null). */
export class DownloadError extends Error {
  constructor(
    readonly status: number | null,
    options?: ErrorOptions,
  ) {
    super(`Download failed with HTTP status ${status ?? 'none'}`, options)
  }
}

export interface FilesAdapter {
  /** Opens the system's picker. Resolves to null when the user cancels. */
  pickPdf(): Promise<LocalFile | null>
  /** Resolves to lower-case hex. It blocks the JavaScript thread: show a busy state first. */
  computeSha256(uri: string): Promise<string>
  appendToForm(form: FormData, part: FilePart): Promise<void>
  /** Downloads into the cache, evicting the oldest entries. Rejects with `DownloadError`. */
  download(request: DownloadRequest): Promise<LocalFile>
  findCached(cacheKey: string): LocalFile | null
  removeCached(cacheKey: string): void
  /** Deletes a picked file or a camera frame. */
  removeTemporary(uri: string): void
  /** Deletes every cached and temporary file. */
  removeAll(): void
}

export interface SharingAdapter {
  /** Opens the share sheet. */
  share(file: LocalFile, mimeType: string): Promise<void>
  /** Saves a copy outside the app. Resolves to true only when the copy is known to exist. */
  save(file: LocalFile, mimeType: string): Promise<boolean>
}
