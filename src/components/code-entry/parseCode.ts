export const CODE_LENGTH = 6

const CODE_IN_TEXT = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/

/** Finds a code such as `123 456` in pasted text, even inside a whole message. */
export function findCode(text: string): string | null {
  const match = CODE_IN_TEXT.exec(text)
  return match ? `${match[1]}${match[2]}` : null
}

/** Returns the digits that the input keeps from typed or pasted `text`. */
export function parseCode(text: string): string {
  return findCode(text) ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH)
}
