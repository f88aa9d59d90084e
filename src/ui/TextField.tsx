import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import { type ReactElement, type ReactNode, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { formatWithMask, type Mask } from 'react-native-mask-input'
import { tv } from 'tailwind-variants'

import { MAX_FONT_SCALE, useTheme } from '@/theme'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'
import { useAlertAnnouncement } from './useAlertAnnouncement'

const textFieldStyles = tv({
  slots: {
    container: 'gap-2',
    frame:
      'min-h-14 flex-row items-center gap-2.5 rounded-2xl border border-border bg-surface pl-4',
    // A line height would move the text of an iOS input off its center.
    input:
      'min-w-0 flex-1 py-3.5 font-normal text-[16px] text-foreground web:outline-none web:placeholder-shown:text-foreground-muted',
  },
  variants: {
    isFocused: { true: { frame: 'border-accent' } },
    isInvalid: { true: { frame: 'border-danger' } },
    isMultiline: { true: { input: 'max-h-40 min-h-28' } },
    isCompact: { true: { input: 'min-h-0 web:h-[52px]' } },
    hasTrailing: { true: { frame: 'pr-1.5' }, false: { frame: 'pr-4' } },
  },
})

export type TextFieldProps = Omit<TextInputProps, 'value' | 'onChangeText'> & {
  label: string
  value: string
  /** Receives the text with `mask` applied. */
  onChangeText: (text: string) => void
  error?: string | null
  /** Shown below the input while there is no `error`. */
  hint?: string | null
  mask?: Mask
  icon?: IconComponent
  trailing?: ReactNode
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean
  /** Starts a multiline input at the height of one line. */
  isCompact?: boolean
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  value,
  onChangeText,
  error,
  hint,
  mask,
  icon,
  trailing,
  isLabelHidden = false,
  isCompact = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  useAlertAnnouncement(error)
  const styles = textFieldStyles({
    isFocused,
    isInvalid: Boolean(error),
    isMultiline: inputProps.multiline,
    isCompact,
    hasTrailing: Boolean(trailing),
  })
  const applyMask = (text: string): string => formatWithMask({ text, mask }).masked

  return (
    <View className={styles.container({ className })}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View className={styles.frame()}>
        {icon && <Icon icon={icon} color="foregroundMuted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? undefined}
          value={applyMask(value)}
          onChangeText={(text) => onChangeText(applyMask(text))}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={colors.accent}
          placeholderTextColor={colors.foregroundMuted}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={styles.input()}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon
            icon={WarningCircleIcon}
            color="danger"
            size={16}
            weight="fill"
            className="mt-0.5"
          />
          <Text color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}
