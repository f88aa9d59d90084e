import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from './Banner'
import { Button } from './Button'
import { Sheet, type SheetProps } from './Sheet'

type ConfirmSheetProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> & {
  /** The consequence of confirming. */
  message?: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  isDestructive?: boolean
  isLoading?: boolean
  disabledReason?: string | null
  /** Why the last attempt failed. */
  error?: string | null
  /** Inputs and warnings, shown above the buttons. */
  children?: ReactNode
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  disabledReason,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('ui')
  return (
    <Sheet {...sheetProps} description={message}>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
      <View className="mt-1 gap-2">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          isLoading={isLoading}
          disabledReason={disabledReason}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('cancel')}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  )
}
