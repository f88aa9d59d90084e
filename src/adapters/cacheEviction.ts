export const MAX_FILE_CACHE_BYTES = 200 * 1024 * 1024

export interface CacheEntry {
  cacheKey: string
  sizeBytes: number
}

/** Returns the keys to delete so that the rest fits the cap. `entries` are ordered newest first. */
export function selectEvictedKeys(entries: CacheEntry[]): string[] {
  let totalBytes = 0
  return entries
    .filter(({ sizeBytes }, index) => {
      totalBytes += sizeBytes
      return index > 0 && totalBytes > MAX_FILE_CACHE_BYTES
    })
    .map(({ cacheKey }) => cacheKey)
}
