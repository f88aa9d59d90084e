import { useNavigation } from '@react-navigation/native'
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { hasErrorCode } from '@/core/errors'
import { formatCountdown } from '@/core/formatting'
import { useCountdown } from '@/core/useCountdown'
import { useSession } from '@/dependencies'
import { Button, IconTile, Text } from '@/ui'

import { PinPad, type PinPadProps } from './PinPad'

type PinEntryProps = Omit<PinPadProps, 'title' | 'action'> & { title?: string }

/**
 * Asks for the user's PIN, with a link to Forgot PIN. When `onSubmit` rejects with `pin_locked`,
 * and during any known lockout, a countdown replaces the pad.
 */
export function PinEntry({ title, onSubmit, ...padProps }: PinEntryProps): ReactElement {
  const { t } = useTranslation('pin')
  const navigation = useNavigation()
  const setPinLockout = useSession((state) => state.setPinLockout)
  const lockedSeconds = useCountdown(useSession((state) => state.signingLockedUntil))

  async function submitPin(pin: string): Promise<void> {
    try {
      await onSubmit(pin)
    } catch (error) {
      if (hasErrorCode(error, 'pin_locked')) setPinLockout(error.details.retryAfterSeconds ?? null)
      throw error
    }
  }

  const forgotLink = (
    <Button
      variant="text"
      size="small"
      label={t('entry.forgot')}
      onPress={() => navigation.navigate('ForgotPin')}
    />
  )

  if (lockedSeconds === 0) {
    return (
      <PinPad
        {...padProps}
        title={title ?? t('entry.title')}
        onSubmit={submitPin}
        action={forgotLink}
      />
    )
  }
  return (
    <View className="grow items-center justify-center gap-2 px-2 pb-16">
      <IconTile icon={TimerIcon} tone="danger" size="large" className="mb-3" />
      <Text variant="heading" aria-live="assertive" className="text-center">
        {t('entry.lockedTitle')}
      </Text>
      <Text color="muted" className="text-center">
        {t('entry.lockedDescription')}
      </Text>
      <View className="my-3 min-w-48 items-center rounded-3xl bg-surface px-8 py-4">
        <Text
          role="timer"
          className="font-bold text-[44px] leading-[56px]"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatCountdown(lockedSeconds)}
        </Text>
      </View>
      {forgotLink}
    </View>
  )
}
