import { useNavigation } from '@react-navigation/native'
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks'
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { listDocuments, useDocumentListQuery, useFilterCounts } from '@/api/documents'
import type { DocumentFilter } from '@/api/types'
import { IdentityBanner } from '@/components/IdentityBanner'
import { useSession } from '@/dependencies'
import { AccountSwitcher } from '@/pages/accounts/AccountSwitcher'
import { Button, IconButton, Screen, Text } from '@/ui'

import { DocumentList } from './components/DocumentList'
import { FilterChips } from './components/FilterChips'
import { FilterEmptyState } from './components/FilterEmptyState'
import { NewDocumentButton } from './components/NewDocumentButton'
import { SearchView } from './components/SearchView'
import { SelectionView } from './components/SelectionView'
import { findNonEmptyFilter } from './filters'
import { useSigningSelection } from './useSigningSelection'

export function HomeScreen(): ReactElement {
  const activeAccountId = useSession((state) => state.activeAccountId)
  // The key discards the filter, the selection and the recycled cards of the previous account.
  return <AccountHome key={activeAccountId} />
}

function AccountHome(): ReactElement {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const [filter, setFilter] = useState<DocumentFilter>('need_action')
  const [isSearching, setIsSearching] = useState(false)
  const query = useDocumentListQuery({ filter })
  const counts = useFilterCounts()
  const documents = listDocuments(query)
  const selection = useSigningSelection(documents)

  if (isSearching) return <SearchView onClose={() => setIsSearching(false)} />
  if (selection.isActive) {
    return <SelectionView query={query} documents={documents} selection={selection} />
  }

  const nonEmptyFilter = counts && findNonEmptyFilter(counts)
  const isAccountEmpty = query.data !== undefined && documents.length === 0 && !nonEmptyFilter
  const createDocument = (): void => navigation.navigate('NewDocument')

  return (
    <Screen isTabScreen isScrollable={false} contentClassName="gap-0 px-0">
      <View className="flex-row items-center justify-between gap-3 px-4 pt-2">
        <AccountSwitcher
          onOpenMembers={(accountId) => navigation.navigate('OrganisationMembers', { accountId })}
        />
        <IconButton
          icon={MagnifyingGlassIcon}
          label={t('search.open')}
          onPress={() => setIsSearching(true)}
        />
      </View>
      <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between pl-4 pr-1">
        <Text variant="title">{t('title')}</Text>
        {selection.selectableIds.length > 1 && (
          <Button
            variant="text"
            size="small"
            icon={ChecksIcon}
            label={t('selection.start')}
            accessibilityLabel={t('selection.startLabel')}
            onPress={() => selection.select([])}
          />
        )}
      </View>
      <FilterChips value={filter} counts={counts} onChange={setFilter} />
      <DocumentList
        key={filter}
        query={query}
        documents={documents}
        selection={selection}
        banner={<IdentityBanner className="mb-2.5" />}
        emptyState={
          <FilterEmptyState
            filter={filter}
            nonEmptyFilter={nonEmptyFilter}
            onSelectFilter={setFilter}
            onCreate={createDocument}
          />
        }
      />
      {!isAccountEmpty && <NewDocumentButton onPress={createDocument} />}
    </Screen>
  )
}
