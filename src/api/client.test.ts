import { PERSONAL_ACCOUNT_ID } from '@dev/testing/builders'
import { createRefusal } from '@dev/testing/FakeApi'
import { createTestDependencies } from '@dev/testing/testDependencies'

import { documentKeys } from './documents'
import { REQUEST_TIMEOUT_MS } from './timeout'

jest.useFakeTimers()

const UNAUTHENTICATED = createRefusal(401, 'unauthenticated', 'Sign in again.')

it('sends the token, the account and the language', async () => {
  const { api, dependencies } = createTestDependencies({ locale: 'id' })

  await dependencies.api.get('/me')

  expect(api.requests[0]?.headers).toMatchObject({
    Authorization: 'Bearer test-token',
    'X-Account-Id': PERSONAL_ACCOUNT_ID,
    'Accept-Language': 'id',
  })
})

it('lets one request name another account', async () => {
  const { api, dependencies } = createTestDependencies()

  await dependencies.api.get('/me', { accountId: 'other-account' })

  expect(api.requests[0]?.headers['X-Account-Id']).toBe('other-account')
})

it('escapes path parameters', async () => {
  const { api, dependencies } = createTestDependencies({ routes: { 'GET /documents/{id}': {} } })

  await dependencies.api.get('/documents/{id}', { path: { id: '../me?x' } })

  expect(api.requests[0]?.path).toBe('/documents/..%2Fme%3Fx')
})

it("rejects with the server's code, message and details", async () => {
  const refusal = createRefusal(422, 'wrong_pin', 'Wrong PIN.', { remainingAttemptCount: 4 })
  const { dependencies } = createTestDependencies({ routes: { 'POST /auth/unlock': refusal } })

  const request = dependencies.api.post('/auth/unlock', { body: { pin: '000000' } })

  await expect(request).rejects.toMatchObject({ status: 422, ...refusal.body })
})

it('goes offline when the server is unreachable', async () => {
  const { api, dependencies } = createTestDependencies()
  api.isReachable = false

  await expect(dependencies.api.get('/me')).rejects.toThrow('Needs connection')

  expect(dependencies.connectionStore.getState().isOnline).toBe(false)
})

it('reports a silent server as a timeout, and stays online', async () => {
  const { dependencies } = createTestDependencies({
    routes: { 'GET /me': () => new Promise(() => undefined) },
  })
  const failure = dependencies.api.get('/me').catch((error: unknown) => error)

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)

  expect(await failure).toMatchObject({ code: 'timeout' })
  expect(dependencies.connectionStore.getState().isOnline).toBe(true)
})

it('signs out on 401', async () => {
  const { dependencies } = createTestDependencies({ routes: { 'GET /me': UNAUTHENTICATED } })

  await expect(dependencies.api.get('/me')).rejects.toThrow()

  expect(dependencies.sessionStore.getState().token).toBeNull()
})

it('keeps a new session when a request of the previous one gets 401', async () => {
  const { dependencies } = createTestDependencies({ routes: { 'GET /me': UNAUTHENTICATED } })

  const request = dependencies.api.get('/me')
  dependencies.sessionStore.getState().signIn('new-token')
  await expect(request).rejects.toThrow()

  expect(dependencies.sessionStore.getState().token).toBe('new-token')
})

it('leaves an account that the user was removed from', async () => {
  const { dependencies } = createTestDependencies({
    routes: { 'GET /me': createRefusal(403, 'account_access_denied', 'Not your account.') },
  })

  await expect(dependencies.api.get('/me')).rejects.toThrow()

  expect(dependencies.sessionStore.getState().activeAccountId).toBeNull()
})

it('forgets the documents of an account that the user was removed from', async () => {
  const { dependencies } = createTestDependencies({
    routes: { 'GET /me': createRefusal(403, 'account_access_denied', 'Not your account.') },
  })
  const queryKey = documentKeys.detail(PERSONAL_ACCOUNT_ID, 'document-1')
  dependencies.queryClient.setQueryData(queryKey, {})

  await expect(dependencies.api.get('/me')).rejects.toThrow()

  expect(dependencies.queryClient.getQueryData(queryKey)).toBeUndefined()
})
