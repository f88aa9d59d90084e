import { useMutation } from '@tanstack/react-query'
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { Camera } from '@/adapters/camera'
import { useAdapters } from '@/dependencies'
import { palettes } from '@/theme'
import { Banner, Button, Text } from '@/ui'

import { CameraScreen } from './CameraScreen'

/** The number on the card stays readable at this size, in about 600 KB. */
const CARD_EDGE_PIXELS = 2000

// In a 400 by 300 view box; the window has the proportions of an ID-1 card (ISO/IEC 7810).
const CARD_WINDOW =
  'M44 41H356a16 16 0 0 1 16 16V243a16 16 0 0 1-16 16H44a16 16 0 0 1-16-16V57a16 16 0 0 1 16-16Z'
const CARD_CORNERS =
  'M28 85V57a16 16 0 0 1 16-16H72 M328 41H356a16 16 0 0 1 16 16V85 M372 215V243a16 16 0 0 1-16 16H328 M72 259H44a16 16 0 0 1-16-16V215'

function CardGuide(): ReactElement {
  return (
    <Svg aria-hidden viewBox="0 0 400 300" style={StyleSheet.absoluteFill}>
      <Path d={`M0 0H400V300H0Z ${CARD_WINDOW}`} fillRule="evenodd" fill="#000000" opacity={0.45} />
      <Path
        d={CARD_CORNERS}
        fill="none"
        stroke={palettes.dark.accent}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  )
}

interface CardStepProps {
  cardUri: string | null
  /** Receives null for a retake. */
  onCardChange: (uri: string | null) => void
  onConfirm: () => void
  onBack: () => void
}

export function CardStep({
  cardUri,
  onCardChange,
  onConfirm,
  onBack,
}: CardStepProps): ReactElement {
  const { t } = useTranslation('identity')
  const { Preview } = useAdapters().camera
  const [camera, setCamera] = useState<Camera | null>(null)
  const [hasCameraFailed, setHasCameraFailed] = useState(false)
  const capture = useMutation({
    mutationFn: (readyCamera: Camera) => readyCamera.capture(CARD_EDGE_PIXELS),
    onSuccess(uri) {
      setCamera(null)
      onCardChange(uri)
    },
  })

  const footer = cardUri ? (
    <>
      <Button label={t('card.use')} onPress={onConfirm} />
      <Button variant="secondary" label={t('card.retake')} onPress={() => onCardChange(null)} />
    </>
  ) : (
    <Button
      label={t('card.capture')}
      icon={CameraIcon}
      isDisabled={!camera}
      isLoading={capture.isPending}
      onPress={() => camera && capture.mutate(camera)}
    />
  )

  return (
    <CameraScreen subtitle={t('card.step')} onBack={onBack} footer={footer}>
      <View className="grow justify-center gap-6">
        <View className="aspect-[4/3] w-full overflow-hidden rounded-3xl bg-surface">
          {cardUri ? (
            <Image
              accessibilityLabel={t('card.photo')}
              source={{ uri: cardUri }}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <>
              <Preview facing="back" onReady={setCamera} onError={() => setHasCameraFailed(true)} />
              <CardGuide />
            </>
          )}
        </View>
        <View className="gap-2 px-2">
          <Text variant="heading" className="text-center">
            {t(cardUri ? 'card.reviewTitle' : 'card.title')}
          </Text>
          <Text color="muted" className="text-center">
            {t(cardUri ? 'card.reviewHint' : 'card.hint')}
          </Text>
        </View>
        {(hasCameraFailed || capture.isError) && (
          <Banner tone="danger" message={t('cameraFailed')} />
        )}
      </View>
    </CameraScreen>
  )
}
