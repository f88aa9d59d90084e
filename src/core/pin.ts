export const PIN_LENGTH = 6

const TRIVIAL_SEQUENCES = ['01234567890', '09876543210']

/**
 * Recognizes one repeated digit and consecutive digits, so that the user need not type such a PIN
 * twice before it is refused. The server has the complete rule.
 */
export function isTrivialPin(pin: string): boolean {
  return /^(\d)\1+$/.test(pin) || TRIVIAL_SEQUENCES.some((sequence) => sequence.includes(pin))
}
