import type { NetworkAdapter } from './system'

/** Only XMLHttpRequest reports upload progress and sends React Native's `{uri}` form parts. */
export const xhrNetwork: NetworkAdapter = {
  httpTransport: 'xhr',
  openSocket: (url, protocols) => new WebSocket(url, protocols),
}
