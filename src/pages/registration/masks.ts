import type { Mask, MaskArray } from 'react-native-mask-input'

/** Converts a pattern in which `9` stands for a digit. */
function createMask(pattern: string): MaskArray {
  return Array.from(pattern, (character) => (character === '9' ? /\d/ : character))
}

/** Applies `pattern` to text that matches `condition`, and leaves any other text as typed. */
function createConditionalMask(condition: RegExp, pattern: string): Mask {
  return (text = '') =>
    condition.test(text) ? createMask(pattern) : text.split('').map(() => /[^]/)
}

// Each mask is longer than a valid value, so that an extra digit is an error instead of being lost.
export const NATIONAL_ID_MASK = createMask('9999 9999 9999 9999 9999')
export const PHONE_MASK = createConditionalMask(/^0[\d\s-]*$/, '9999-9999-999999999')
export const BIRTH_DATE_MASK = createConditionalMask(
  /^\d{2}\/?(\d{1,2}|\d{2}\/?\d{1,4})$/,
  '99/99/9999',
)
