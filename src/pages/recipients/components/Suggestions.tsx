import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import { UserIcon } from 'phosphor-react-native/src/icons/User'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatContact } from '@/core/contact'
import { Chip, Text } from '@/ui'

import type { RecipientEditor } from '../useRecipientEditor'

interface SuggestionsProps {
  editor: RecipientEditor
  onAdd: (contact: string) => void
}

/** "Add me" and the recent recipients, each added with one tap. */
export function Suggestions({ editor, onAdd }: SuggestionsProps): ReactElement | null {
  const { t } = useTranslation('send')
  const { ownContact, suggestions } = editor
  if (!ownContact && suggestions.length === 0) return null

  return (
    <View className="gap-2">
      {ownContact ? (
        <Chip
          icon={UserIcon}
          label={t('recipients.addMe')}
          onPress={() => onAdd(ownContact)}
          className="self-start"
        />
      ) : null}
      {suggestions.length > 0 && (
        <Text variant="captionStrong" color="muted" className="px-1 pt-1">
          {t('recipients.recent')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map(({ contact, name }) => {
          const label = name ?? formatContact(contact)
          return (
            <Chip
              key={contact}
              icon={PlusIcon}
              label={label}
              accessibilityLabel={t('recipients.addPerson', { name: label })}
              onPress={() => onAdd(contact)}
            />
          )
        })}
      </View>
    </View>
  )
}
