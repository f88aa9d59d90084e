import { useTranslation } from 'react-i18next'

import {
  type RecipientList,
  useRecentRecipientsQuery,
  useSaveRecipientsMutation,
} from '@/api/drafts'
import { useMeQuery } from '@/api/me'
import type { Document, RecentRecipient, RecipientRole, Sequence } from '@/api/types'
import { formatContact, parseContactList } from '@/core/contact'
import { useErrorMessage } from '@/core/errors'
import { getRecipientColor } from '@/theme'
import { showToast } from '@/ui'

import { moveItem } from './moveItem'

const MAX_RECIPIENT_COUNT = 50
const MAX_SUGGESTION_COUNT = 8

type ListedRecipient = RecipientList['recipients'][number]

export interface RecipientEntry {
  contact: string
  role: RecipientRole
  /** The person's name, where the server has disclosed it. */
  name: string | null
  /** "You", the name, or else the contact. */
  displayName: string
  isMe: boolean
  color: string
  fieldCount: number
}

export interface RecipientEditor {
  sequence: Sequence
  entries: RecipientEntry[]
  /** The user's own verified contact, while they are not a recipient. */
  ownContact: string | undefined
  /** Recent recipients who are not on the list. */
  suggestions: RecentRecipient[]
  /** Adds each contact of `input` as a signer. Resolves to the text of a refusal, or to null. */
  addContacts: (input: string) => Promise<string | null>
  /** Gives the role, position and fields of an entry to `contact`. Rejects when saving fails. */
  changeContact: (index: number, contact: string) => Promise<void>
  setSequence: (sequence: Sequence) => void
  setRole: (index: number, role: RecipientRole) => void
  moveEntry: (fromIndex: number, toIndex: number) => void
  removeEntry: (index: number) => void
  /** Resolves to whether the server has the list that is shown. */
  waitUntilSaved: () => Promise<boolean>
}

/** Edits the recipients of a draft. An edit shows at once, and is undone if saving it fails. */
export function useRecipientEditor(document: Document): RecipientEditor {
  const { t } = useTranslation(['send', 'common'])
  const getErrorMessage = useErrorMessage()
  const me = useMeQuery().data
  const recentRecipients = useRecentRecipientsQuery().data ?? []
  const saveRecipients = useSaveRecipientsMutation(document)

  const savedList: RecipientList = {
    sequence: document.sequence,
    recipients: document.recipients.map(({ contact, role }) => ({ contact, role })),
  }
  const list = saveRecipients.isPending ? saveRecipients.variables : savedList
  const ownContacts = (me?.contacts ?? [])
    .filter(({ isVerified }) => isVerified)
    .map(({ contact }) => contact)

  const entries = list.recipients.map(({ contact, role }, index): RecipientEntry => {
    const saved = document.recipients.find((recipient) => recipient.contact === contact)
    const recent = recentRecipients.find((recipient) => recipient.contact === contact)
    const isMe = ownContacts.includes(contact)
    const name = (isMe ? me?.name : (saved?.name ?? recent?.name)) ?? null
    return {
      contact,
      role,
      name,
      displayName: isMe ? t('common:you') : (name ?? formatContact(contact)),
      isMe,
      color: getRecipientColor(index),
      fieldCount: document.fields.filter((field) => field.recipientId === saved?.id).length,
    }
  })
  const findEntry = (contact: string): RecipientEntry | undefined =>
    entries.find((entry) => entry.contact === contact)

  const editRecipient = (index: number, change: Partial<ListedRecipient>): ListedRecipient[] =>
    list.recipients.map((recipient, recipientIndex) =>
      recipientIndex === index ? { ...recipient, ...change } : recipient,
    )

  async function saveChange(change: Partial<RecipientList>): Promise<boolean> {
    try {
      await saveRecipients.mutateAsync({ ...list, ...change })
      return true
    } catch (error) {
      showToast(t('recipients.notSaved', { reason: getErrorMessage(error) }), 'danger')
      return false
    }
  }

  return {
    sequence: list.sequence,
    entries,
    ownContact: entries.some(({ isMe }) => isMe) ? undefined : ownContacts[0],
    suggestions: recentRecipients
      .filter(({ contact }) => !findEntry(contact) && !ownContacts.includes(contact))
      .slice(0, MAX_SUGGESTION_COUNT),

    async addContacts(input) {
      const contacts = parseContactList(input)
      if (!contacts) return t('recipients.invalidContact')
      const duplicate = contacts.map(findEntry).find(Boolean)
      if (duplicate) {
        const name = formatContact(duplicate.contact)
        return t('recipients.duplicate', {
          name: duplicate.name ? `${duplicate.name} (${name})` : name,
        })
      }
      if (entries.length + contacts.length > MAX_RECIPIENT_COUNT) {
        return t('recipients.limitReached', { maxCount: MAX_RECIPIENT_COUNT })
      }
      const signers = contacts.map((contact) => ({ contact, role: 'signer' as const }))
      return saveRecipients
        .mutateAsync({ ...list, recipients: [...list.recipients, ...signers] })
        .then(() => null, getErrorMessage)
    },
    async changeContact(index, contact) {
      const previousContact = list.recipients[index]?.contact
      const recipients = editRecipient(index, { contact, previousContact })
      await saveRecipients.mutateAsync({ ...list, recipients })
    },
    setSequence: (sequence) => void saveChange({ sequence }),
    setRole: (index, role) => void saveChange({ recipients: editRecipient(index, { role }) }),
    moveEntry: (fromIndex, toIndex) =>
      void saveChange({ recipients: moveItem(list.recipients, fromIndex, toIndex) }),
    removeEntry: (index) =>
      void saveChange({
        recipients: list.recipients.filter((_, recipientIndex) => recipientIndex !== index),
      }),
    // Requests for a draft run in order, so this one settles after those that are pending.
    waitUntilSaved: async () => !saveRecipients.isPending || saveChange({}),
  }
}
