import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Button } from './Button'
import { ProgressBar } from './ProgressBar'
import { Text } from './Text'

const transferStyles = tv({ base: 'min-h-14 flex-row items-center gap-3' })

type TransferProgressProps = {
  label: string
  /** From 0 to 1. */
  fraction: number
  onCancel: () => void
  className?: string
}

/** The progress of an upload or a download, with its cancel button. */
export function TransferProgress({
  label,
  fraction,
  onCancel,
  className,
}: TransferProgressProps): ReactElement {
  const { t } = useTranslation('ui')
  return (
    <View className={transferStyles({ className })}>
      <View className="flex-1 gap-2">
        <View className="flex-row justify-between gap-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          <Text color="muted">{`${Math.round(fraction * 100)}%`}</Text>
        </View>
        <ProgressBar fraction={fraction} label={label} />
      </View>
      <Button variant="secondary" size="small" label={t('cancel')} onPress={onCancel} />
    </View>
  )
}
