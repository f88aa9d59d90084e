import { ArrowsOutCardinalIcon } from 'phosphor-react-native/src/icons/ArrowsOutCardinal'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'
import { tv } from 'tailwind-variants'

import type { Document } from '@/api/types'
import { FIELD_ICONS } from '@/components/page-viewer/FieldPlaceholder'
import { useRecipientAppearance } from '@/components/page-viewer/useRecipientAppearance'
import { Avatar, Icon, IconButton, Text, useScrollToItem } from '@/ui'

import type { FieldEditor } from '../useFieldEditor'

const FIELD_TYPES = ['signature', 'date'] as const

const optionStyles = tv({
  slots: {
    signer:
      'min-h-11 max-w-48 flex-row items-center gap-2 rounded-full border pl-1.5 pr-3 active:opacity-60',
    type: 'min-h-11 shrink grow flex-row items-center justify-center gap-1.5 rounded-2xl px-2 active:opacity-60',
  },
  variants: {
    isActive: {
      true: { signer: 'border-accent bg-accent-subtle', type: 'bg-accent-subtle' },
      false: { signer: 'border-transparent bg-background', type: 'bg-surface-muted' },
    },
  },
})

interface FieldToolbarProps {
  document: Document
  editor: FieldEditor
  onAdd: () => void
  onAdjust: () => void
}

/** Chooses the signer and the type of the next field. */
export function FieldToolbar({
  document,
  editor,
  onAdd,
  onAdjust,
}: FieldToolbarProps): ReactElement {
  const { t } = useTranslation(['send', 'viewer'])
  const getAppearance = useRecipientAppearance(document)
  const { scrollViewRef, recordItemLayout } = useScrollToItem(editor.activeSigner.id)

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
      >
        <View
          role="radiogroup"
          aria-label={t('placeFields.signersLabel')}
          className="flex-row gap-2 px-4"
        >
          {editor.signers.map((signer) => {
            const { name, color } = getAppearance(signer.id)
            const isActive = signer === editor.activeSigner
            const hasField = !editor.signersWithoutSignature.includes(signer)
            return (
              <Pressable
                key={signer.id}
                role="radio"
                aria-checked={isActive}
                aria-label={t(
                  hasField ? 'placeFields.signerWithField' : 'placeFields.signerWithoutField',
                  { name },
                )}
                onPress={() => editor.chooseSigner(signer.id)}
                onLayout={(event) => recordItemLayout(signer.id, event)}
                className={optionStyles({ isActive }).signer()}
              >
                <Avatar name={signer.name ?? signer.contact} color={color} size={30} />
                <Text
                  variant="label"
                  color={isActive ? 'accent' : 'foreground'}
                  numberOfLines={1}
                  className="shrink"
                >
                  {name}
                </Text>
                {hasField && <Icon icon={CheckIcon} color="success" size={16} weight="bold" />}
              </Pressable>
            )
          })}
        </View>
      </ScrollView>
      <View className="flex-row items-center gap-2">
        <View
          role="radiogroup"
          aria-label={t('placeFields.typeLabel')}
          className="flex-1 flex-row gap-2"
        >
          {FIELD_TYPES.map((type) => {
            const isActive = type === editor.activeType
            const color = isActive ? 'accent' : 'foreground'
            return (
              <Pressable
                key={type}
                role="radio"
                aria-checked={isActive}
                onPress={() => editor.chooseType(type)}
                className={optionStyles({ isActive }).type()}
              >
                <Icon icon={FIELD_ICONS[type]} color={color} size={18} />
                <Text variant="label" color={color} numberOfLines={1} className="shrink">
                  {t(`viewer:fieldTypes.${type}`)}
                </Text>
              </Pressable>
            )
          })}
        </View>
        <IconButton
          variant="muted"
          icon={editor.selectedField ? ArrowsOutCardinalIcon : PlusIcon}
          label={t(editor.selectedField ? 'placeFields.adjust' : 'placeFields.addField')}
          isDisabled={!editor.selectedField && editor.isAtLimit}
          onPress={editor.selectedField ? onAdjust : onAdd}
          className="rounded-2xl"
        />
      </View>
    </>
  )
}
