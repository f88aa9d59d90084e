import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'

import type { Point } from '@/components/page-viewer/geometry'

import { expect, getButton, openAppAs, test } from '../support'
import {
  addRecipient,
  downloadSignedPdf,
  placeFieldsAndSend,
  signInApp,
  uploadPdf,
} from '../support/documentFlows'
import { getReferencePath } from './referenceFiles'

const FIELD_CENTERS = [
  { x: 0.28, y: 0.7 },
  { x: 0.72, y: 0.85 },
]
/** Half the size of a new signature field on an A4 page, plus 1% of the page. */
const FIELD_EXTENT = { x: 0.168 + 0.01, y: 0.0475 + 0.01 }
const RENDER_SIZE = 800
/** Of 255. Antialiasing changes a pixel by less. */
const MIN_INK_DIFFERENCE = 64

/** Returns the standard output of `program`. Throws when it is missing or exits with an error. */
function runProgram(program: string, ...parameters: string[]) {
  return execFileSync(program, parameters, { encoding: 'latin1' })
}

/** Renders the first page as `RENDER_SIZE` × `RENDER_SIZE` gray pixels. */
function renderFirstPage(pdfPath: string) {
  const size = String(RENDER_SIZE)
  const image = runProgram(
    'pdftoppm',
    '-gray',
    '-singlefile',
    '-scale-to-x',
    size,
    '-scale-to-y',
    size,
    pdfPath,
  )
  return Buffer.from(image, 'latin1').subarray(-RENDER_SIZE * RENDER_SIZE)
}

/** Returns the pixels that are darker in `signedPath` than in `originalPath`, in page fractions. */
function findAddedInk(originalPath: string, signedPath: string): Point[] {
  const original = renderFirstPage(originalPath)
  return [...renderFirstPage(signedPath)].flatMap((gray, index) =>
    original[index]! - gray >= MIN_INK_DIFFERENCE
      ? { x: (index % RENDER_SIZE) / RENDER_SIZE, y: Math.floor(index / RENDER_SIZE) / RENDER_SIZE }
      : [],
  )
}

function isInField(point: Point, center: Point) {
  return (
    Math.abs(point.x - center.x) <= FIELD_EXTENT.x && Math.abs(point.y - center.y) <= FIELD_EXTENT.y
  )
}

test('outside validators accept a Word PDF that two people signed in the app', async ({
  page,
  server,
}, testInfo) => {
  const originalPath = getReferencePath('corpus/unsigned/word-365-hybrid-xref.pdf')
  const signedPath = testInfo.outputPath('signed.pdf')
  const rootPath = testInfo.outputPath('root.pem')
  writeFileSync(rootPath, await (await server.send(null, 'GET', '/pki/root.pem')).text())
  const signers = [await server.createUser('Budi Santoso'), await server.createUser('Dewi Lestari')]

  await openAppAs(page, await server.createUser('Siti Rahmawati'))
  await uploadPdf(page, readFileSync(originalPath), 'Kontrak.pdf')
  for (const signer of signers) await addRecipient(page, signer.email)
  await placeFieldsAndSend(page, 1, FIELD_CENTERS)
  for (const signer of signers) {
    await openAppAs(page, signer)
    await signInApp(page, server, signer, 'Kontrak')
  }
  await getButton(page, 'View document').click()
  writeFileSync(signedPath, await downloadSignedPdf(page))

  await test.step('pdfsig finds both signatures valid', () => {
    const reports = runProgram('pdfsig', '-nocert', '-no-ocsp', signedPath).split(/^Signature #/m)
    for (const { name } of signers) {
      const report = reports.find((candidate) => candidate.includes(`Common Name: ${name}`))
      expect(report).toContain('Signature Validation: Signature is Valid.')
    }
  })

  await test.step('pyHanko finds them intact, trusted and acceptably extended', () => {
    // Without the revocation check pyHanko fetches nothing.
    const report = runProgram(
      'pyhanko',
      'sign',
      'validate',
      '--trust',
      rootPath,
      '--trust-replace',
      '--no-revocation-check',
      signedPath,
    )
    const verdict = expect.stringMatching(
      /:INTACT:TRUSTED,TIMESTAMP_TOKEN<INTACT:TRUSTED>,.*ACCEPTABLE_MODIFICATIONS$/,
    )
    expect(report.trim().split('\n')).toEqual([verdict, verdict])
  })

  await test.step('qpdf finds no error', () => {
    expect(runProgram('qpdf', '--check', signedPath)).toContain(
      'No syntax or stream encoding errors',
    )
  })

  await test.step('pdftoppm shows ink in both fields and nowhere else', () => {
    const ink = findAddedInk(originalPath, signedPath)
    for (const center of FIELD_CENTERS) {
      expect(ink.filter((point) => isInField(point, center)).length).toBeGreaterThan(1000)
    }
    expect(
      ink.filter((point) => !FIELD_CENTERS.some((center) => isInField(point, center))),
    ).toEqual([])
  })
})
