import { type ReactElement, type ReactNode, useCallback, useState } from 'react'

import { type LivenessFrame, useCreateKycChallengeMutation } from '@/api/kyc'
import type { KycChallenge, KycPurpose } from '@/api/types'

import { CameraDeniedStep } from './CameraDeniedStep'
import { CardStep } from './CardStep'
import { ConsentStep } from './ConsentStep'
import { LivenessStep } from './LivenessStep'
import { UploadStep } from './UploadStep'
import { useCameraPermission } from './useCameraPermission'
import { useCapturedFiles } from './useCapturedFiles'

type Step =
  | { name: 'consent' | 'camera_denied' }
  | { name: 'card' | 'liveness'; challenge: KycChallenge }
  | { name: 'upload'; challenge: KycChallenge; frames: LivenessFrame[] }

interface IdentityCaptureProps {
  purpose: KycPurpose
  /** Why the previous check failed. */
  notice?: string | null
  /** Without it, the first step has the header of a screen that cannot be left. */
  onBack?: () => void
  /** A second action on the steps before the camera, such as "Later". */
  secondaryAction?: ReactNode
  onSubmitted?: () => void
}

/** The screens of an identity check: consent, the card if the server asks for it, selfie, upload. */
export function IdentityCapture(props: IdentityCaptureProps): ReactElement {
  const { purpose, notice, onBack, secondaryAction, onSubmitted } = props
  const [step, setStep] = useState<Step>({ name: 'consent' })
  const [hasConsented, setHasConsented] = useState(false)
  const [cardUri, setCardUri] = useState<string | null>(null)
  const trackFile = useCapturedFiles()
  const cameraPermission = useCameraPermission()
  const createChallenge = useCreateKycChallengeMutation(purpose)
  const showConsent = useCallback(() => setStep({ name: 'consent' }), [])

  async function startCapture(): Promise<void> {
    if (!(await cameraPermission.request())) return setStep({ name: 'camera_denied' })
    createChallenge.mutate(undefined, {
      onSuccess: (challenge) =>
        setStep({ name: challenge.isCardRequired && !cardUri ? 'card' : 'liveness', challenge }),
      onError: showConsent,
    })
  }

  switch (step.name) {
    case 'consent':
      return (
        <ConsentStep
          purpose={purpose}
          notice={notice}
          hasConsented={hasConsented}
          onConsentChange={setHasConsented}
          error={createChallenge.error}
          isStarting={createChallenge.isPending}
          onStart={() => void startCapture()}
          onBack={onBack}
          secondaryAction={secondaryAction}
        />
      )
    case 'camera_denied':
      return (
        <CameraDeniedStep
          isBlocked={cameraPermission.isBlocked}
          onRetry={() => void startCapture()}
          onBack={showConsent}
          secondaryAction={secondaryAction}
        />
      )
    case 'card':
      return (
        <CardStep
          cardUri={cardUri}
          onCardChange={(uri) => setCardUri(uri && trackFile(uri))}
          onConfirm={() => setStep({ ...step, name: 'liveness' })}
          onBack={() => {
            setCardUri(null)
            showConsent()
          }}
        />
      )
    case 'liveness':
      return (
        <LivenessStep
          challenge={step.challenge}
          onFrame={trackFile}
          onComplete={(frames) => setStep({ ...step, name: 'upload', frames })}
          onBack={
            step.challenge.isCardRequired ? () => setStep({ ...step, name: 'card' }) : showConsent
          }
        />
      )
    case 'upload':
      return (
        <UploadStep
          challengeId={step.challenge.id}
          cardUri={step.challenge.isCardRequired ? cardUri : null}
          frames={step.frames}
          isRestarting={createChallenge.isPending}
          onRestart={() => void startCapture()}
          onSubmitted={onSubmitted}
          onBack={showConsent}
        />
      )
  }
}
