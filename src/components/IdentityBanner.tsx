import { useNavigation } from '@react-navigation/native'
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate'
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium'
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useMeQuery } from '@/api/me'
import type { Me } from '@/api/types'
import { useFormatters } from '@/core/formatting'
import type { Tone } from '@/theme'
import { Banner, type IconComponent } from '@/ui'

type IdentityNotice = 'none' | 'pending' | 'rejected' | 'expiring' | 'expired' | 'revoked'

const noticeAppearances: Record<IdentityNotice, { icon: IconComponent; tone: Tone }> = {
  none: { icon: IdentificationCardIcon, tone: 'accent' },
  pending: { icon: HourglassMediumIcon, tone: 'accent' },
  rejected: { icon: IdentificationCardIcon, tone: 'danger' },
  expiring: { icon: CertificateIcon, tone: 'warning' },
  expired: { icon: CertificateIcon, tone: 'danger' },
  revoked: { icon: CertificateIcon, tone: 'danger' },
}

function getIdentityNotice({ kycStatus, certificate }: Me): IdentityNotice | null {
  if (kycStatus !== 'verified') return kycStatus
  if (!certificate?.isRenewable) return null
  return certificate.state === 'active' ? 'expiring' : certificate.state
}

/** Links to Identity Capture while the user is unverified or their certificate needs renewal. */
export function IdentityBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation('home')
  const { formatDate } = useFormatters()
  const navigation = useNavigation()
  const me = useMeQuery().data
  const notice = me && getIdentityNotice(me)
  if (!notice) return null

  const date = me.certificate ? formatDate(me.certificate.expiresAt) : ''
  return (
    <Banner
      {...noticeAppearances[notice]}
      title={t(`identity.${notice}.title`, { date })}
      message={t(`identity.${notice}.message`)}
      actionLabel={t(`identity.${notice}.action`)}
      onAction={() => navigation.navigate('IdentityCapture')}
      className={className}
    />
  )
}
