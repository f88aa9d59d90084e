import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow, Sheet } from '@/ui'

import type { DocumentAction } from '../actionLayout'
import type { DocumentActions } from '../useDocumentActions'

interface ActionMenuSheetProps {
  menu: DocumentAction[]
  actions: DocumentActions
}

export function ActionMenuSheet({ menu, actions }: ActionMenuSheetProps): ReactElement {
  const { t } = useTranslation('document')
  return (
    <Sheet
      isOpen={actions.openSheet === 'menu'}
      onClose={() => actions.setOpenSheet(null)}
      title={t('moreActions')}
    >
      <View>
        {menu.map((action) => {
          const reason = actions.getDisabledReason(action)
          return (
            <ListRow
              key={action.name}
              icon={action.icon}
              title={t(`actions.${action.name}`)}
              description={reason}
              trailing={null}
              isDestructive={action.isDestructive}
              isDisabled={reason !== null}
              isLoading={actions.pendingAction === action.name}
              onPress={() => actions.runAction(action.name)}
            />
          )
        })}
      </View>
    </Sheet>
  )
}
