import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey'
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { useErrorMessage } from '@/core/errors'
import { PIN_LENGTH } from '@/core/pin'
import { useAdapters } from '@/dependencies'
import { useTheme } from '@/theme'
import { Text } from '@/ui'

import { StepHeading } from '../StepHeading'
import { NumberPad } from './NumberPad'
import { PinDots } from './PinDots'

export interface PinPadProps {
  title: string
  description?: string
  /** Called with the sixth digit. When it rejects, the pad clears and shows the error's message. */
  onSubmit: (pin: string) => Promise<unknown>
  onBiometricsPress?: () => void
  /** Shown until the user types, such as the reason why biometrics failed. */
  error?: string | null
  /** A link below the dots. */
  action?: ReactNode
}

/** A heading, six dots and the number pad. It fills the content of a `Screen`. */
export function PinPad(props: PinPadProps): ReactElement {
  const { title, description, onSubmit, onBiometricsPress, error, action } = props
  const { t } = useTranslation('common')
  const { haptics } = useAdapters()
  const { colors } = useTheme()
  const getErrorMessage = useErrorMessage()
  const [digits, setDigits] = useState('')
  const [failure, setFailure] = useState({ count: 0, message: '' })
  const viewRef = useRef<View>(null)
  const isSubmitting = digits.length === PIN_LENGTH
  const message = digits === '' ? failure.message || error : null

  useEffect(() => viewRef.current?.focus(), [])

  async function submitPin(pin: string): Promise<void> {
    try {
      await onSubmit(pin)
    } catch (cause) {
      haptics.playError()
      setFailure(({ count }) => ({ count: count + 1, message: getErrorMessage(cause) }))
    }
    setDigits('')
  }

  function changeDigits(nextDigits: string): void {
    if (isSubmitting) return
    haptics.playSelection()
    setDigits(nextDigits)
    setFailure(({ count }) => ({ count, message: '' }))
    if (nextDigits.length === PIN_LENGTH) void submitPin(nextDigits)
  }

  // For a desktop's keyboard. React Native's types do not declare `onKeyDown`.
  const keyboardProps = {
    tabIndex: -1 as const,
    onKeyDown({ nativeEvent: { key } }: { nativeEvent: { key: string } }): void {
      if (/^\d$/.test(key)) changeDigits(digits + key)
      else if (key === 'Backspace') changeDigits(digits.slice(0, -1))
    },
  }

  return (
    <View ref={viewRef} {...keyboardProps} className="grow justify-between gap-2 web:outline-none">
      <View className="gap-5">
        <StepHeading icon={LockKeyIcon} title={title} description={description} />
        <View className="gap-2 pt-2">
          <PinDots enteredCount={digits.length} failureCount={failure.count} />
          <View className="min-h-7 items-center justify-end px-2">
            {isSubmitting && <ActivityIndicator aria-label={t('loading')} color={colors.accent} />}
            {message ? (
              <Text role="alert" aria-live="assertive" color="danger" className="text-center">
                {message}
              </Text>
            ) : null}
          </View>
          <View className="-mt-2 items-center">{action}</View>
        </View>
      </View>
      <NumberPad
        onDigit={(digit) => changeDigits(digits + digit)}
        onDelete={() => changeDigits(digits.slice(0, -1))}
        onBiometricsPress={onBiometricsPress}
      />
    </View>
  )
}
