// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60
const RESERVED_CHARACTERS = /[\u0000-\u001F\u007F\u202A-\u202E\u2066-\u2069/\\:*?"<>|%#[\]^{}`]/g

/** Turns a user's `title` into a name that is valid on every file system and in a file URI. */
export function createFileName(title: string, extension: string): string {
  const text = title.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ')
  const baseName = Array.from(text.replace(/^[. ]+/, ''))
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '')
  return `${baseName || 'Absah'}.${extension}`
}
