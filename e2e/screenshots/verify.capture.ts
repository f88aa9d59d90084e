import type { Verdict, Verification, VerifiedSignature } from '@/api/types'

import { chooseFile, createPdf, openAppAs } from '../support'
import { LONG_NAME, LONG_TITLE, test } from './fixtures'

/** For each verdict, how its signatures differ from valid ones; null for no signatures. */
const signatureOverrides: Record<Verdict, Partial<VerifiedSignature> | null> = {
  valid: {},
  incomplete: {},
  tampered: { isIntact: false },
  invalid: { certificateStatus: 'revoked' },
  modified: { modificationLevel: 'form_values', modifiedFieldNames: ['Nilai sewa', 'Catatan'] },
  untrusted: { isTrusted: false, signerName: LONG_NAME, isTimeProven: false },
  indeterminate: { usesWeakAlgorithm: true },
  unsupported: { isIntact: null },
  unsigned: null,
}

test('verdicts', async ({ app, page, server }) => {
  const { common, verify } = app.text
  const siti = await server.createUser('Siti Rahmawati')
  const document = await server.sendDocument(siti, { recipients: [siti] })
  await server.signDocument(siti, document)
  const pdf = await server.downloadSignedFile(siti, document.id)
  await openAppAs(page, siti)
  await app.pressRow(common.tabs.Verify, 'tab')
  await app.capture('verify')
  await app.captureOffline('verify')
  const response = page.waitForResponse('**/verify')
  await chooseFile(page, () => app.press(verify.choose), pdf)
  const { signatures } = (await (await response).json()) as Verification

  for (const [verdict, overrides] of Object.entries(signatureOverrides)) {
    const json: Verification = {
      verdict: verdict as Verdict,
      reason: null,
      emptyFieldCount: verdict === 'incomplete' ? 2 : 0,
      signatures: overrides ? signatures.map((signature) => ({ ...signature, ...overrides })) : [],
    }
    await page.route('**/verify', (route) => route.fulfill({ json }))
    await chooseFile(page, () => app.press(verify.changeLabel), pdf)
    await app.waitForText(verify.verdicts[json.verdict].title)
    await app.capture(`verify-${verdict}`)
  }
})

test('verify without an account', async ({ app, page }) => {
  const { signIn, verify } = app.text
  await page.goto('/')
  await app.press(signIn.welcome.verify)
  await app.capture('public-verify')
  const pdf = await createPdf()
  await app.captureFailure('public-verify', '**/verify', () =>
    chooseFile(page, () => app.press(verify.choose), pdf, `${LONG_TITLE}.pdf`),
  )
})
