import { createRefusal, type FakeResponse } from '@dev/testing/FakeApi'
import { renderScreen } from '@dev/testing/renderScreen'
import type { TestOptions } from '@dev/testing/testDependencies'
import { screen, within } from '@testing-library/react-native'

import type { Verdict, Verification, VerifiedSignature } from '@/api/types'

import { PublicVerifyScreen } from './VerifyScreen'

function buildSignature(overrides: Partial<VerifiedSignature> = {}): VerifiedSignature {
  return {
    type: 'signature',
    signerName: 'Budi Santoso',
    signedAt: '2027-01-10T02:29:00Z',
    issuerName: 'Absah Development CA',
    certificateNotBefore: '2026-11-04T03:00:00Z',
    certificateNotAfter: '2027-11-04T03:00:00Z',
    isIntact: true,
    modificationLevel: 'none',
    modifiedFieldNames: [],
    certificateStatus: 'valid',
    isTrusted: true,
    hasTimestamp: true,
    isTimeProven: true,
    usesWeakAlgorithm: false,
    hasValidationData: true,
    ...overrides,
  }
}

function buildVerification(overrides: Partial<Verification> = {}): Verification {
  return {
    verdict: 'valid',
    emptyFieldCount: 0,
    reason: null,
    signatures: [buildSignature()],
    ...overrides,
  }
}

async function verifyFile(response: FakeResponse, options: TestOptions = {}) {
  const context = renderScreen(PublicVerifyScreen, {
    ...options,
    me: null,
    routes: { 'POST /verify': response },
  })
  await context.user.press(screen.getByRole('button', { name: 'Choose a PDF' }))
  return context
}

describe('the verdict', () => {
  it.each<[Verdict, string]>([
    ['valid', 'Valid'],
    ['tampered', 'Document changed'],
    ['invalid', 'Invalid signature'],
    ['modified', 'Added to after signing'],
    ['untrusted', 'Unknown issuer'],
    ['indeterminate', 'Not fully confirmed'],
    ['incomplete', '1 of 3 signed'],
    ['unsigned', 'No signatures'],
    ['unsupported', 'Could not be checked'],
  ])('%s reads "%s"', async (verdict, expectedTitle) => {
    await verifyFile(buildVerification({ verdict, emptyFieldCount: 2 }))

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it('marks a changed document invalid', async () => {
    await verifyFile(buildVerification({ verdict: 'tampered', signatures: [] }))

    expect(within(await screen.findByTestId('verdict')).getByText('Invalid')).toBeOnTheScreen()
  })

  it('does not count a document timestamp as a signature', async () => {
    const signatures = [buildSignature(), buildSignature({ type: 'timestamp' })]

    await verifyFile(buildVerification({ signatures }))

    expect(await screen.findByText('1 signature. The document is unchanged.')).toBeOnTheScreen()
  })

  it('names the fields that were filled in after signing', async () => {
    const signatures = [
      buildSignature({ modificationLevel: 'form_values', modifiedFieldNames: ['Amount', 'Bank'] }),
    ]

    await verifyFile(buildVerification({ verdict: 'modified', signatures }))

    expect(await screen.findByText('Added later: Amount, Bank')).toBeOnTheScreen()
  })
})

describe('a signature', () => {
  it('shows its signer, time, integrity and certificate', async () => {
    await verifyFile(buildVerification())

    expect(await screen.findByTestId('signature')).toHaveTextContent(
      /Budi Santoso10 Jan 2027, 09:29 WIB.*Document unchanged.*4 Nov 2026 – 4 Nov 2027/,
    )
  })

  it.each<[Partial<VerifiedSignature>, string, string]>([
    [{ isIntact: false }, 'Invalid', 'Changed after signing'],
    [{ modificationLevel: 'disallowed' }, 'Invalid', 'Changed after signing'],
    [{ isIntact: null }, 'Unchecked', 'Changes could not be checked'],
    [{ certificateStatus: 'revoked' }, 'Invalid', 'Certificate revoked'],
    [{ certificateStatus: 'unknown' }, 'Caution', 'Certificate status not confirmed'],
    [{ usesWeakAlgorithm: true }, 'Caution', 'Outdated algorithm'],
    [{ isTrusted: false }, 'Caution', 'Issuer not recognised'],
    [{ modificationLevel: 'annotations' }, 'Caution', 'Signed content intact'],
    [{ certificateStatus: 'expired' }, 'Caution', 'Certificate has since expired'],
    [
      { certificateStatus: 'expired', signedAt: '2028-01-01T00:00:00Z' },
      'Invalid',
      'Certificate not valid when signed',
    ],
    [{ isTimeProven: false }, 'Valid', 'Its timestamp could not be confirmed'],
    [{ isTimeProven: false, hasTimestamp: false }, 'Valid', 'It comes from the signer’s own clock'],
  ])('with %j is marked %s', async (overrides, expectedStatus, expectedFact) => {
    await verifyFile(buildVerification({ signatures: [buildSignature(overrides)] }))

    const card = within(await screen.findByTestId('signature'))
    expect(card.getByText(expectedStatus)).toBeOnTheScreen()
    expect(card.getByText(expectedFact)).toBeOnTheScreen()
  })
})

describe('the file', () => {
  it('shows why the server refused it', async () => {
    await verifyFile(createRefusal(422, 'not_a_pdf', 'This file is not a PDF.'))

    expect(await screen.findByText('This file is not a PDF.')).toBeOnTheScreen()
  })

  it('is refused above 40 MiB without an upload', async () => {
    const file = { uri: 'file:///large.pdf', name: 'large.pdf', sizeBytes: 40 * 1024 * 1024 + 1 }

    const { api } = await verifyFile(buildVerification(), {
      configureAdapters: ({ files }) => files.pickPdf.mockResolvedValue(file),
    })

    expect(await screen.findByText(/larger than 40 MB/)).toBeOnTheScreen()
    expect(api.findRequests('POST /verify')).toHaveLength(0)
  })

  it('is sent again on a retry', async () => {
    const { api, user } = await verifyFile(createRefusal(503, 'server_busy', 'Busy.'))
    const retryButton = await screen.findByRole('button', { name: 'Try again' })
    api.setRoute('POST /verify', buildVerification())

    await user.press(retryButton)

    expect(await screen.findByRole('heading', { name: 'Valid' })).toBeOnTheScreen()
  })

  it('keeps its verdict when the next pick is cancelled', async () => {
    const { adapters, user } = await verifyFile(buildVerification())
    const changeButton = await screen.findByRole('button', { name: /^Change/ })
    adapters.files.pickPdf.mockResolvedValue(null)

    await user.press(changeButton)

    expect(screen.getByRole('heading', { name: 'Valid' })).toBeOnTheScreen()
  })

  it('cannot be chosen offline', () => {
    renderScreen(PublicVerifyScreen, { me: null, isOnline: false })

    expect(screen.getByRole('button', { name: 'Choose a PDF' })).toBeDisabled()
    expect(screen.getByText('Needs connection')).toBeOnTheScreen()
  })
})
