import {
  buildDocument,
  buildDocumentList,
  buildDocumentSummary,
  buildRecipient,
} from '@dev/testing/documentBuilders'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen } from '@testing-library/react-native'

import type { Document } from '@/api/types'

import { SignedScreen } from './SignedScreen'

const ownStep = buildRecipient({
  state: 'signed',
  actedAt: '2027-01-10T02:41:00Z',
  certificateSerial: '5C1E9A0B3F6D778899001122334447D2',
})

function renderSigned(document: Partial<Document> = {}, waitingIds: string[] = []) {
  return renderScreen(SignedScreen, {
    params: { documentId: 'document-1' },
    routes: {
      'GET /documents/{id}': buildDocument({ recipients: [ownStep], ...document }),
      'GET /documents': buildDocumentList(waitingIds.map((id) => buildDocumentSummary({ id }))),
    },
  })
}

it('shows the time and the certificate of the signature', async () => {
  renderSigned()

  expect(await screen.findByText('10 Jan 2027, 09:41 WIB')).toBeOnTheScreen()
  expect(screen.getByText('5C:1E:9A:…:47:D2')).toBeOnTheScreen()
})

it('says who is next', async () => {
  const reviewer = buildRecipient({
    id: 'recipient-2',
    name: 'Wayan',
    isMe: false,
    role: 'reviewer',
  })

  renderSigned({ recipients: [ownStep, reviewer] })

  expect(await screen.findByText('Wayan is next')).toBeOnTheScreen()
})

it('says that the last signature completed the document', async () => {
  renderSigned({ state: 'completed' })

  expect(await screen.findByText('The signed PDF is ready')).toBeOnTheScreen()
})

it('opens the next document, without counting the one just signed', async () => {
  const { user, getCurrentRoute } = renderSigned({}, ['document-1', 'document-2', 'document-3'])

  await user.press(await screen.findByRole('button', { name: 'Next document (2 left)' }))

  expect(getCurrentRoute()).toEqual({ name: 'Sign', params: { documentId: 'document-2' } })
})
