import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock'
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium'
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard'
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle'
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit'
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Me } from '@/api/types'
import { formatSerial, useFormatters } from '@/core/formatting'
import { PAPER_COLOR } from '@/theme'
import { StatusChip, type StatusChipProps, Text } from '@/ui'

import { CertificateBackground } from './CertificateBackground'

type CardStatus = 'none' | 'pending' | 'active' | 'expiring' | 'expired' | 'revoked'

const statusAppearances: Record<CardStatus, Omit<StatusChipProps, 'label'>> = {
  none: { icon: MinusCircleIcon, tone: 'neutral' },
  pending: { icon: HourglassMediumIcon, tone: 'accent' },
  active: { icon: CheckIcon, tone: 'success' },
  expiring: { icon: ClockIcon, tone: 'warning' },
  expired: { icon: ClockIcon, tone: 'danger' },
  revoked: { icon: ProhibitIcon, tone: 'danger' },
}

function getCardStatus({ certificate, kycStatus }: Me): CardStatus {
  if (!certificate) return kycStatus === 'pending' ? 'pending' : 'none'
  return certificate.state === 'active' && certificate.isRenewable ? 'expiring' : certificate.state
}

export function CertificateCard({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation('profile')
  const { formatDate } = useFormatters()
  const { certificate, kycStatus } = me
  const status = getCardStatus(me)
  const IdentityIcon = kycStatus === 'verified' ? SealCheckIcon : IdentificationCardIcon

  return (
    <View className="min-h-[184px] justify-between gap-4 overflow-hidden rounded-3xl p-5">
      <CertificateBackground isActive={certificate?.state === 'active'} />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="captionStrong" color="white" className="shrink">
          {t('certificate.title')}
        </Text>
        <StatusChip {...statusAppearances[status]} label={t(`certificate.status.${status}`)} />
      </View>
      <View className="gap-1">
        <Text variant="heading" color="white">
          {me.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <View className="flex-row items-center gap-1.5">
            <IdentityIcon color={PAPER_COLOR} size={16} weight="fill" />
            <Text variant="label" color="white">
              {t(`certificate.identity.${kycStatus}`)}
            </Text>
          </View>
          <Text color="white">{t('certificate.nationalId', { nationalId: me.nationalId })}</Text>
        </View>
      </View>
      {certificate ? (
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          <Fact label={t('certificate.serial')} value={formatSerial(certificate.serial)} />
          {certificate.revokedAt ? (
            <Fact label={t('certificate.revokedOn')} value={formatDate(certificate.revokedAt)} />
          ) : (
            <Fact
              label={t('certificate.validity')}
              value={`${formatDate(certificate.issuedAt)} – ${formatDate(certificate.expiresAt)}`}
            />
          )}
        </View>
      ) : (
        <Text variant="caption" color="white">
          {t('certificate.notIssued')}
        </Text>
      )}
    </View>
  )
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="max-w-full">
      <Text variant="caption" color="white" className="opacity-90">
        {label}
      </Text>
      <Text variant="label" color="white">
        {value}
      </Text>
    </View>
  )
}
