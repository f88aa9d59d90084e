import { useNavigation } from '@react-navigation/native'
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ActionAvailability } from '@/api/types'
import { Banner, Button } from '@/ui'

/** The refusals that an identity check resolves. */
export const CERTIFICATE_REFUSAL_CODES = [
  'certificate_expired',
  'certificate_revoked',
  'identity_not_verified',
]

export interface CertificateRefusal {
  /** One of `CERTIFICATE_REFUSAL_CODES`. */
  code: string
  message: string
}

/** Returns the refusal in `availability` if an identity check resolves it, otherwise null. */
export function findCertificateRefusal(
  availability: ActionAvailability | null,
): CertificateRefusal | null {
  const code = availability?.reasonCode
  return code && CERTIFICATE_REFUSAL_CODES.includes(code)
    ? { code, message: availability.reason ?? '' }
    : null
}

/** Replaces a Sign or Send button for a user without an active certificate. */
export function CertificateAction({ code, message }: CertificateRefusal): ReactElement {
  const { t } = useTranslation('sign')
  const navigation = useNavigation()
  return (
    <>
      <Banner tone="warning" message={message} />
      <Button
        icon={SealCheckIcon}
        label={t(code === 'identity_not_verified' ? 'renewal.verifyAction' : 'renewal.action')}
        onPress={() => navigation.navigate('IdentityCapture')}
      />
    </>
  )
}
