import { createStore, type StoreApi } from 'zustand'

import type { BiometricsAdapter } from '@/adapters/biometrics'
import type { KeyValueStorage } from '@/adapters/storage'

const SECRET_KEY = 'absah.dev.biometric-secret'

export interface PromptState {
  prompt: { message: string; answer: (isRecognized: boolean) => void } | null
}

/** Creates biometrics for a desktop browser. `BiometricPrompt` shows what `promptStore` holds. */
export function createFakeBiometrics(storage: KeyValueStorage): {
  biometrics: BiometricsAdapter
  promptStore: StoreApi<PromptState>
} {
  const promptStore = createStore<PromptState>(() => ({ prompt: null }))

  function showPrompt(message: string): Promise<boolean> {
    promptStore.getState().prompt?.answer(false)
    return new Promise((resolve) => {
      const answer = (isRecognized: boolean): void => {
        promptStore.setState({ prompt: null })
        resolve(isRecognized)
      }
      promptStore.setState({ prompt: { message, answer } })
    })
  }

  const biometrics: BiometricsAdapter = {
    getAvailability: async () => 'available',
    authenticate: ({ message }) => showPrompt(message),
    saveSecret: async (secret) => storage.setItem(SECRET_KEY, secret),
    async readSecret(promptMessage) {
      const secret = storage.getItem(SECRET_KEY)
      if (secret === null) return { status: 'missing' }
      return (await showPrompt(promptMessage))
        ? { status: 'released', secret }
        : { status: 'cancelled' }
    },
    removeSecret: async () => storage.removeItem(SECRET_KEY),
  }
  return { biometrics, promptStore }
}
