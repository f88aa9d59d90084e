import type { Account, Certificate, Me, OtpDelivery } from '@/api/types'

export const PERSONAL_ACCOUNT_ID = '11111111-1111-4111-8111-111111111111'

export function buildCertificate(overrides: Partial<Certificate> = {}): Certificate {
  return {
    id: 'certificate-1',
    serial: '5C1E9A0B3F6D778899001122334447D2',
    issuerName: 'Absah Development CA',
    issuedAt: '2026-11-04T03:00:00Z',
    expiresAt: '2027-11-04T03:00:00Z',
    state: 'active',
    revokedAt: null,
    isRenewable: false,
    ...overrides,
  }
}

/** Builds a verified user with a PIN, a signature image and an active certificate. */
export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'user-1',
    name: 'Siti Rahmawati',
    nationalId: '3273 •••• •••• 0004',
    dob: '1990-08-05',
    email: 'siti@example.com',
    phone: '+6281234567890',
    contacts: [
      { contact: 'siti@example.com', channel: 'email', isVerified: true },
      { contact: '+6281234567890', channel: 'sms', isVerified: false },
    ],
    kycStatus: 'verified',
    locale: 'en',
    hasPin: true,
    biometricEnabled: false,
    isStaff: false,
    pinLockedForSeconds: null,
    signatureImage: { path: 'M0 0L100 40', width: 100, height: 40, strokeWidth: 3 },
    certificate: buildCertificate(),
    unreadSupportMessageCount: 0,
    ...overrides,
  }
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: PERSONAL_ACCOUNT_ID,
    type: 'personal',
    name: 'Siti Rahmawati',
    role: 'owner',
    memberCount: 1,
    waitingDocumentCount: 0,
    ...overrides,
  }
}

export function buildOtpDelivery(overrides: Partial<OtpDelivery> = {}): OtpDelivery {
  return {
    contact: 'siti@example.com',
    channel: 'email',
    expiresInSeconds: 300,
    resendInSeconds: 60,
    ...overrides,
  }
}
