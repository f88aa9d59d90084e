import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint'
import type { ReactElement } from 'react'
import { type StoreApi, useStore } from 'zustand'

import { Button, Text } from '@/ui'

import type { PromptState } from '../fakes/FakeBiometrics'
import { Overlay } from './Overlay'

/** Stands in for the system's biometric prompt. */
export function BiometricPrompt(props: {
  promptStore: StoreApi<PromptState>
}): ReactElement | null {
  const prompt = useStore(props.promptStore, (state) => state.prompt)
  if (!prompt) return null
  return (
    <Overlay title="Simulated biometric prompt">
      <Text color="muted">{prompt.message}</Text>
      <Button label="Touch the sensor" icon={FingerprintIcon} onPress={() => prompt.answer(true)} />
      <Button label="Cancel" variant="secondary" onPress={() => prompt.answer(false)} />
    </Overlay>
  )
}
