import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers'
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ContactPromptSheet } from '@/components/ContactPromptSheet'
import { formatContact } from '@/core/contact'
import { Card, IconTile, SegmentedControl, Text } from '@/ui'

import type { RecipientEditor } from '../useRecipientEditor'
import { RecipientRow, useRecipientRowHeight } from './RecipientRow'
import { RecipientSheet } from './RecipientSheet'
import { SortableList } from './SortableList'

/** The sequence toggle and the recipients' rows, with the sheet of one recipient's options. */
export function RecipientList({ editor }: { editor: RecipientEditor }): ReactElement {
  const { t } = useTranslation('send')
  const rowHeight = useRecipientRowHeight()
  const [openContact, setOpenContact] = useState<string | null>(null)
  const [editedEntry, setEditedEntry] = useState<{ index: number; contact: string } | null>(null)
  const openEntry = editor.entries.find(({ contact }) => contact === openContact)

  return (
    <>
      <SegmentedControl
        label={t('recipients.sequenceLabel')}
        options={[
          { value: 'serial', label: t('recipients.sequences.serial'), icon: ListNumbersIcon },
          { value: 'parallel', label: t('recipients.sequences.parallel'), icon: UsersThreeIcon },
        ]}
        value={editor.sequence}
        onChange={editor.setSequence}
      />
      <Text color="muted" className="px-1">
        {t(`recipients.sequenceHints.${editor.sequence}`)}
        {editor.sequence === 'serial' &&
          editor.entries.length > 1 &&
          ` ${t('recipients.dragHint')}`}
      </Text>
      {editor.entries.length === 0 ? (
        <Card className="flex-row items-center gap-3">
          <IconTile icon={UsersThreeIcon} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{t('recipients.emptyTitle')}</Text>
            <Text variant="caption" color="muted">
              {t('recipients.emptyMessage')}
            </Text>
          </View>
        </Card>
      ) : (
        <SortableList
          items={editor.entries}
          rowHeight={rowHeight}
          getKey={(entry) => entry.contact}
          onMove={editor.moveEntry}
          renderRow={(entry, index, dragGesture) => (
            <RecipientRow
              entry={entry}
              order={editor.sequence === 'serial' ? { position: index + 1, dragGesture } : null}
              onOpenOptions={() => setOpenContact(entry.contact)}
            />
          )}
        />
      )}
      {openEntry && (
        <RecipientSheet
          entry={openEntry}
          editor={editor}
          onChangeContact={() =>
            setEditedEntry({ index: editor.entries.indexOf(openEntry), contact: openEntry.contact })
          }
          onClose={() => setOpenContact(null)}
        />
      )}
      {editedEntry && (
        <ContactPromptSheet
          isOpen
          onClose={() => setEditedEntry(null)}
          title={t('recipients.changeContact')}
          message={t('recipients.changeContactMessage')}
          confirmLabel={t('recipients.saveContact')}
          initialText={formatContact(editedEntry.contact)}
          onSubmit={(contact) => editor.changeContact(editedEntry.index, contact)}
        />
      )}
    </>
  )
}
