import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle'
import { InfoIcon } from 'phosphor-react-native/src/icons/Info'
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import type { ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { type Tone, toneTokens } from '@/theme'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

const TOP_MARGIN = 8
const SUCCESS_DURATION_MS = 3000
const NOTICE_DURATION_MS = 6000

const toneIcons: Record<Tone, IconComponent> = {
  neutral: InfoIcon,
  accent: InfoIcon,
  success: CheckCircleIcon,
  warning: WarningCircleIcon,
  danger: WarningCircleIcon,
}

function renderToast({ text1, type, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  // The library renders a hidden `success` toast without text until the first one is shown.
  if (!text1) return null
  const tone = type as Tone
  return (
    <View
      aria-hidden={!isVisible}
      role="status"
      className="pointer-events-none mx-4 flex-row items-center gap-2.5 rounded-2xl border border-border bg-surface px-4 py-3"
      style={{ boxShadow: '0 8px 24px rgba(7, 24, 46, 0.18)' }}
    >
      <Icon icon={toneIcons[tone]} color={toneTokens[tone].foreground} weight="fill" />
      <Text variant="label" className="shrink">
        {text1}
      </Text>
    </View>
  )
}

const toastConfig: ToastConfig = Object.fromEntries(
  Object.keys(toneIcons).map((tone) => [tone, renderToast]),
)

/** Shows `message` at the top of the screen for a few seconds, and announces it. */
export function showToast(message: string, tone: Tone = 'success'): void {
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: tone === 'success' ? SUCCESS_DURATION_MS : NOTICE_DURATION_MS,
  })
  AccessibilityInfo.announceForAccessibility(message)
}

/** Displays the messages of showToast. Mount it once, after the navigators. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return <Toast config={toastConfig} topOffset={insets.top + TOP_MARGIN} />
}
