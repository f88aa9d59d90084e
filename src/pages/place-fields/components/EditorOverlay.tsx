import { WarningIcon } from 'phosphor-react-native/src/icons/Warning'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import type { Document } from '@/api/types'
import { FIELD_ICONS, FieldPlaceholder } from '@/components/page-viewer/FieldPlaceholder'
import { convertToLayout, convertToPageFraction } from '@/components/page-viewer/geometry'
import type { PageLayout } from '@/components/page-viewer/pageOverlay'
import { useRecipientAppearance } from '@/components/page-viewer/useRecipientAppearance'

import { type DraftField, isCoveringSignature } from '../draftFields'
import type { FieldEditor } from '../useFieldEditor'
import { EditableField } from './EditableField'
import { ExistingSignatureMark } from './ExistingSignatureMark'

const MAX_TAP_DISTANCE = 10

interface EditorOverlayProps {
  document: Document
  page: PageLayout
  editor: FieldEditor
}

/** The fields of one page, over the marks of the signatures that the uploaded file already has. */
export function EditorOverlay({ document, page, editor }: EditorOverlayProps): ReactElement {
  const { t } = useTranslation(['send', 'viewer'])
  const getAppearance = useRecipientAppearance(document)
  const { pageNumber, layoutSize, isInteractive } = page
  const tap = Gesture.Tap()
    .withTestId(`page-tap-${pageNumber}`)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onEnd((event) => editor.handlePageTap(page, convertToPageFraction(event, layoutSize)))

  const renderField = (field: DraftField): ReactElement => {
    const { name, color } = getAppearance(field.recipientId)
    const layout = convertToLayout(field.bounds, layoutSize)
    const isSelected = isInteractive && field === editor.selectedField
    const typeName = t(`viewer:fieldTypes.${field.type}`)
    const placeholder = (
      <FieldPlaceholder
        icon={isCoveringSignature(field, document) ? WarningIcon : FIELD_ICONS[field.type]}
        label={field.type === 'date' ? typeName : name}
        color={color}
        size={layout}
        isHighlighted={isSelected}
      />
    )
    return isInteractive ? (
      <EditableField
        key={field.key}
        field={field}
        page={page}
        label={t('placeFields.fieldLabel', { type: typeName, name })}
        color={color}
        isSelected={isSelected}
        onSelect={() => editor.selectField(field.key)}
        onBoundsChange={(bounds) => editor.setBounds(field.key, bounds)}
        onDelete={() => editor.deleteField(field.key)}
      >
        {placeholder}
      </EditableField>
    ) : (
      <View key={field.key} className="absolute" style={layout}>
        {placeholder}
      </View>
    )
  }

  return (
    <>
      {document.existingSignatures
        .filter((signature) => signature.page === pageNumber)
        .map((signature, index) => (
          <ExistingSignatureMark key={index} signature={signature} page={page} />
        ))}
      {isInteractive && (
        <GestureDetector gesture={tap}>
          <View collapsable={false} className="absolute inset-0" />
        </GestureDetector>
      )}
      {editor.fields.filter((field) => field.pageNumber === pageNumber).map(renderField)}
    </>
  )
}
