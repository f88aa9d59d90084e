import type { AxiosRequestConfig } from 'axios'

export type Unsubscribe = () => void

/** `inactive` is iOS's app switcher or a system prompt over the app. */
export type AppVisibility = 'active' | 'inactive' | 'background'

export interface AppStateAdapter {
  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe
  /** Hides the app in the app switcher where drawing a cover in time is impossible. */
  preventSnapshots(): Promise<void>
}

export interface ConnectivityAdapter {
  /** Reports whether the device has a network, soon after subscribing and at each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe
}

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'close'>

export interface NetworkAdapter {
  httpTransport: NonNullable<AxiosRequestConfig['adapter']>
  openSocket(url: string, protocols: string[]): Socket
}

export interface Coordinates {
  lat: number
  lng: number
}

export interface LocationAdapter {
  /** Asks for permission if needed. Resolves to null when denied or slow; never rejects. */
  getCoordinates(): Promise<Coordinates | null>
}

export interface MailDraft {
  recipient: string
  subject: string
  body: string
}

export function createMailtoUrl({ recipient, subject, body }: MailDraft): string {
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`
}

export interface MailComposerAdapter {
  /** Opens a mail app with `draft`. Resolves to false when the device has none. */
  compose(draft: MailDraft): Promise<boolean>
}

export interface HapticsAdapter {
  playSelection(): void
  playSuccess(): void
  playError(): void
}

export interface LinksAdapter {
  /** Reports the link that started the app, if any, and each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe
  /** Opens the app's page in the system's settings; null in the browser, which has none. */
  openSettings: (() => Promise<void>) | null
}

export interface ClipboardAdapter {
  readText(): Promise<string>
  writeText(text: string): Promise<void>
}

export interface DeviceAdapter {
  /** The model or browser, for the list of signed-in devices. */
  getName(): string | null
  /** An ISO 639 code, such as `id`. */
  getLanguageCode(): string | null
  /** An IANA name, such as `Asia/Jakarta`. */
  getTimeZone(): string
  createUuid(): string
}
