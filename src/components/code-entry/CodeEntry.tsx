import { useMutation } from '@tanstack/react-query'
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots'
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText'
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import type { OtpDelivery } from '@/api/types'
import { formatContact } from '@/core/contact'
import { hasErrorCode, useErrorMessage } from '@/core/errors'
import { formatCountdown } from '@/core/formatting'
import { useCountdown } from '@/core/useCountdown'
import { useAdapters } from '@/dependencies'
import { useTheme } from '@/theme'
import { Button, showToast, Text } from '@/ui'

import { StepHeading } from '../StepHeading'
import { useRetryMessage } from '../useRetryMessage'
import { CodeInput } from './CodeInput'
import { CODE_LENGTH, findCode, parseCode } from './parseCode'

interface CodeEntryProps {
  delivery: OtpDelivery
  /** When the code was sent, in milliseconds since the epoch; by default, at mount. */
  sentAt?: number
  /** Called with the sixth digit. When it rejects, the error's message is shown. */
  onSubmit: (code: string) => Promise<unknown>
  onResend: () => Promise<OtpDelivery>
}

interface Deadlines {
  expiresAt: number
  resendAt: number
}

function computeDeadlines(delivery: OtpDelivery, sentAt = Date.now()): Deadlines {
  return {
    expiresAt: sentAt + delivery.expiresInSeconds * 1000,
    resendAt: sentAt + delivery.resendInSeconds * 1000,
  }
}

/** Asks for a one-time code, with its expiry, resend and paste. It fills the content of a `Screen`. */
export function CodeEntry({ delivery, sentAt, onSubmit, onResend }: CodeEntryProps): ReactElement {
  const { t } = useTranslation(['pin', 'common'])
  const { clipboard, haptics } = useAdapters()
  const { colors } = useTheme()
  const getErrorMessage = useErrorMessage()
  const [code, setCode] = useState('')
  const [error, setError] = useState<string | null>(null)
  const [deadlines, setDeadlines] = useState(() => computeDeadlines(delivery, sentAt))
  const expirySeconds = useCountdown(deadlines.expiresAt)
  const resendSeconds = useCountdown(deadlines.resendAt)

  const submission = useMutation({
    mutationFn: (enteredCode: string) => onSubmit(enteredCode),
    onError(cause) {
      haptics.playError()
      // After any other failure the code may be right, so it stays for a retry.
      if (!hasErrorCode(cause, 'wrong_code', 'code_expired')) return
      setError(cause.message)
      setCode('')
      if (cause.code === 'code_expired') setDeadlines({ ...deadlines, expiresAt: 0 })
    },
  })
  const resend = useMutation({
    mutationFn: () => onResend(),
    onSuccess(nextDelivery) {
      setDeadlines(computeDeadlines(nextDelivery))
      setCode('')
      setError(null)
      showToast(t('code.resent'))
    },
    onError: (cause) => setError(getErrorMessage(cause)),
  })

  function changeCode(text: string): void {
    if (submission.isPending) return
    const nextCode = parseCode(text)
    setCode(nextCode)
    setError(null)
    if (nextCode.length === CODE_LENGTH) submission.mutate(nextCode)
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = findCode(await clipboard.readText().catch(() => ''))
    if (pastedCode) changeCode(pastedCode)
    else setError(t('code.nothingToPaste'))
  }

  const isEmail = delivery.channel === 'email'
  const canRetry = submission.isError && code.length === CODE_LENGTH
  const retryMessage = useRetryMessage(canRetry ? submission.error : null)
  const message = error ?? retryMessage ?? (expirySeconds === 0 ? t('code.expired') : null)

  return (
    <View className="gap-4">
      <StepHeading
        icon={isEmail ? EnvelopeSimpleIcon : ChatCircleDotsIcon}
        title={t('code.title')}
        description={t(isEmail ? 'code.sentByEmail' : 'code.sentBySms', {
          contact: formatContact(delivery.contact),
        })}
      />
      <CodeInput value={code} onChangeText={changeCode} isInvalid={message !== null && !canRetry} />
      <View className="min-h-5 items-center">
        {submission.isPending ? (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
        ) : message ? (
          <Text role="alert" aria-live="assertive" color="danger" className="text-center">
            {message}
          </Text>
        ) : (
          <Text color="muted">{t('code.expiresIn', { time: formatCountdown(expirySeconds) })}</Text>
        )}
      </View>
      <View className="items-center gap-1">
        {canRetry ? (
          <Button size="small" label={t('common:retry')} onPress={() => changeCode(code)} />
        ) : (
          <Button
            variant="tonal"
            size="small"
            icon={ClipboardTextIcon}
            label={t('code.paste')}
            onPress={() => void pasteCode()}
          />
        )}
        <Button
          variant="text"
          size="small"
          label={
            resendSeconds > 0
              ? t('code.resendIn', { time: formatCountdown(resendSeconds) })
              : t('code.resend')
          }
          isDisabled={resendSeconds > 0}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      </View>
    </View>
  )
}
