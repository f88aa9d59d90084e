import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight'
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft'
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging'
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy'
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple'
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp'
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple'
import { PenNibIcon } from 'phosphor-react-native/src/icons/PenNib'
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit'
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork'
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa'
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer'
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash'
import { XIcon } from 'phosphor-react-native/src/icons/X'

import type { ActionAvailability, AllowedActions, Document } from '@/api/types'
import type { IconComponent } from '@/ui'

interface ActionDefinition {
  /** The entry of the server's `allowedActions` that governs the action. */
  permission: keyof AllowedActions
  icon: IconComponent
  isDestructive?: boolean
}

/** In the order of the menu. */
const definitions = {
  sign: { permission: 'sign', icon: PenNibIcon },
  approve: { permission: 'approve', icon: CheckIcon },
  return: { permission: 'return', icon: ArrowUUpLeftIcon },
  edit: { permission: 'edit', icon: PencilSimpleIcon },
  replaceFile: { permission: 'edit', icon: FileArrowUpIcon },
  rename: { permission: 'edit', icon: TextAaIcon },
  remind: { permission: 'remind', icon: BellRingingIcon },
  changeDeadline: { permission: 'setDeadline', icon: TimerIcon },
  download: { permission: 'downloadSigned', icon: DownloadSimpleIcon },
  share: { permission: 'downloadSigned', icon: ShareNetworkIcon },
  downloadAuditCertificate: { permission: 'downloadAuditCertificate', icon: CertificateIcon },
  duplicate: { permission: 'duplicate', icon: CopyIcon },
  move: { permission: 'move', icon: ArrowsLeftRightIcon },
  decline: { permission: 'decline', icon: XIcon, isDestructive: true },
  cancel: { permission: 'cancel', icon: ProhibitIcon, isDestructive: true },
  delete: { permission: 'delete', icon: TrashIcon, isDestructive: true },
} satisfies Record<string, ActionDefinition>

export type ActionName = keyof typeof definitions

export type DocumentAction = ActionDefinition & ActionAvailability & { name: ActionName }

interface ActionLayout {
  primary?: DocumentAction
  secondary?: DocumentAction
  menu: DocumentAction[]
}

/** The primary and secondary footer buttons. The first entry whose primary applies is shown. */
function listFooterCandidates({ state, allowedActions }: Document): [ActionName, ActionName?][] {
  if (state === 'completed') return [['download', 'share']]
  // One person can be both a reviewer and a signer.
  if (allowedActions.approve?.isAllowed) return [['approve', 'return']]
  // A sender who signs later can only remind until then.
  const ownStep = allowedActions.sign ?? allowedActions.approve
  if (allowedActions.remind && ownStep?.reasonCode === 'not_your_turn') return [['remind']]
  if (state === 'in_progress') return [['sign', 'decline'], ['approve', 'return'], ['remind']]
  return [['edit', 'replaceFile'], ['duplicate']]
}

/** Divides the actions that the server says apply to `document` between the footer and the menu. */
export function layOutActions(document: Document): ActionLayout {
  const actions = (Object.keys(definitions) as ActionName[]).flatMap((name): DocumentAction[] => {
    const availability = document.allowedActions[definitions[name].permission]
    return availability ? [{ name, ...definitions[name], ...availability }] : []
  })
  const findAction = (name?: ActionName): DocumentAction | undefined =>
    actions.find((action) => action.name === name)

  const footerNames = listFooterCandidates(document).find(([name]) => findAction(name)) ?? []
  const [primary, secondary] = footerNames.map(findAction)
  return {
    primary,
    secondary,
    menu: actions.filter((action) => action !== primary && action !== secondary),
  }
}
