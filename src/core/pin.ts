export const PIN_LENGTH = 6

const RUNS = ['0123456789012345', '9876543210987654']
const REPEATS = /^(\d\d)\1\1$|^(\d{3})\2$|^(\d)\3(\d)\4(\d)\5$/

/**
 * Recognizes a run (123456), a repeat (121212, 123123) and pairs (112233). The server refuses the
 * same PINs; checking here spares the user from typing one twice.
 */
export function isTrivialPin(pin: string): boolean {
  return REPEATS.test(pin) || RUNS.some((run) => run.includes(pin))
}
