import { useNavigation } from '@react-navigation/native'
import { PenNibIcon } from 'phosphor-react-native/src/icons/PenNib'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { DocumentListQuery } from '@/api/documents'
import type { DocumentSummary } from '@/api/types'
import { useOfflineReason } from '@/components/useOfflineReason'
import { Button, IconButton, Screen, Text } from '@/ui'

import type { SigningSelection } from '../useSigningSelection'
import { useTabBackHandler } from '../useTabBackHandler'
import { DocumentList } from './DocumentList'

interface SelectionViewProps {
  query: DocumentListQuery
  documents: DocumentSummary[]
  selection: SigningSelection
}

/** Home while the user chooses documents for bulk signing. It lists the signable ones only. */
export function SelectionView({ query, documents, selection }: SelectionViewProps): ReactElement {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const { selectableIds, selectedIds } = selection
  const count = selectedIds.length
  const isAllSelected = count === selectableIds.length
  useTabBackHandler(selection.stop)

  function signSelected(): void {
    navigation.navigate('BulkSign', { documentIds: selectedIds })
    selection.stop()
  }

  return (
    <Screen
      isTabScreen
      isScrollable={false}
      contentClassName="gap-0 px-0"
      header={
        <View className="flex-row items-center gap-3 pb-3 pl-4 pr-1 pt-2">
          <IconButton icon={XIcon} label={t('selection.cancel')} onPress={selection.stop} />
          <Text role="heading" aria-live="polite" variant="subheading" className="flex-1">
            {t('selection.title', { count })}
          </Text>
          <Button
            variant="text"
            size="small"
            label={t(isAllSelected ? 'selection.clear' : 'selection.selectAll')}
            onPress={() => selection.select(isAllSelected ? [] : selectableIds)}
          />
        </View>
      }
      footer={
        <Button
          icon={PenNibIcon}
          label={count > 0 ? t('selection.sign', { count }) : t('selection.signNone')}
          disabledReason={offlineReason ?? (count === 0 ? t('selection.hint') : null)}
          onPress={signSelected}
        />
      }
    >
      <DocumentList
        query={query}
        documents={documents.filter(({ id }) => selectableIds.includes(id))}
        selection={selection}
      />
    </Screen>
  )
}
