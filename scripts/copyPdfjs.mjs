// Usage: node scripts/copyPdfjs.mjs <web directory>
// The browser's PDF adapter loads pdf.js from /pdfjs/ at run time, so no bundle contains it.
import { cpSync } from 'node:fs'
import path from 'node:path'

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '../node_modules/pdfjs-dist')
const ENTRIES = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
  'LICENSE',
]

const outputDirectory = path.join(process.argv[2], 'pdfjs')
for (const entry of ENTRIES) {
  cpSync(path.join(PACKAGE_DIRECTORY, entry), path.join(outputDirectory, path.basename(entry)), {
    recursive: true,
  })
}
