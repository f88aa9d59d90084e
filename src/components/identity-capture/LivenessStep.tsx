import { type ReactElement, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Camera } from '@/adapters/camera'
import type { LivenessFrame } from '@/api/kyc'
import type { KycChallenge } from '@/api/types'
import { useAdapters } from '@/dependencies'
import { Banner, Button, Text } from '@/ui'

import { CameraScreen } from './CameraScreen'
import { captureFrames, type CaptureProgress } from './captureFrames'
import { FaceOval } from './FaceOval'
import { LivenessPrompt } from './LivenessPrompt'

interface LivenessStepProps {
  challenge: KycChallenge
  /** Receives every picture, also those of a capture that was interrupted. */
  onFrame: (uri: string) => void
  onComplete: (frames: LivenessFrame[]) => void
  onBack: () => void
}

export function LivenessStep({
  challenge,
  onFrame,
  onComplete,
  onBack,
}: LivenessStepProps): ReactElement {
  const { t } = useTranslation('identity')
  const { appState, camera: cameraAdapter, haptics } = useAdapters()
  const [camera, setCamera] = useState<Camera | null>(null)
  const [progress, setProgress] = useState<CaptureProgress | null>(null)
  const [hasCameraFailed, setHasCameraFailed] = useState(false)
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => {
    const abortCapture = (): void => controllerRef.current?.abort()
    // Frames taken during a call or after leaving the app would waste one of three attempts.
    const unsubscribe = appState.subscribe(
      (visibility) => visibility !== 'active' && abortCapture(),
    )
    return () => {
      unsubscribe()
      abortCapture()
    }
  }, [appState])

  async function runCapture(readyCamera: Camera): Promise<void> {
    const controller = new AbortController()
    controllerRef.current = controller
    setHasCameraFailed(false)
    try {
      const frames = await captureFrames({
        camera: readyCamera,
        prompts: challenge.prompts,
        signal: controller.signal,
        onProgress: setProgress,
        onFrame,
        onPromptComplete: haptics.playSuccess,
      })
      if (frames) onComplete(frames)
    } catch {
      setHasCameraFailed(!controller.signal.aborted)
    }
    setProgress(null)
  }

  return (
    <CameraScreen
      subtitle={t(challenge.isCardRequired ? 'liveness.step' : 'liveness.onlyStep')}
      onBack={onBack}
      footer={
        <>
          {hasCameraFailed && <Banner tone="danger" message={t('cameraFailed')} />}
          {!progress && (
            <Button
              label={t('liveness.start')}
              isDisabled={!camera}
              onPress={() => camera && void runCapture(camera)}
            />
          )}
          <Text variant="caption" color="muted" className="text-center">
            {t('liveness.retention')}
          </Text>
        </>
      }
    >
      <View className="gap-6 pt-2">
        <FaceOval fraction={progress?.fraction ?? 0}>
          <cameraAdapter.Preview
            facing="front"
            onReady={setCamera}
            onError={() => setHasCameraFailed(true)}
          />
        </FaceOval>
        <LivenessPrompt prompts={challenge.prompts} promptIndex={progress?.promptIndex ?? null} />
      </View>
    </CameraScreen>
  )
}
