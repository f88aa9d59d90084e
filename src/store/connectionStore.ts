import { createStore, type StoreApi } from 'zustand'

export interface ConnectionState {
  isOnline: boolean
}

export type ConnectionStore = StoreApi<ConnectionState>

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ isOnline: true }))
}
