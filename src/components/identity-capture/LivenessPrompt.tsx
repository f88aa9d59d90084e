import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft'
import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree'
import { EyeClosedIcon } from 'phosphor-react-native/src/icons/EyeClosed'
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import type { KycPrompt } from '@/api/types'
import { type IconComponent, IconTile, StatusChip, Text } from '@/ui'

// The preview is mirrored, so the user's left is the screen's left.
const PROMPT_ICONS: Record<KycPrompt, IconComponent> = {
  neutral: ScanSmileyIcon,
  blink: EyeClosedIcon,
  turn_left: ArrowBendUpLeftIcon,
  turn_right: ArrowBendUpRightIcon,
}

interface LivenessPromptProps {
  prompts: KycPrompt[]
  /** Null before the capture starts. */
  promptIndex: number | null
}

/** The current instruction, and a chip for each movement. Later ones stay a surprise. */
export function LivenessPrompt({ prompts, promptIndex }: LivenessPromptProps): ReactElement {
  const { t } = useTranslation('identity')
  const prompt = promptIndex === null ? undefined : prompts[promptIndex]
  const title = t(`liveness.prompts.${prompt ?? 'ready'}.title`)

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])

  function renderChip(chipPrompt: KycPrompt, index: number): ReactElement | null {
    if (chipPrompt === 'neutral' || promptIndex === null) return null
    if (index > promptIndex) {
      return (
        <StatusChip key={index} tone="neutral" icon={DotsThreeIcon} label={t('liveness.next')} />
      )
    }
    return (
      <StatusChip
        key={index}
        tone={index < promptIndex ? 'success' : 'accent'}
        icon={index < promptIndex ? CheckIcon : PROMPT_ICONS[chipPrompt]}
        label={t(`liveness.prompts.${chipPrompt}.short`)}
      />
    )
  }

  return (
    <View className="items-center gap-2 px-2">
      {prompt && <IconTile icon={PROMPT_ICONS[prompt]} className="rounded-full" />}
      <Text variant="heading" aria-live="assertive" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {t(`liveness.prompts.${prompt ?? 'ready'}.hint`)}
      </Text>
      <View className="mt-2 flex-row flex-wrap justify-center gap-2">
        {prompts.map(renderChip)}
      </View>
    </View>
  )
}
