import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios'

export interface FakeRequest {
  method: string
  path: string
  query: Record<string, unknown>
  headers: Record<string, unknown>
  /** The parsed JSON, or the `FormData` of an upload. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read any member
  body: any
}

class Refusal {
  constructor(
    readonly status: number,
    readonly body: { code: string; message: string; details?: object },
  ) {}
}

/** Creates the error response that a route of `FakeApi` returns. */
export function createRefusal(status: number, code: string, message: string, details?: object) {
  return new Refusal(status, { code, message, details })
}

/** A body, a `Refusal`, null for 204, or a function (which may be async) that returns one. */
export type FakeResponse = ((request: FakeRequest) => unknown) | object | null

/** Keys are a method and a path template, such as `GET /documents/{id}`. */
export type FakeRoutes = Record<string, FakeResponse>

function matchesRoute(route: string, request: FakeRequest) {
  const pattern = new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`)
  return pattern.test(`${request.method} ${request.path}`)
}

/** Answers the real API client at the HTTP level. A request without a route gets 404. */
export class FakeApi {
  readonly requests: FakeRequest[] = []
  isReachable = true
  private readonly routes: [string, FakeResponse][] = []

  constructor(routes: FakeRoutes = {}) {
    for (const [route, response] of Object.entries(routes)) this.setRoute(route, response)
  }

  /** Adds a route, which takes precedence over earlier ones. */
  setRoute(route: string, response: FakeResponse) {
    this.routes.unshift([route, response])
  }

  findRequests(route: string) {
    return this.requests.filter((request) => matchesRoute(route, request))
  }

  readonly transport: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config)
    const request = parseRequest(config)
    this.requests.push(request)

    const result = await Promise.race([this.createResult(request), waitForAbort(config)])
    const response: AxiosResponse = {
      status: result instanceof Refusal ? result.status : 200,
      data: result instanceof Refusal ? result.body : result,
      statusText: '',
      headers: {},
      config,
    }
    if (result instanceof Refusal) {
      throw new AxiosError('Request refused', 'ERR_BAD_REQUEST', config, null, response)
    }
    return response
  }

  private createResult(request: FakeRequest) {
    const match = this.routes.find(([route]) => matchesRoute(route, request))
    if (!match) {
      return createRefusal(404, 'not_found', `No fake route for ${request.method} ${request.path}`)
    }
    return typeof match[1] === 'function' ? match[1](request) : match[1]
  }
}

function waitForAbort({ signal }: InternalAxiosRequestConfig) {
  return new Promise<never>((_, reject) =>
    signal?.addEventListener?.('abort', () => reject(new CanceledError())),
  )
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    query: config.params ?? {},
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  }
}
