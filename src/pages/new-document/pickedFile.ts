import type { LocalFile } from '@/adapters/files'
import { MAX_TITLE_LENGTH } from '@/api/drafts'

export const MAX_UPLOAD_MEGABYTES = 20
export const MAX_PAGE_COUNT = 100

/**
 * Returns why `file` cannot be uploaded, or null. The server judges the type by content, so the
 * name and the MIME type decide nothing here.
 */
export function findFileRefusal({ sizeBytes }: LocalFile): 'tooLarge' | 'notPdf' | null {
  if (sizeBytes === 0) return 'notPdf'
  return sizeBytes > MAX_UPLOAD_MEGABYTES * 1024 * 1024 ? 'tooLarge' : null
}

/** Turns `Perjanjian_Sewa.PDF` into `Perjanjian Sewa`. */
export function createTitleFromFileName(fileName: string): string {
  const title = fileName
    .replace(/(\.pdf)+$/i, '')
    .replace(/(%20|[_\s])+/g, ' ')
    .trim()
  return Array.from(title).slice(0, MAX_TITLE_LENGTH).join('')
}
