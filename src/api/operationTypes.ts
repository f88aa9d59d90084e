import type { paths } from './schema'

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

/** The paths of the OpenAPI file that have an operation for the method `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, { responses: unknown }> ? P : never
}[keyof paths]

type Operation<M extends Method, P extends keyof paths> =
  paths[P] extends Record<M, infer Found> ? Found : never

type Json<Body> = { content: { 'application/json': Body } }

type ParameterName<P> = P extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParameterName<Rest>
  : never

export type PathOption<P> = [ParameterName<P>] extends [never]
  ? { path?: never }
  : { path: Record<ParameterName<P>, string | number> }

type QueryOption<O> = O extends { parameters: { query?: infer Query } }
  ? { query?: Query }
  : { query?: never }

type BodyOption<O> = O extends { requestBody: Json<infer Body> }
  ? { body: Body }
  : O extends { requestBody?: Json<infer Body> }
    ? { body?: Body }
    : { body?: never }

export interface CommonOptions {
  signal?: AbortSignal
  /** Replaces the 30 s timeout. */
  timeoutMs?: number
  /** Replaces the active account in `X-Account-Id`. */
  accountId?: string | null
}

export interface TransferOptions {
  signal?: AbortSignal
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void
}

type Options<M extends Method, P extends keyof paths> = CommonOptions &
  PathOption<P> &
  QueryOption<Operation<M, P>> &
  BodyOption<Operation<M, P>>

/** The options argument, which may be omitted when none of its members is required. */
export type OptionsArgument<M extends Method, P extends keyof paths> =
  Record<never, never> extends Options<M, P> ? [options?: Options<M, P>] : [options: Options<M, P>]

export type ResponseBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: { 200: Json<infer Body> } } ? Body : void
