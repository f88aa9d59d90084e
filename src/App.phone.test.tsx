// The whole app on its native adapters; only the libraries' native side and the server are fakes.
import { buildMe } from '@dev/testing/builders'
import {
  buildDocument,
  buildDocumentList,
  buildDocumentSummary,
} from '@dev/testing/documentBuilders'
import { createFakeAdapters } from '@dev/testing/fakeAdapters'
import { FakeApi } from '@dev/testing/FakeApi'
import { enterPin } from '@dev/testing/interactions'
import { phone } from '@dev/testing/nativeLibraries'
import { createSessionRoutes } from '@dev/testing/testDependencies'
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Directory, Paths } from 'expo-file-system'
import { authenticateAsync } from 'expo-local-authentication'

import { createNativeAdapters } from '@/adapters/native'
import { App } from '@/App'
import { createDependencies } from '@/createDependencies'

jest.useFakeTimers()

const PIN = '246813'
const MINUTE_MS = 60_000
const DOCUMENT = buildDocument()
const user = userEvent.setup()

function createServer(me = buildMe()) {
  return new FakeApi({
    ...createSessionRoutes(me),
    'POST /auth/unlock': null,
    'GET /documents': buildDocumentList([
      buildDocumentSummary({ id: DOCUMENT.id, title: DOCUMENT.title }),
    ]),
    'GET /documents/{id}': DOCUMENT,
  })
}

function createPhoneDependencies(api: FakeApi) {
  const adapters = { ...createNativeAdapters(), network: createFakeAdapters(api).network }
  return createDependencies({ apiUrl: 'https://absah.test', adapters })
}

/** Starts the app as a new process does: with nothing but the keychain, MMKV and the files. */
function startApp(api: FakeApi) {
  const dependencies = createPhoneDependencies(api)
  render(<App dependencies={dependencies} />)
  return dependencies
}

async function startSignedIn(api: FakeApi) {
  createPhoneDependencies(api).sessionStore.getState().signIn('token')
  const dependencies = startApp(api)
  await enterPin(user, PIN)
  await screen.findByText(DOCUMENT.title)
  return dependencies
}

async function openDocument() {
  await user.press(await screen.findByText(DOCUMENT.title))
  await waitFor(() => expect(screen.UNSAFE_getByType('Pdf' as never)).toBeTruthy())
}

async function quitApp() {
  await act(() => jest.advanceTimersByTimeAsync(1000))
  screen.unmount()
}

function enableAirplaneMode(api: FakeApi) {
  api.isReachable = false
  phone.setConnected(false)
}

async function leaveApp(durationMs: number) {
  await act(async () => phone.setAppState('background'))
  jest.setSystemTime(Date.now() + durationMs)
  await act(async () => phone.setAppState('active'))
}

async function startWithBiometrics() {
  const api = createServer()
  api.setRoute('PUT /me/pin', () => {
    api.setRoute('GET /me', buildMe())
    return buildMe()
  })
  api.setRoute('PUT /me/biometrics', () => {
    api.setRoute('GET /me', buildMe({ biometricEnabled: true }))
    return { biometricSecret: 'device-secret' }
  })
  api.setRoute('GET /me', buildMe({ hasPin: false }))
  createPhoneDependencies(api).sessionStore.getState().signIn('token')
  startApp(api)
  await enterPin(user, PIN)
  await enterPin(user, PIN)
  await user.press(await screen.findByRole('button', { name: 'Turn on biometrics' }))
  await screen.findByText(DOCUMENT.title)
  return api
}

it('acceptance check 10: Offline, on the native adapters and across a restart', async () => {
  const api = createServer()
  await startSignedIn(api)
  await openDocument()
  await quitApp()
  enableAirplaneMode(api)

  startApp(api)
  await enterPin(user, PIN)
  await openDocument()

  expect(screen.UNSAFE_getByType('Pdf' as never).props.source.uri).toMatch(
    /^file:\/\/\/mock\/cache\/documents\//,
  )
  expect(screen.getByText(/^Offline/)).toBeVisible()
  expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled()
  expect(screen.getByText('Needs connection')).toBeVisible()
})

it('acceptance check 11: Biometrics, on the native adapters', async () => {
  await startWithBiometrics()
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' })

  await leaveApp(6 * MINUTE_MS)

  await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(1))
  expect(screen.queryByText(DOCUMENT.title)).toBeNull()
  await enterPin(user, PIN)
  expect(await screen.findByText(DOCUMENT.title)).toBeVisible()
})

it('unlocks by biometrics after a restart without a connection', async () => {
  const api = await startWithBiometrics()
  await quitApp()
  enableAirplaneMode(api)

  startApp(api)

  expect(await screen.findByText(DOCUMENT.title)).toBeVisible()
  expect(authenticateAsync).toHaveBeenCalledTimes(1)
})

it('keeps an offline lockout across a restart', async () => {
  const api = createServer()
  await startSignedIn(api)
  await act(async () => enableAirplaneMode(api))
  await leaveApp(6 * MINUTE_MS)
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(user, '000000')
  await quitApp()

  startApp(api)

  expect(await screen.findByText('Signing is locked')).toBeVisible()
})

it('starts signed out after a reinstall, although iOS has kept the keychain', async () => {
  const api = createServer()
  await startSignedIn(api)
  await quitApp()
  phone.mmkvFiles.clear()

  startApp(api)

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible()
})

it('draws Home from the cache before the server has answered', async () => {
  const api = await startWithBiometrics()
  await quitApp()
  api.setRoute('GET /{path}', () => new Promise(() => undefined))
  api.setRoute('GET /{path}/{subpath}', () => new Promise(() => undefined))

  startApp(api)

  expect(await screen.findByText(DOCUMENT.title)).toBeVisible()
})

it('erases the cache, the files and the secrets at sign-out', async () => {
  const dependencies = await startSignedIn(createServer())
  await openDocument()
  await dependencies.adapters.biometrics.saveSecret('device-secret', '')
  await act(() => jest.advanceTimersByTimeAsync(1000))

  await act(async () => dependencies.sessionStore.getState().signOut())
  await quitApp()

  expect(phone.mmkvFiles.get('absah.cache')?.entries.get('absah.queries') ?? '').not.toMatch(
    /Siti|Sewa/,
  )
  expect(new Directory(Paths.cache, 'documents').exists).toBe(false)
  expect([...phone.keychain.values()].join()).not.toMatch(/"token":"|hash|device-secret/)
})
