import {
  ALLOWED,
  buildAllowedActions,
  buildAuditEvent,
  buildDocument,
} from '@dev/testing/documentBuilders'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen } from '@testing-library/react-native'

import type { Document } from '@/api/types'

import { AuditTrailScreen } from './AuditTrailScreen'

function renderAuditTrail(overrides: Partial<Document>) {
  return renderScreen(AuditTrailScreen, {
    params: { documentId: 'document-1' },
    routes: { 'GET /documents/{id}': buildDocument(overrides) },
  })
}

it('shows the actor, time, IP address and coordinates of an event', async () => {
  renderAuditTrail({ auditEvents: [buildAuditEvent({ action: 'signed', lat: 0, lng: 109.33333 })] })

  expect(await screen.findByText('Budi Santoso signed')).toBeOnTheScreen()
  expect(screen.getByText('5 Jan 2027, 09:24 WIB')).toBeOnTheScreen()
  expect(screen.getByText('IP 203.0.113.7 · 0.0000, 109.3333')).toBeOnTheScreen()
})

it('omits coordinates that were not recorded', async () => {
  renderAuditTrail({ auditEvents: [buildAuditEvent()] })

  expect(await screen.findByText('IP 203.0.113.7')).toBeOnTheScreen()
})

it('downloads the audit certificate', async () => {
  const { adapters, user } = renderAuditTrail({
    allowedActions: buildAllowedActions({ downloadAuditCertificate: ALLOWED }),
  })

  await user.press(await screen.findByRole('button', { name: 'Download audit certificate' }))

  await screen.findByText('PDF saved')
  expect(adapters.files.download).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'https://absah.test/documents/document-1/audit-certificate' }),
  )
})
