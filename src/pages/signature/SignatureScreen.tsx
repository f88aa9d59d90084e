import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise'
import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser'
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard'
import { ScribbleIcon } from 'phosphor-react-native/src/icons/Scribble'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { useMeQuery } from '@/api/me'
import { useSaveSignatureMutation } from '@/api/signing'
import type { SignatureInput } from '@/api/types'
import { DiscardGuard } from '@/components/DiscardGuard'
import { fitSize } from '@/components/page-viewer/geometry'
import { useLayoutSize } from '@/components/page-viewer/useLayoutSize'
import { SignaturePad } from '@/components/signature-pad/SignaturePad'
import { isLargeEnough, PAD_SIZE, type Stroke } from '@/components/signature-pad/strokes'
import { useOfflineReason } from '@/components/useOfflineReason'
import { useErrorMessage } from '@/core/errors'
import type { ScreenProps } from '@/core/routeTypes'
import { Banner, Button, Screen, SegmentedControl, showToast, Text } from '@/ui'

import { TypedSignature } from './components/TypedSignature'

/** Keeps the whole pad between the header and the footer in landscape. */
const MAX_PAD_HEIGHT_RATIO = 0.45

export function SignatureScreen({ navigation }: ScreenProps<'Signature'>): ReactElement {
  const { t } = useTranslation('signature')
  const getErrorMessage = useErrorMessage()
  const offlineReason = useOfflineReason()
  const userName = useMeQuery().data?.name ?? ''
  const saveSignature = useSaveSignatureMutation()
  const [mode, setMode] = useState<SignatureInput['type']>('drawn')
  const [strokes, setStrokes] = useState<Stroke[]>([])
  const [text, setText] = useState(userName)
  const [contentSize, handleLayout] = useLayoutSize()
  const maxPadHeight = useWindowDimensions().height * MAX_PAD_HEIGHT_RATIO
  const isSaved = saveSignature.isSuccess

  // An effect, because the screen can only be left once DiscardGuard has been disabled.
  useEffect(() => {
    if (!isSaved) return
    showToast(t('saved'))
    navigation.goBack()
  }, [isSaved, navigation, t])

  function getDisabledReason(): string | null {
    if (offlineReason) return offlineReason
    if (mode === 'typed') return text.trim() === '' ? t('typeFirst') : null
    if (strokes.length === 0) return t('drawFirst')
    return isLargeEnough(strokes) ? null : t('tooSmall')
  }

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <>
          {saveSignature.error && (
            <Banner tone="danger" message={getErrorMessage(saveSignature.error)} />
          )}
          <Button
            label={t('save')}
            disabledReason={getDisabledReason()}
            isLoading={saveSignature.isPending}
            onPress={() =>
              saveSignature.mutate(
                mode === 'drawn' ? { type: mode, strokes } : { type: mode, text },
              )
            }
          />
        </>
      }
    >
      <SegmentedControl
        label={t('modeLabel')}
        options={[
          { value: 'drawn', label: t('modes.drawn'), icon: ScribbleIcon },
          { value: 'typed', label: t('modes.typed'), icon: KeyboardIcon },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'typed' ? (
        <TypedSignature text={text} onChangeText={setText} />
      ) : (
        <View testID="signature-pad-area" className="items-center gap-3" onLayout={handleLayout}>
          {contentSize && (
            <SignaturePad
              size={fitSize(PAD_SIZE, { width: contentSize.width, height: maxPadHeight })}
              strokes={strokes}
              onStrokeEnd={(stroke) => setStrokes((previous) => [...previous, stroke])}
            />
          )}
          <View className="flex-row gap-2 self-stretch">
            <Button
              variant="secondary"
              size="small"
              icon={ArrowCounterClockwiseIcon}
              label={t('undo')}
              isDisabled={strokes.length === 0}
              onPress={() => setStrokes(strokes.slice(0, -1))}
              className="flex-1"
            />
            <Button
              variant="secondary"
              size="small"
              icon={EraserIcon}
              label={t('clear')}
              isDisabled={strokes.length === 0}
              onPress={() => setStrokes([])}
              className="flex-1"
            />
          </View>
        </View>
      )}
      <Text color="muted" className="px-1 pt-1">
        {t('note')}
      </Text>
      <DiscardGuard
        isEnabled={!isSaved && (strokes.length > 0 || text !== userName)}
        title={t('discardTitle')}
        message={t('discardMessage')}
      />
    </Screen>
  )
}
