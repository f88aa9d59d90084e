import { formatContact, parseContact, parseContactList } from './contact'

it.each([
  '081234567890',
  '0812-3456-7890',
  '0812 3456 7890',
  '81234567890',
  '6281234567890',
  '+62 0812 3456 7890',
  '(+62) 812 3456 7890',
  '\u202A+62\u00A0812\u20113456\u202F7890\u202C',
])('normalizes the phone number %j', (input) => {
  expect(parseContact(input)).toEqual({ contact: '+6281234567890', channel: 'sms' })
})

it.each(['+62812345678', '+62812345678901', '+6581234567'])('accepts %s', (input) => {
  expect(parseContact(input)?.contact).toBe(input)
})

it('trims and lower-cases an e-mail address', () => {
  expect(parseContact(' Budi.Santoso@Example.COM ')).toEqual({
    contact: 'budi.santoso@example.com',
    channel: 'email',
  })
})

it.each(['', 'budi', 'budi@', 'budi@example', 'a b@example.com', '0812', 'call 081234567890'])(
  'refuses %j',
  (input) => {
    expect(parseContact(input)).toBeNull()
  },
)

it.each([
  'Budi Santoso <Budi@example.com>',
  'mailto:budi@example.com',
  'budi@example.com,',
  'budi@example.com. ',
])('finds the address in %j', (input) => {
  expect(parseContact(input)?.contact).toBe('budi@example.com')
})

it.each([
  'budi@example.com, 0812 3456 7890',
  'budi@example.com;\n0812-3456-7890;',
  'Budi Santoso, S.T. <budi@example.com>, 081234567890, BUDI@example.com',
])('splits the list %j', (input) => {
  expect(parseContactList(input)).toEqual(['budi@example.com', '+6281234567890'])
})

it.each([' , ', 'budi,santoso@example.com', 'budi@example.com, 0812'])(
  'refuses the list %j',
  (input) => {
    expect(parseContactList(input)).toBeNull()
  },
)

it('groups a phone number for display', () => {
  expect(formatContact('+6281234567890')).toBe('+62 812 3456 7890')
})
