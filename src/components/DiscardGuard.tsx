import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/ui'

const BACK_ACTION_TYPES = ['GO_BACK', 'POP', 'POP_TO']

interface DiscardGuardProps {
  /** True while going back would lose the user's input. */
  isEnabled: boolean
  title: string
  message: string
}

/** Asks before the user goes back by button or gesture. `replace` and `reset` pass through. */
export function DiscardGuard({ isEnabled, title, message }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation('viewer')
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action)
    else navigation.dispatch(action)
  })

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={title}
      message={message}
      confirmLabel={t('leave')}
      cancelLabel={t('stay')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null)
        if (blockedAction) navigation.dispatch(blockedAction)
      }}
    />
  )
}
