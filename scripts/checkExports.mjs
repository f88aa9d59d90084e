// Exports the production app for Android, iOS and the browser, and prints each bundle's size. Fails
// when a bundle holds development code or another platform's adapters, or is over its size limit.
// Further arguments go to `expo export`.
import { Buffer } from 'node:buffer'
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'

const OUTPUT_DIRECTORY = 'dist/check'
const MAX_PHONE_BUNDLE_BYTES = 6_000_000
const PLATFORM_ADAPTERS = { android: 'native', ios: 'native', web: 'browser' }

const DEVELOPMENT_SOURCE = /^\/?(dev|e2e)\/|pdfjs-dist|\.test\./
const ADAPTER_SOURCE = /^\/?src\/adapters\/(native|browser)\//
/** The development server's routes, a test login and its PIN, and the stand-ins' storage keys. */
const DEVELOPMENT_TEXT =
  /\/dev\/(clock|kyc-outcome|messages|sessions|users)|siti@example\.com|246813|absah\.dev\./

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64'

function exportApp() {
  const options = [
    ...['--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ...process.argv.slice(2),
  ]
  execFileSync('expo', ['export', ...options], {
    stdio: 'inherit',
    // Without an address, the minifier drops the entry point's body as unreachable.
    env: { EXPO_PUBLIC_SERVER_URL: 'https://absah.example', ...process.env },
  })
}

/** Returns the platform's bundle files as one buffer, and the paths of their source modules. */
function readBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform)
  const filePaths = readdirSync(directory)
    .filter((name) => !name.endsWith('.map'))
    .map((name) => path.join(directory, name))
  return {
    bytes: Buffer.concat(filePaths.map((filePath) => readFileSync(filePath))),
    sources: filePaths.flatMap((filePath) => JSON.parse(readFileSync(`${filePath}.map`)).sources),
  }
}

function listFailures(platform, { bytes, sources }) {
  const failures = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `holds ${source}`)

  // An empty set also fails, which guards this script against a change in how paths are spelled.
  const adapters = [...new Set(sources.flatMap((source) => ADAPTER_SOURCE.exec(source)?.[1] ?? []))]
  if (adapters.join() !== PLATFORM_ADAPTERS[platform]) {
    failures.push(`holds the adapters [${adapters}], expected [${PLATFORM_ADAPTERS[platform]}]`)
  }
  const developmentText = DEVELOPMENT_TEXT.exec(bytes.toString('latin1'))?.[0]
  if (developmentText) failures.push(`holds the text "${developmentText}"`)
  if (platform !== 'web' && bytes.length > MAX_PHONE_BUNDLE_BYTES) {
    failures.push(`has ${bytes.length} bytes, over the limit of ${MAX_PHONE_BUNDLE_BYTES}`)
  }
  return failures
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`
}

exportApp()
for (const platform of Object.keys(PLATFORM_ADAPTERS)) {
  const bundle = readBundle(platform)
  const format = platform !== 'web' && hasHermesCompiler ? 'Hermes bytecode' : 'JavaScript'
  console.log(
    `${platform}: ${bundle.sources.length} modules, ${formatMegabytes(bundle.bytes.length)} of ` +
      `${format}, ${formatMegabytes(gzipSync(bundle.bytes).length)} gzipped`,
  )
  for (const failure of listFailures(platform, bundle)) {
    console.error(`The ${platform} bundle ${failure}`)
    process.exitCode = 1
  }
}
