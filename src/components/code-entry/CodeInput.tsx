import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { useTheme } from '@/theme'
import { Text } from '@/ui'

import { CODE_LENGTH } from './parseCode'

const cellStyles = tv({
  base: 'min-h-14 flex-1 items-center justify-center rounded-2xl border border-border bg-surface',
  variants: { isActive: { true: 'border-2 border-accent' }, isInvalid: { true: 'border-danger' } },
})

interface CodeInputProps {
  value: string
  onChangeText: (text: string) => void
  isInvalid: boolean
}

/** Six cells under one transparent input, so that paste and the system's autofill work. */
export function CodeInput({ value, onChangeText, isInvalid }: CodeInputProps): ReactElement {
  const { t } = useTranslation('pin')
  const { colorScheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={cellStyles({ isActive: isFocused && index === value.length, isInvalid })}
          >
            <Text className="font-bold text-[22px] leading-[28px]">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        caretHidden
        // iOS delivers no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-[16px] text-transparent opacity-[0.02] web:outline-none"
      />
    </View>
  )
}
