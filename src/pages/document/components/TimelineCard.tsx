import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDocumentCommands } from '@/api/documentCommands'
import type { Document, Recipient } from '@/api/types'
import { ContactPromptSheet } from '@/components/ContactPromptSheet'
import { formatContact } from '@/core/contact'
import { getRecipientColor } from '@/theme'
import { Card, showToast, StepProgress, Text } from '@/ui'

import { TimelineStep } from './TimelineStep'

export function TimelineCard({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation('document')
  const commands = useDocumentCommands(document)
  const [editedRecipient, setEditedRecipient] = useState<Recipient | null>(null)
  const [isEditing, setIsEditing] = useState(false)
  const { recipients, sequence, completedStepCount, totalStepCount } = document

  async function correctContact({ id }: Recipient, contact: string): Promise<void> {
    await commands.correctContact(id, contact)
    showToast(t('correctContact.done'))
  }

  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="subheading">
          {t('timeline.title')}
        </Text>
        {totalStepCount > 0 && (
          <StepProgress completedCount={completedStepCount} totalCount={totalStepCount} />
        )}
      </View>
      {totalStepCount !== 1 && (
        <Text variant="caption" color="muted">
          {t(totalStepCount === 0 ? 'timeline.noRecipients' : `timeline.sequence.${sequence}`)}
        </Text>
      )}
      <View className={recipients.length > 0 ? 'mt-3' : undefined}>
        {recipients.map((recipient, index) => (
          <TimelineStep
            key={recipient.id}
            recipient={recipient}
            document={document}
            color={getRecipientColor(index)}
            isLast={index === recipients.length - 1}
            hasConnector={sequence === 'serial'}
            onCorrectContact={() => {
              setEditedRecipient(recipient)
              setIsEditing(true)
            }}
          />
        ))}
      </View>
      {editedRecipient && (
        <ContactPromptSheet
          key={editedRecipient.id}
          isOpen={isEditing}
          onClose={() => setIsEditing(false)}
          title={t('correctContact.title')}
          message={t('correctContact.message', { contact: formatContact(editedRecipient.contact) })}
          confirmLabel={t('correctContact.confirm')}
          initialText={formatContact(editedRecipient.contact)}
          onSubmit={(contact) => correctContact(editedRecipient, contact)}
        />
      )}
    </Card>
  )
}
