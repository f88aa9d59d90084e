import { parseAppLink } from './appLinks'

const ID = '22222222-2222-4222-8222-222222222222'

it.each([
  ['https://sign.example/app/invitations/aB3_x-9', { type: 'invitation', token: 'aB3_x-9' }],
  ['absah://app/verify/', { type: 'verify' }],
  [`absah://app/documents/${ID}`, { type: 'document', documentId: ID, accountId: null }],
  [
    `http://localhost:8080/app/documents/${ID}?utm=1&accountId=${ID}#top`,
    { type: 'document', documentId: ID, accountId: ID },
  ],
])('parses %s', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected)
})

it.each([
  'https://sign.example/',
  'absah://app/documents/../me',
  'absah://app/invitations/',
  'exp+absah://expo-development-client/?url=http://localhost:8081',
])('ignores %s', (url) => {
  expect(parseAppLink(url)).toBeNull()
})
