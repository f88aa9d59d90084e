import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useKycStateQuery } from '@/api/kyc'
import { useMeQuery } from '@/api/me'
import { GateHeader } from '@/components/GateHeader'
import { IdentityCapture } from '@/components/identity-capture'
import { StepPlaceholder } from '@/components/StepPlaceholder'
import type { ScreenProps } from '@/core/routeTypes'
import { useSession } from '@/dependencies'
import { Button, Screen } from '@/ui'

import { CheckResult } from './components/CheckResult'
import { getCheckOutcome } from './getCheckOutcome'

/** Runs an identity check or a renewal, or shows the result of the newest one. */
export function IdentityCaptureScreen({
  navigation,
}: ScreenProps<'IdentityCapture'>): ReactElement {
  const { t } = useTranslation(['identity', 'common'])
  const me = useMeQuery().data
  const stateQuery = useKycStateQuery()
  const [isRetrying, setIsRetrying] = useState(false)
  const openOnboardingStep = useSession((state) => state.openOnboardingStep)
  const closeIdentityCapture = useSession((state) => state.closeIdentityCapture)
  const isOnboarding = me?.hasPin === false
  const onBack = isOnboarding ? undefined : navigation.goBack

  useEffect(() => {
    if (isOnboarding) openOnboardingStep('identity_capture')
  }, [isOnboarding, openOnboardingStep])

  const layout = onBack ? { title: t('title'), onBack } : { header: <GateHeader /> }
  if (!me || !stateQuery.data) {
    return (
      <Screen {...layout}>
        <StepPlaceholder query={stateQuery} />
      </Screen>
    )
  }

  const outcome = getCheckOutcome(me, stateQuery.data)
  if (outcome === null || isRetrying) {
    return (
      <IdentityCapture
        purpose={me.kycStatus === 'verified' ? 'renewal' : 'enrollment'}
        onBack={isRetrying ? () => setIsRetrying(false) : onBack}
        onSubmitted={() => setIsRetrying(false)}
        secondaryAction={
          isOnboarding && (
            <Button
              variant="text"
              size="small"
              label={t('common:later')}
              onPress={closeIdentityCapture}
            />
          )
        }
      />
    )
  }

  return (
    <CheckResult
      layout={layout}
      outcome={outcome}
      state={stateQuery.data}
      me={me}
      leaveLabel={isOnboarding ? t('result.setPin') : t('common:done')}
      onLeave={onBack ?? closeIdentityCapture}
      onRetry={() => setIsRetrying(true)}
      onEditRegistration={() => navigation.navigate('EditRegistration')}
    />
  )
}
