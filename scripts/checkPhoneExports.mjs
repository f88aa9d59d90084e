// Exports the production app for Android and iOS, prints each bundle's size, and fails when a
// bundle holds development or browser code.
import { execSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'

const OUTPUT_DIRECTORY = 'dist/phone'
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|src\/adapters\/browser)\/|pdfjs-dist|\.test\./
const REQUIRED_SOURCE = /^\/?src\/adapters\/native\//

execSync(
  `expo export --platform android --platform ios --no-bytecode --source-maps --output-dir ${OUTPUT_DIRECTORY} ${process.argv.slice(2).join(' ')}`,
  // Without an address, the minifier drops the entry point's body as unreachable.
  { stdio: 'inherit', env: { EXPO_PUBLIC_SERVER_URL: 'https://absah.example', ...process.env } },
)

const formatMebibytes = (byteCount) => `${(byteCount / 2 ** 20).toFixed(2)} MiB`
const failures = readdirSync(OUTPUT_DIRECTORY, { recursive: true })
  .filter((file) => file.includes('pdfjs'))
  .map((file) => `The export holds ${file}`)

const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')))
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
  const bundle = readFileSync(bundlePath)
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`))
  console.log(
    `${platform}: ${sources.length} modules, ${formatMebibytes(bundle.length)} of JavaScript, ` +
      `${formatMebibytes(gzipSync(bundle).length)} gzipped`,
  )

  // Guards the check itself against a change in how source maps spell paths.
  if (!sources.some((source) => REQUIRED_SOURCE.test(source))) {
    failures.push(`The ${platform} source map names no file in src/adapters/native`)
  }
  for (const source of sources.filter((name) => FORBIDDEN_SOURCE.test(name))) {
    failures.push(`The ${platform} bundle holds ${source}`)
  }
}

if (failures.length > 0) {
  console.error(failures.join('\n'))
  process.exitCode = 1
}
