import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp'
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type LivenessFrame, useSubmitCaptureMutation } from '@/api/kyc'
import { ApiError, hasErrorCode, useErrorMessage } from '@/core/errors'
import { Button, EmptyState, Screen, TransferProgress, useBackHandler } from '@/ui'

interface UploadStepProps {
  challengeId: string
  cardUri: string | null
  frames: LivenessFrame[]
  isRestarting: boolean
  /** Takes a new selfie under a new challenge, keeping the card. */
  onRestart: () => void
  onSubmitted?: () => void
  onBack: () => void
}

/** After a refusal, such as an expired challenge, the same frames would be refused again. */
function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500
}

export function UploadStep(props: UploadStepProps): ReactElement {
  const { challengeId, cardUri, frames, isRestarting, onRestart, onSubmitted, onBack } = props
  const { t } = useTranslation(['identity', 'common'])
  const getErrorMessage = useErrorMessage()
  const [fraction, setFraction] = useState(0)
  const controllerRef = useRef<AbortController>(null)
  const { error, mutate } = useSubmitCaptureMutation()
  useBackHandler(onBack)

  function startUpload(): void {
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    mutate(
      { challengeId, cardUri, frames, signal, onProgress: setFraction },
      { onSuccess: onSubmitted },
    )
  }

  const startFirstUpload = useEffectEvent(startUpload)
  useEffect(() => {
    startFirstUpload()
    return () => controllerRef.current?.abort()
  }, [])

  function renderFooter(): ReactElement {
    if (!error) {
      return (
        <TransferProgress
          label={t('upload.progress')}
          fraction={fraction}
          onCancel={() => controllerRef.current?.abort()}
        />
      )
    }
    return isRefusal(error) ? (
      <Button label={t('upload.restart')} isLoading={isRestarting} onPress={onRestart} />
    ) : (
      <Button label={t('common:retry')} onPress={startUpload} />
    )
  }

  const failureMessage = hasErrorCode(error, 'cancelled', 'needs_connection', 'timeout')
    ? t('upload.interrupted')
    : getErrorMessage(error)

  return (
    <Screen title={t('title')} onBack={onBack} footer={renderFooter()}>
      <EmptyState
        icon={CloudArrowUpIcon}
        tone={error ? 'warning' : 'accent'}
        title={t(error ? 'upload.failedTitle' : 'upload.title')}
        message={error ? failureMessage : t('upload.hint')}
      />
    </Screen>
  )
}
