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
const LOG_DIRECTORY = '.expo'
const STARTUP_TIMEOUT_MS = 180_000

/** Builds a binary of the server's workspace, and returns its path. */
export function buildBinary(name: 'absah-dev' | 'absah-server') {
  execSync(`cargo build --bin ${name}`, { cwd: 'server', stdio: 'inherit' })
  return path.resolve('server', process.env.CARGO_TARGET_DIR ?? 'target', 'debug', name)
}

export async function findFreePort() {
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

async function executeSql(statement: string) {
  const client = new Client(getDatabaseUrl('postgres'))
  await client.connect()
  await client.query(statement)
  await client.end()
}

/** Creates an empty database and data directory, with the settings that name them and `port`. */
export async function createInstallation(port: string) {
  const databaseName = `absah_e2e_${randomBytes(6).toString('hex')}`
  await executeSql(`CREATE DATABASE ${databaseName}`)
  const settings = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATA_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'absah-e2e-')),
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
  }
  async function remove() {
    rmSync(settings.DATA_DIRECTORY, { recursive: true, force: true })
    await executeSql(`DROP DATABASE ${databaseName}`)
  }
  return { settings, remove }
}

async function isServerReady(serverUrl: string, server: ChildProcess) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS
  while (server.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${serverUrl}/ready`).catch(() => null)
    if (response?.ok) return true
    await setTimeout(200)
  }
  return false
}

/** Resolves, once the server is ready, to a function that stops it. */
export async function startServer(
  binary: string,
  parameters: string[],
  settings: Record<string, string> & { PUBLIC_URL: string },
) {
  mkdirSync(LOG_DIRECTORY, { recursive: true })
  const logPath = path.join(LOG_DIRECTORY, `e2e-${path.basename(binary)}.log`)
  const log = openSync(logPath, 'w')
  const server = spawn(binary, parameters, {
    stdio: ['ignore', log, log],
    env: { ...process.env, ...settings },
  })
  await once(server, 'spawn')
  const exit = once(server, 'exit')

  async function stopServer() {
    server.kill('SIGKILL')
    await exit
  }

  if (await isServerReady(settings.PUBLIC_URL, server)) return stopServer
  await stopServer()
  throw new Error(`The server did not become ready; see ${logPath}`)
}
