import { useTranslation } from 'react-i18next'

import type { Document } from '@/api/types'
import { formatContact } from '@/core/contact'
import { getRecipientColor } from '@/theme'

export interface RecipientAppearance {
  /** "You", the person's name, or else their contact. */
  name: string
  color: string
}

/** Returns a function that gives the name and color of a recipient of `document`, by id. */
export function useRecipientAppearance(
  document: Document,
): (recipientId: string) => RecipientAppearance {
  const { t } = useTranslation('common')
  return (recipientId) => {
    const index = document.recipients.findIndex(({ id }) => id === recipientId)
    const recipient = document.recipients[index]
    return {
      name: recipient?.isMe
        ? t('you')
        : (recipient?.name ?? formatContact(recipient?.contact ?? '')),
      color: getRecipientColor(index),
    }
  }
}
