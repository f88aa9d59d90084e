import type { KycChallenge, KycState } from '@/api/types'

export function buildKycState(overrides: Partial<KycState> = {}): KycState {
  return {
    kycStatus: 'none',
    checkStatus: 'none',
    purpose: null,
    reason: null,
    reasonCode: null,
    remainingAttemptCount: 3,
    nextAttemptAt: null,
    canRequestReview: false,
    ...overrides,
  }
}

export function buildKycChallenge(overrides: Partial<KycChallenge> = {}): KycChallenge {
  return {
    id: 'challenge-1',
    prompts: ['neutral', 'turn_left', 'blink', 'turn_right'],
    expiresAt: '2027-01-10T03:10:00Z',
    purpose: 'enrollment',
    isCardRequired: true,
    ...overrides,
  }
}
