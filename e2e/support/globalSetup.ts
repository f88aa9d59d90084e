import { type ChildProcess, execSync, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs'
import { type AddressInfo, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { Client } from 'pg'

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/absah_dev'
const LOG_PATH = '.expo/e2e-server.log'
const STARTUP_TIMEOUT_MS = 180_000

function exportWebApp() {
  execSync('npm run export:web:dev', { stdio: 'inherit' })
  return 'dev/dist'
}

function buildServer() {
  execSync('cargo build --bin absah-dev', { cwd: 'server', stdio: 'inherit' })
  return path.resolve('server', process.env.CARGO_TARGET_DIR ?? 'target', 'debug/absah-dev')
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return String(port)
}

function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL)
  url.pathname = databaseName
  return url.href
}

async function dropDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl('postgres'))
  await client.connect()
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`)
  await client.end()
}

async function waitUntilReady(serverUrl: string, server: ChildProcess) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS
  while (server.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${serverUrl}/ready`).catch(() => null)
    if (response?.ok) return
    await setTimeout(200)
  }
  throw new Error(`The development server did not become ready; see ${LOG_PATH}`)
}

/**
 * Starts the development server on a new database, serving the development web export.
 * `E2E_WEB_DIRECTORY` and `E2E_SERVER_BINARY` each replace a build; `E2E_PORT` fixes the port.
 */
export default async function startServer() {
  const webDirectory = process.env.E2E_WEB_DIRECTORY ?? exportWebApp()
  const serverBinary = process.env.E2E_SERVER_BINARY ?? buildServer()
  const port = process.env.E2E_PORT ?? (await findFreePort())
  const serverUrl = `http://127.0.0.1:${port}`
  const databaseName = `absah_e2e_${randomBytes(6).toString('hex')}`
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'absah-e2e-'))

  mkdirSync(path.dirname(LOG_PATH), { recursive: true })
  const log = openSync(LOG_PATH, 'w')
  const server = spawn(serverBinary, ['--no-seed'], {
    stdio: ['ignore', log, log],
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      DATA_DIRECTORY: dataDirectory,
      PORT: port,
      PUBLIC_URL: serverUrl,
      WEB_DIRECTORY: path.resolve(webDirectory),
    },
  })
  const exit = once(server, 'exit')

  async function stopServer() {
    server.kill('SIGKILL')
    await exit
    rmSync(dataDirectory, { recursive: true, force: true })
    await dropDatabase(databaseName)
  }

  try {
    await waitUntilReady(serverUrl, server)
  } catch (error) {
    await stopServer().catch(() => undefined)
    throw error
  }
  process.env.E2E_SERVER_URL = serverUrl
  return stopServer
}
