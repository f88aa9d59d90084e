import { createFileName } from './fileName'

it.each([
  ['Perjanjian Sewa 2027', 'Perjanjian Sewa 2027.pdf'],
  ['014/PSM/I\\2027: 50% <b>\nbaru', '014 PSM I 2027 50 b baru.pdf'],
  ['../../secret', 'secret.pdf'],
  ['???', 'Absah.pdf'],
])('names %j as %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected)
})

it('fits a long title into 255 bytes without splitting a character', () => {
  const name = createFileName('🙂'.repeat(200), 'pdf')

  expect(name).toMatch(/^(🙂)+\.pdf$/u)
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
})
