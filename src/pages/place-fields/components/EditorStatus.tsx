import { HandTapIcon } from 'phosphor-react-native/src/icons/HandTap'
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Document } from '@/api/types'
import { useRecipientAppearance } from '@/components/page-viewer/useRecipientAppearance'
import { toneTokens } from '@/theme'
import { Icon, Text } from '@/ui'

import { getMaxFieldCount, isCoveringSignature } from '../draftFields'
import type { FieldEditor } from '../useFieldEditor'

interface Status {
  tone: 'neutral' | 'warning' | 'danger'
  text: string
}

interface EditorStatusProps {
  document: Document
  editor: FieldEditor
  /** True once the user has pressed Send, so that a missing field counts as an error. */
  isValidated: boolean
  isSaveFailed: boolean
}

/** One line with the most urgent problem, or else what a tap on the page does. */
export function EditorStatus({
  document,
  editor,
  isValidated,
  isSaveFailed,
}: EditorStatusProps): ReactElement {
  const { t } = useTranslation('send')
  const getAppearance = useRecipientAppearance(document)
  const { activeSigner, signersWithoutSignature } = editor

  function getHint(): string {
    if (editor.activeType === 'date' && !editor.selectedField) return t('placeFields.hints.date')
    if (editor.selectedField && !editor.isAwaitingSignature) return t('placeFields.hints.selected')
    return activeSigner.isMe
      ? t('placeFields.hints.ownSignature')
      : t('placeFields.hints.signature', { name: getAppearance(activeSigner.id).name })
  }

  function getStatus(): Status {
    if (isValidated && signersWithoutSignature.length > 0) {
      const names = signersWithoutSignature.map(({ id }) => getAppearance(id).name).join(', ')
      return { tone: 'danger', text: t('placeFields.fieldRequired', { names }) }
    }
    if (isSaveFailed) return { tone: 'danger', text: t('placeFields.notSaved') }
    const coveringField = editor.fields.find((field) => isCoveringSignature(field, document))
    if (coveringField) {
      const { pageNumber } = coveringField
      return { tone: 'warning', text: t('placeFields.covering', { pageNumber }) }
    }
    if (editor.isAtLimit) {
      const maxCount = getMaxFieldCount(document)
      return { tone: 'warning', text: t('placeFields.limitReached', { maxCount }) }
    }
    return { tone: 'neutral', text: getHint() }
  }

  const { tone, text } = getStatus()
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row items-center gap-1.5 px-1 py-0.5"
    >
      <Icon
        icon={tone === 'neutral' ? HandTapIcon : WarningIcon}
        color={toneTokens[tone].foreground}
        size={16}
      />
      <Text
        variant="caption"
        color={tone}
        numberOfLines={tone === 'neutral' ? 1 : 3}
        className="flex-1 font-medium"
      >
        {text}
      </Text>
    </View>
  )
}
