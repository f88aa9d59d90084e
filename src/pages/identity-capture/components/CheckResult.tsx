import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { KycState, Me } from '@/api/types'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { useFormatters } from '@/core/formatting'
import { Button, Screen, StatusChip, Text } from '@/ui'

import type { CheckOutcome } from '../getCheckOutcome'
import { IdCardIllustration } from './IdCardIllustration'
import { RejectionOptions } from './RejectionOptions'

const APPEARANCES = {
  pending: { icon: HourglassMediumIcon, tone: 'accent' },
  staff_review: { icon: HourglassMediumIcon, tone: 'accent' },
  verified: { icon: CheckIcon, tone: 'success' },
  rejected: { icon: XIcon, tone: 'danger' },
} as const

interface CheckResultProps {
  layout: Pick<ComponentProps<typeof Screen>, 'header' | 'onBack' | 'title'>
  outcome: CheckOutcome
  state: KycState
  me: Me
  leaveLabel: string
  onLeave: () => void
  onRetry: () => void
  onEditRegistration: () => void
}

export function CheckResult(props: CheckResultProps): ReactElement {
  const { layout, outcome, state, me, leaveLabel, onLeave, onRetry, onEditRegistration } = props
  const { t } = useTranslation(['identity', 'common'])
  const { formatDate, formatShortDateTime } = useFormatters()
  const isShortWindow = useIsShortWindow()
  const isRejected = outcome === 'rejected'
  const date = me.certificate ? formatDate(me.certificate.expiresAt) : ''

  const footer = isRejected ? (
    <>
      {state.remainingAttemptCount > 0 && (
        <Text color="muted" className="mb-1 text-center">
          {t('result.attemptsLeft', { count: state.remainingAttemptCount })}
        </Text>
      )}
      <Button
        label={t('common:retry')}
        disabledReason={
          state.remainingAttemptCount === 0 && state.nextAttemptAt
            ? t('result.nextAttempt', { time: formatShortDateTime(state.nextAttemptAt) })
            : null
        }
        onPress={onRetry}
      />
      <Button variant="text" size="small" label={t('common:later')} onPress={onLeave} />
    </>
  ) : (
    <Button label={leaveLabel} onPress={onLeave} />
  )

  return (
    <Screen {...layout} footer={footer} footerVariant="plain">
      <View className="grow justify-center gap-6">
        <View aria-live="polite" className="items-center gap-3 px-2">
          {!(isRejected && isShortWindow) && <IdCardIllustration {...APPEARANCES[outcome]} />}
          <StatusChip
            {...APPEARANCES[outcome]}
            label={t(`result.${outcome}.status`)}
            className="mt-2 self-center"
          />
          <Text variant="heading" className="text-center">
            {t(`result.${outcome}.title`)}
          </Text>
          <Text variant="bodyLarge" color="muted" className="text-center">
            {(isRejected && state.reason) || t(`result.${outcome}.message`, { date })}
          </Text>
        </View>
        {isRejected && (
          <RejectionOptions
            canEditRegistration={me.kycStatus !== 'verified'}
            canRequestReview={state.canRequestReview}
            onEditRegistration={onEditRegistration}
          />
        )}
      </View>
    </Screen>
  )
}
