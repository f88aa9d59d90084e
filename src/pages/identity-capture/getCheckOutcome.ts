import type { KycState, Me } from '@/api/types'

export type CheckOutcome = 'pending' | 'staff_review' | 'verified' | 'rejected'

/** Returns the result to show, or null when the user needs a check and has no result to read. */
export function getCheckOutcome(me: Me, state: KycState): CheckOutcome | null {
  const status = state.purpose === 'pin_reset' ? 'none' : state.checkStatus
  if (status === 'pending' || status === 'staff_review') return status
  if (me.kycStatus === 'verified' && me.certificate?.isRenewable === false) return 'verified'
  return status === 'rejected' ? 'rejected' : null
}
