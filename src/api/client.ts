import axios, { type AxiosRequestConfig } from 'axios'
import type { i18n } from 'i18next'

import type { Adapters } from '@/adapters'
import type { FilePart, LocalFile } from '@/adapters/files'
import { ApiError } from '@/core/errors'
import type { ConnectionStore } from '@/store/connectionStore'
import type { SessionStore } from '@/store/sessionStore'

import { convertFailure } from './failures'
import type {
  CommonOptions,
  Method,
  OptionsArgument,
  PathFor,
  PathOption,
  ResponseBody,
  TransferOptions,
} from './operationTypes'
import { runWithTimeout } from './timeout'

type Request<M extends Method> = <P extends PathFor<M>>(
  path: P,
  ...options: OptionsArgument<M, P>
) => Promise<ResponseBody<M, P>>

interface UploadOptions extends CommonOptions, TransferOptions {
  /** The text parts. One whose value is undefined is left out. */
  fields?: Record<string, string | undefined>
  files: FilePart[]
}

interface DownloadOptions extends CommonOptions, TransferOptions {
  cacheKey: string
  fileName: string
}

/** The server's API, typed by its OpenAPI file. A failed request rejects with `ApiError`. */
export type ApiClient = { [M in Method]: Request<M> } & {
  baseUrl: string
  upload<M extends 'post' | 'put', P extends PathFor<M>>(
    method: M,
    path: P,
    options: UploadOptions & PathOption<P>,
  ): Promise<ResponseBody<M, P>>
  /** Downloads into the file cache, where `files.findCached(cacheKey)` finds it later. */
  download<P extends PathFor<'get'>>(
    path: P,
    options: DownloadOptions & PathOption<P>,
  ): Promise<LocalFile>
}

interface ClientOptions {
  baseUrl: string
  adapters: Pick<Adapters, 'files' | 'network'>
  connectionStore: ConnectionStore
  i18n: i18n
  sessionStore: SessionStore
  /** Called when the server refuses a request because it awaits the PIN. */
  onSessionLocked: () => void
}

type PathParameters = Record<string, string | number>

interface UntypedOptions extends CommonOptions {
  path?: PathParameters
  query?: unknown
  body?: unknown
}

function expandPath(template: string, parameters: PathParameters = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  )
}

export function createApiClient(clientOptions: ClientOptions): ApiClient {
  const { baseUrl, adapters, connectionStore, i18n, sessionStore, onSessionLocked } = clientOptions

  function getSessionHeaders(accountId?: string | null): Record<string, string> {
    const { token, activeAccountId } = sessionStore.getState()
    const selectedAccountId = accountId ?? activeAccountId
    return {
      'Accept-Language': i18n.language,
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(token && selectedAccountId && { 'X-Account-Id': selectedAccountId }),
    }
  }

  const http = axios.create({ baseURL: baseUrl, adapter: adapters.network.httpTransport })
  http.interceptors.request.use(
    (config) => {
      config.headers.set(getSessionHeaders(), false)
      return config
    },
    null,
    { synchronous: true },
  )

  /** Runs a request, and updates the session and connection stores from its outcome. */
  async function trackRequest<Result>(
    accountId: string | null | undefined,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    const sent = sessionStore.getState()
    try {
      const result = await sendRequest()
      connectionStore.setState({ isOnline: true })
      return result
    } catch (cause) {
      const error = convertFailure(cause, i18n)
      if (!(error instanceof ApiError)) throw error
      if (error.code === 'needs_connection') connectionStore.setState({ isOnline: false })
      if (error.status !== null) connectionStore.setState({ isOnline: true })

      // A late refusal of an earlier token or account says nothing about the current one.
      const current = sessionStore.getState()
      if (error.status === 401 && current.token && current.token === sent.token) current.signOut()
      if (error.code === 'session_locked') onSessionLocked()
      const isActiveAccount = (accountId ?? sent.activeAccountId) === current.activeAccountId
      if (error.code === 'account_access_denied' && isActiveAccount) {
        current.setActiveAccountId(null)
      }
      throw error
    }
  }

  async function send(
    method: Method,
    path: string,
    options: UntypedOptions,
    config: AxiosRequestConfig,
  ): Promise<never> {
    const response = await http.request<never>({
      method,
      url: expandPath(path, options.path),
      params: options.query,
      data: options.body,
      headers: options.accountId ? { 'X-Account-Id': options.accountId } : {},
      ...config,
    })
    return response.data
  }

  function createRequest<M extends Method>(method: M): Request<M> {
    const request = (path: string, options: UntypedOptions = {}): Promise<never> =>
      trackRequest(options.accountId, () =>
        runWithTimeout(options, i18n, (signal) => send(method, path, options, { signal })),
      )
    return request as Request<M>
  }

  return {
    baseUrl,
    get: createRequest('get'),
    post: createRequest('post'),
    put: createRequest('put'),
    patch: createRequest('patch'),
    delete: createRequest('delete'),

    async upload(method, path, options) {
      const form = new FormData()
      for (const [name, value] of Object.entries(options.fields ?? {})) {
        if (value !== undefined) form.append(name, value)
      }
      for (const part of options.files) await adapters.files.appendToForm(form, part)

      return trackRequest(options.accountId, () =>
        runWithTimeout(options, i18n, (signal, reportProgress) =>
          send(method, path, options, {
            data: form,
            signal,
            onUploadProgress: (event) => reportProgress(event.progress ?? 0),
          }),
        ),
      )
    },

    download: (path, options) =>
      trackRequest(options.accountId, () =>
        runWithTimeout(options, i18n, (signal, onProgress) =>
          adapters.files.download({
            url: baseUrl + expandPath(path, options.path),
            headers: getSessionHeaders(options.accountId),
            cacheKey: options.cacheKey,
            fileName: options.fileName,
            signal,
            onProgress,
          }),
        ),
      ),
  }
}
