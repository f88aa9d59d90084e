import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft'
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { listDocuments, useDocumentListQuery } from '@/api/documents'
import { EmptyState, IconButton, Screen, TextField } from '@/ui'

import { useDebouncedValue } from '../useDebouncedValue'
import { useTabBackHandler } from '../useTabBackHandler'
import { DocumentList } from './DocumentList'

const SEARCH_DELAY_MS = 250

/** Home while the user searches the account. An empty text lists the newest documents. */
export function SearchView({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('home')
  const [text, setText] = useState('')
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS)
  const query = useDocumentListQuery({ query: searchText })
  useTabBackHandler(onClose)

  return (
    <Screen
      isTabScreen
      isScrollable={false}
      contentClassName="gap-0 px-0"
      header={
        <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
          <IconButton icon={CaretLeftIcon} label={t('search.close')} onPress={onClose} />
          <TextField
            isLabelHidden
            autoFocus
            autoCorrect={false}
            enterKeyHint="search"
            icon={MagnifyingGlassIcon}
            label={t('search.open')}
            placeholder={t('search.placeholder')}
            value={text}
            onChangeText={setText}
            className="flex-1"
            trailing={
              text !== '' && (
                <IconButton
                  icon={XIcon}
                  variant="plain"
                  label={t('search.clear')}
                  onPress={() => setText('')}
                />
              )
            }
          />
        </View>
      }
    >
      <DocumentList
        query={query}
        documents={listDocuments(query)}
        emptyState={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t(searchText ? 'search.emptyTitle' : 'firstDocument.title')}
            message={searchText && t('search.emptyMessage', { query: searchText })}
          />
        }
      />
    </Screen>
  )
}
