import type { Document, Field } from '@/api/types'

/** Returns the fields that the user's next signature fills, in reading order. */
export function findOwnFields(document: Document): Field[] {
  const pendingIds = document.recipients
    .filter(({ isMe, state }) => isMe && state === 'pending')
    .map(({ id }) => id)
  return document.fields
    .filter((field) => pendingIds.includes(field.recipientId))
    .sort((first, second) => first.page - second.page || first.y - second.y || first.x - second.x)
}
