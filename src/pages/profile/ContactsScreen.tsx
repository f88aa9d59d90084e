import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile'
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple'
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash'
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useMeQuery } from '@/api/me'
import { useProfileCommands } from '@/api/profile'
import type { ContactEntry } from '@/api/types'
import { useOfflineReason } from '@/components/useOfflineReason'
import { formatContact } from '@/core/contact'
import type { ScreenProps } from '@/core/routeTypes'
import {
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  IconTile,
  Screen,
  showToast,
  StatusChip,
  Text,
} from '@/ui'

import { PinStep } from './components/PinStep'

interface Removal {
  contact: string
  isConfirmed: boolean
}

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>): ReactElement {
  const { t } = useTranslation('profile')
  const commands = useProfileCommands()
  const offlineReason = useOfflineReason()
  const contacts = useMeQuery().data?.contacts ?? []
  const [removal, setRemoval] = useState<Removal | null>(null)
  const verifiedCount = contacts.filter((entry) => entry.isVerified).length
  const removedContact = formatContact(removal?.contact ?? '')

  if (removal?.isConfirmed) {
    const removeContact = async (pin: string): Promise<void> => {
      await commands.removeContact(removal.contact, pin)
      showToast(t('contacts.removed'))
      setRemoval(null)
    }
    return (
      <PinStep
        title={t('contacts.title')}
        description={t('contacts.pinDescription', { contact: removedContact })}
        onSubmit={removeContact}
        onBack={() => setRemoval(null)}
      />
    )
  }

  return (
    <Screen
      title={t('contacts.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon={PlusIcon}
          label={t('contacts.add')}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('AddContact')}
        />
      }
    >
      <Text color="muted" className="px-1">
        {t('contacts.description')}
      </Text>
      {contacts.map((entry) => (
        <ContactCard
          key={entry.contact}
          entry={entry}
          onVerify={() => navigation.navigate('AddContact', { contact: entry.contact })}
          onRemove={
            entry.isVerified && verifiedCount === 1
              ? null
              : () => setRemoval({ contact: entry.contact, isConfirmed: false })
          }
        />
      ))}
      <ConfirmSheet
        isDestructive
        isOpen={removal !== null}
        onClose={() => setRemoval(null)}
        title={t('contacts.removeTitle', { contact: removedContact })}
        message={t('contacts.removeMessage')}
        confirmLabel={t('contacts.remove')}
        disabledReason={offlineReason}
        onConfirm={() => setRemoval(removal && { ...removal, isConfirmed: true })}
      />
    </Screen>
  )
}

interface ContactCardProps {
  entry: ContactEntry
  onVerify: () => void
  /** Null for the only verified contact, without which the user could not sign in. */
  onRemove: (() => void) | null
}

function ContactCard({ entry, onVerify, onRemove }: ContactCardProps): ReactElement {
  const { t } = useTranslation('profile')
  const contact = formatContact(entry.contact)
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={entry.channel === 'email' ? EnvelopeSimpleIcon : DeviceMobileIcon}
          size="small"
        />
        <Text variant="label" className="flex-1">
          {contact}
        </Text>
      </View>
      <View className="-my-1 min-h-11 flex-row items-center justify-between gap-3">
        {entry.isVerified ? (
          <StatusChip icon={CheckIcon} tone="success" label={t('contacts.verified')} />
        ) : (
          <StatusChip icon={WarningIcon} tone="warning" label={t('contacts.unverified')} />
        )}
        {onRemove && (
          <IconButton
            variant="plain"
            icon={TrashIcon}
            label={t('contacts.removeLabel', { contact })}
            onPress={onRemove}
          />
        )}
      </View>
      {!entry.isVerified && (
        <Button variant="tonal" size="medium" label={t('contacts.verify')} onPress={onVerify} />
      )}
    </Card>
  )
}
