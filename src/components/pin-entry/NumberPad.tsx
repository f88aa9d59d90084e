import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace'
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon, Text } from '@/ui'

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
]
const MIN_KEY_HEIGHT = 48
const MAX_KEY_HEIGHT = 68
const KEY_HEIGHT_FRACTION = 0.08

const keyStyles = tv({
  base: 'flex-1 items-center justify-center rounded-3xl active:bg-accent-subtle',
  variants: { isDigit: { true: 'bg-surface' } },
})

interface KeyProps {
  label: string
  isDigit?: boolean
  onPress: () => void
  children: ReactNode
}

function Key({ label, isDigit = false, onPress, children }: KeyProps): ReactElement {
  const { height } = useWindowDimensions()
  const minHeight = Math.min(MAX_KEY_HEIGHT, Math.max(MIN_KEY_HEIGHT, height * KEY_HEIGHT_FRACTION))
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={keyStyles({ isDigit })}
      style={{ minHeight }}
    >
      {children}
    </Pressable>
  )
}

interface NumberPadProps {
  onDigit: (digit: string) => void
  onDelete: () => void
  onBiometricsPress?: () => void
}

export function NumberPad({ onDigit, onDelete, onBiometricsPress }: NumberPadProps): ReactElement {
  const { t } = useTranslation('pin')

  const renderDigit = (digit: string): ReactElement => (
    <Key key={digit} label={digit} isDigit onPress={() => onDigit(digit)}>
      <Text className="font-semibold text-[26px] leading-[34px]">{digit}</Text>
    </Key>
  )

  return (
    <View className="gap-2.5">
      {DIGIT_ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-2.5">
          {row.map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-2.5">
        {onBiometricsPress ? (
          <Key label={t('entry.useBiometrics')} onPress={onBiometricsPress}>
            <Icon icon={FingerprintIcon} size={28} />
          </Key>
        ) : (
          <View className="flex-1" />
        )}
        {renderDigit('0')}
        <Key label={t('entry.deleteDigit')} onPress={onDelete}>
          <Icon icon={BackspaceIcon} size={28} />
        </Key>
      </View>
    </View>
  )
}
