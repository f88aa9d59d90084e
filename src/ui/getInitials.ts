const LEGAL_FORM_PATTERN = /^(PT|CV|UD)$/

/**
 * Returns up to two initials of `name`, or an empty string when no word starts with a letter.
 * Titles ("Dr."), degrees (after a comma) and legal forms ("PT") are skipped.
 */
export function getInitials(name: string): string {
  const [nameWithoutDegrees = ''] = name.split(',')
  const words = nameWithoutDegrees.split(/\s+/).filter((word) => /^\p{L}/u.test(word))
  const nameWords = words.filter((word) => !word.endsWith('.') && !LEGAL_FORM_PATTERN.test(word))
  return (nameWords.length > 0 ? nameWords : words)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase()
}
