import { execSync } from 'node:child_process'
import path from 'node:path'

import { buildBinary, createInstallation, findFreePort, startServer } from './serverProcess'

function exportWebApp() {
  execSync('npm run export:web:dev', { stdio: 'inherit' })
  return 'dev/dist'
}

/**
 * Starts the development server on a new database, serving the development web export.
 * `E2E_WEB_DIRECTORY` and `E2E_SERVER_BINARY` each replace a build; `E2E_PORT` fixes the port.
 */
export default async function startDevelopmentServer() {
  const webDirectory = process.env.E2E_WEB_DIRECTORY ?? exportWebApp()
  const binary = process.env.E2E_SERVER_BINARY ?? buildBinary('absah-dev')
  const installation = await createInstallation(process.env.E2E_PORT ?? (await findFreePort()))
  const settings = { ...installation.settings, WEB_DIRECTORY: path.resolve(webDirectory) }

  const stopServer = await startServer(binary, ['--no-seed'], settings).catch(async (error) => {
    await installation.remove()
    throw error
  })
  process.env.E2E_SERVER_URL = settings.PUBLIC_URL
  return async () => {
    await stopServer()
    await installation.remove()
  }
}
