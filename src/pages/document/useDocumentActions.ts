import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDocumentCommands } from '@/api/documentCommands'
import type { Document } from '@/api/types'
import { resumeDraft } from '@/components/document-status/resumeDraft'
import { useOfflineReason } from '@/components/useOfflineReason'
import { useErrorMessage } from '@/core/errors'
import type { RootNavigation } from '@/core/routeTypes'
import { useAdapters } from '@/dependencies'
import { showToast } from '@/ui'

import type { ActionName, DocumentAction } from './actionLayout'
import { type EvidenceExport, useEvidenceExport } from './useEvidenceExport'

export type SheetName = ActionName | 'menu'

export interface DocumentActions {
  evidence: EvidenceExport
  openSheet: SheetName | null
  setOpenSheet(name: SheetName | null): void
  /** The action whose request is running. */
  pendingAction: ActionName | null
  /** Returns "Needs connection" or the server's reason; null when `action` can run. */
  getDisabledReason(action: DocumentAction): string | null
  /** Runs the action, or opens the screen or sheet that it needs. */
  runAction(name: ActionName): void
}

export function useDocumentActions(document: Document): DocumentActions {
  const { t } = useTranslation('document')
  const navigation = useNavigation<RootNavigation>()
  const { device } = useAdapters()
  const getErrorMessage = useErrorMessage()
  const offlineReason = useOfflineReason()
  const commands = useDocumentCommands(document)
  const evidence = useEvidenceExport(document)
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null)
  // It changes after a success only, so a retry after a timeout creates no second copy.
  const [nextDraftId, setNextDraftId] = useState(() => device.createUuid())

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(name: 'remind' | 'duplicate') {
      if (name === 'remind') return commands.remindRecipients()
      const draft = await commands.duplicateDocument(nextDraftId)
      setNextDraftId(device.createUuid())
      navigation.push('DocumentDetail', { documentId: draft.id })
      return draft
    },
    onSuccess: (_, name) => showToast(t(`${name}.done`)),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
    onSettled: () => setOpenSheet(null),
  })

  function runAction(name: ActionName): void {
    if (name === 'remind' || name === 'duplicate') return mutate(name)
    setOpenSheet(null)
    switch (name) {
      case 'sign':
        return navigation.navigate('Sign', { documentId: document.id })
      case 'edit':
        return resumeDraft(navigation, document)
      case 'replaceFile':
        return navigation.navigate('NewDocument', { replaceDocumentId: document.id })
      case 'download':
        return void evidence.exportFile('signed', 'save')
      case 'share':
        return void evidence.exportFile('signed', 'share')
      case 'downloadAuditCertificate':
        return void evidence.exportFile('audit', 'save')
      default:
        return setOpenSheet(name)
    }
  }

  function getDisabledReason({ permission, reason }: DocumentAction): string | null {
    if (!offlineReason) return reason
    const isAvailableOffline =
      (permission === 'downloadSigned' && evidence.isCached('signed')) ||
      (permission === 'downloadAuditCertificate' && evidence.isCached('audit'))
    return isAvailableOffline ? reason : offlineReason
  }

  return {
    evidence,
    openSheet,
    setOpenSheet,
    pendingAction: isPending ? variables : null,
    getDisabledReason,
    runAction,
  }
}
