import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown'
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp'
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye'
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple'
import { SignatureIcon } from 'phosphor-react-native/src/icons/Signature'
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatContact } from '@/core/contact'
import { Banner, ChoiceRow, Divider, ListRow, Sheet } from '@/ui'

import type { RecipientEditor, RecipientEntry } from '../useRecipientEditor'

const ROLES = [
  { role: 'signer', icon: SignatureIcon },
  { role: 'reviewer', icon: EyeIcon },
] as const

const MOVES = [
  { label: 'recipients.moveUp', icon: ArrowUpIcon, delta: -1 },
  { label: 'recipients.moveDown', icon: ArrowDownIcon, delta: 1 },
] as const

interface RecipientSheetProps {
  entry: RecipientEntry
  editor: RecipientEditor
  onChangeContact: () => void
  onClose: () => void
}

/** A recipient's role, contact and removal, and the alternative to dragging their row. */
export function RecipientSheet({
  entry,
  editor,
  onChangeContact,
  onClose,
}: RecipientSheetProps): ReactElement {
  const { t } = useTranslation('send')
  const index = editor.entries.indexOf(entry)
  const moves = MOVES.filter(
    ({ delta }) => editor.sequence === 'serial' && editor.entries[index + delta],
  )
  const closeAfter = (edit: () => void) => (): void => {
    edit()
    onClose()
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={entry.displayName}
      description={entry.name ? formatContact(entry.contact) : undefined}
    >
      {entry.fieldCount > 0 && (
        <Banner
          tone="warning"
          message={t('recipients.fieldLossWarning', { count: entry.fieldCount })}
        />
      )}
      <View role="radiogroup" aria-label={t('recipients.roleLabel')} className="gap-1">
        {ROLES.map(({ role, icon }) => (
          <ChoiceRow
            key={role}
            icon={icon}
            title={t(`recipients.roles.${role}`)}
            description={t(`recipients.roleDescriptions.${role}`)}
            isSelected={role === entry.role}
            onPress={closeAfter(() => editor.setRole(index, role))}
          />
        ))}
      </View>
      <Divider />
      <View className="px-3">
        {!entry.isMe && (
          <ListRow
            icon={PencilSimpleIcon}
            title={t('recipients.changeContact')}
            trailing={null}
            onPress={closeAfter(onChangeContact)}
          />
        )}
        {moves.map(({ label, icon, delta }) => (
          <ListRow
            key={label}
            icon={icon}
            title={t(label)}
            trailing={null}
            onPress={closeAfter(() => editor.moveEntry(index, index + delta))}
          />
        ))}
        <ListRow
          icon={TrashIcon}
          title={t('recipients.remove')}
          isDestructive
          trailing={null}
          onPress={closeAfter(() => editor.removeEntry(index))}
        />
      </View>
    </Sheet>
  )
}
