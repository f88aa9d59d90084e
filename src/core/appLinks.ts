export type AppLink =
  | { type: 'invitation'; token: string }
  | { type: 'document'; documentId: string; accountId: string | null }
  | { type: 'verify' }

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}'
const APP_PATH = /^(?:https?:\/\/[^/]+\/|absah:\/\/)app\/([^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/i
const INVITATION_PATH = /^invitations\/([\w-]{1,128})$/
const DOCUMENT_PATH = new RegExp(`^documents/(${UUID})$`, 'i')
const ACCOUNT_PARAMETER = new RegExp(`(?:^|&)accountId=(${UUID})(?:&|$)`, 'i')

/** Parses `https://<host>/app/…` and `absah://app/…`. Returns null for any other URL. */
export function parseAppLink(url: string): AppLink | null {
  const [, path = '', query = ''] = APP_PATH.exec(url) ?? []
  if (path === 'verify') return { type: 'verify' }

  const token = INVITATION_PATH.exec(path)?.[1]
  if (token) return { type: 'invitation', token }

  const documentId = DOCUMENT_PATH.exec(path)?.[1]
  if (!documentId) return null
  return { type: 'document', documentId, accountId: ACCOUNT_PARAMETER.exec(query)?.[1] ?? null }
}
