export type BiometricAvailability = 'available' | 'not_enrolled' | 'no_hardware'

/** `missing` means that the system erased the secret, as it does when enrollment changes. */
export type BiometricSecretResult =
  { status: 'released'; secret: string } | { status: 'cancelled' } | { status: 'missing' }

export interface BiometricsAdapter {
  getAvailability(): Promise<BiometricAvailability>
  /** Shows the system prompt. Resolves to false when the user cancels or is not recognized. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<boolean>
  /** Stores `secret` so that only biometrics release it. Rejects when the user cancels. */
  saveSecret(secret: string, promptMessage: string): Promise<void>
  readSecret(promptMessage: string): Promise<BiometricSecretResult>
  removeSecret(): Promise<void>
}
