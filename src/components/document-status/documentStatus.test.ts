import { buildDocumentSummary } from '@dev/testing/documentBuilders'

import { getStatusKey } from './documentStatus'

const NOW = new Date(2027, 0, 10, 9)

it.each([
  [10, 'expiresToday'],
  [11, 'expiresTomorrow'],
  [12, 'your_turn_to_sign'],
])('on 10 January, shows a deadline of %i January as %s', (day, expectedKey) => {
  const document = buildDocumentSummary({ deadline: new Date(2027, 0, day, 23).toISOString() })

  expect(getStatusKey(document, NOW)).toBe(expectedKey)
})

it('ignores the deadline of a completed document', () => {
  const document = buildDocumentSummary({
    state: 'completed',
    displayStatus: 'completed',
    deadline: NOW.toISOString(),
  })

  expect(getStatusKey(document, NOW)).toBe('completed')
})
