import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset'
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useRequestReviewMutation } from '@/api/kyc'
import { useErrorMessage } from '@/core/errors'
import { Banner, Card, ListRow } from '@/ui'

interface RejectionOptionsProps {
  canEditRegistration: boolean
  canRequestReview: boolean
  onEditRegistration: () => void
}

export function RejectionOptions(props: RejectionOptionsProps): ReactElement | null {
  const { canEditRegistration, canRequestReview, onEditRegistration } = props
  const { t } = useTranslation('identity')
  const getErrorMessage = useErrorMessage()
  const requestReview = useRequestReviewMutation()
  if (!canEditRegistration && !canRequestReview) return null

  return (
    <Card className="gap-0 py-2">
      {canEditRegistration && (
        <ListRow
          icon={PencilSimpleIcon}
          title={t('result.editRegistration')}
          onPress={onEditRegistration}
        />
      )}
      {canRequestReview && (
        <ListRow
          icon={HeadsetIcon}
          title={t('result.requestReview')}
          isLoading={requestReview.isPending}
          onPress={() => requestReview.mutate()}
        />
      )}
      {requestReview.error && (
        <Banner tone="danger" message={getErrorMessage(requestReview.error)} className="mb-2" />
      )}
    </Card>
  )
}
