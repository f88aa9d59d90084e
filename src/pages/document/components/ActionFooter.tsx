import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, DisabledReason } from '@/ui'

import type { DocumentAction } from '../actionLayout'
import type { DocumentActions } from '../useDocumentActions'

interface ActionFooterProps {
  primary: DocumentAction
  secondary: DocumentAction | undefined
  actions: DocumentActions
}

export function ActionFooter({ primary, secondary, actions }: ActionFooterProps): ReactElement {
  const { t } = useTranslation('document')
  const primaryReason = actions.getDisabledReason(primary)
  const secondaryReason = secondary && actions.getDisabledReason(secondary)
  const reason = primaryReason ?? secondaryReason

  return (
    <View className="gap-3">
      {reason ? <DisabledReason text={reason} /> : null}
      <View className="flex-row flex-wrap-reverse gap-2">
        {secondary && (
          <Button
            variant="secondary"
            label={t(`actions.${secondary.name}`)}
            isDisabled={Boolean(secondaryReason)}
            onPress={() => actions.runAction(secondary.name)}
            className="grow"
          />
        )}
        <Button
          icon={primary.icon}
          label={t(`actions.${primary.name}`)}
          isDisabled={Boolean(primaryReason)}
          isLoading={actions.pendingAction === primary.name}
          onPress={() => actions.runAction(primary.name)}
          className="max-w-full grow-[4]"
        />
      </View>
    </View>
  )
}
