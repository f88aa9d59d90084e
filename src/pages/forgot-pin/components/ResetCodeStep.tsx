import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useKycStateQuery, useRequestReviewMutation } from '@/api/kyc'
import { usePinResetActions } from '@/api/pin'
import type { OtpDelivery } from '@/api/types'
import { CodeEntry } from '@/components/code-entry'
import { useErrorMessage } from '@/core/errors'
import { Banner, Button } from '@/ui'

export function ResetCodeStep({ delivery }: { delivery: OtpDelivery }): ReactElement {
  const { t } = useTranslation('pin')
  const getErrorMessage = useErrorMessage()
  const actions = usePinResetActions()
  const canRequestReview = useKycStateQuery().data?.canRequestReview
  const requestReview = useRequestReviewMutation()

  return (
    <>
      <CodeEntry
        delivery={delivery}
        onSubmit={actions.submitCode}
        onResend={async () => (await actions.start()).delivery ?? delivery}
      />
      {canRequestReview && (
        <Button
          variant="secondary"
          size="medium"
          label={t('reset.cannotReceiveCode')}
          isLoading={requestReview.isPending}
          onPress={() => requestReview.mutate()}
        />
      )}
      {requestReview.error && (
        <Banner tone="danger" message={getErrorMessage(requestReview.error)} />
      )}
    </>
  )
}
