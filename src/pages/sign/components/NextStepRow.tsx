import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Document } from '@/api/types'
import { useRecipientAppearance } from '@/components/page-viewer/useRecipientAppearance'
import { Avatar, IconTile, ListRow } from '@/ui'

/** Who acts next on `document`, or that it is completed. */
export function NextStepRow({ document }: { document: Document }): ReactElement | null {
  const { t } = useTranslation('sign')
  const getAppearance = useRecipientAppearance(document)
  const pendingRecipients = document.recipients.filter(({ state }) => state === 'pending')
  const [nextRecipient] = pendingRecipients

  if (document.state === 'completed') {
    return (
      <ListRow
        leading={<IconTile icon={SealCheckIcon} tone="success" size="small" />}
        title={t('success.completed')}
        description={t('success.completedMessage')}
      />
    )
  }
  if (pendingRecipients.length > 1) {
    return (
      <ListRow
        leading={<IconTile icon={UsersThreeIcon} size="small" />}
        title={t('success.waitingForMany', { recipientCount: pendingRecipients.length })}
        description={t('success.askedMany')}
      />
    )
  }
  if (!nextRecipient) return null

  const { name, color } = getAppearance(nextRecipient.id)
  return (
    <ListRow
      leading={
        <Avatar name={nextRecipient.name ?? nextRecipient.contact} color={color} size={36} />
      }
      title={nextRecipient.isMe ? t('success.youAreNext') : t('success.nextPerson', { name })}
      description={nextRecipient.isMe ? null : t(`success.asked.${nextRecipient.role}`)}
    />
  )
}
