import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown'
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Field } from '@/api/types'
import { IconButton, Text } from '@/ui'

interface FieldStepperProps {
  field: Field
  index: number
  fieldCount: number
  onSelect: (index: number) => void
}

/** Steps through the user's fields. A press on the text returns to the current one. */
export function FieldStepper({
  field,
  index,
  fieldCount,
  onSelect,
}: FieldStepperProps): ReactElement {
  const { t } = useTranslation('sign')
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-live="polite"
        onPress={() => onSelect(index)}
        className="min-h-11 flex-1 justify-center active:opacity-60"
      >
        <Text variant="subheading">
          {t('fieldPosition', { position: index + 1, fieldCount, pageNumber: field.page })}
        </Text>
        <Text variant="caption" color="muted">
          {t(`fieldHints.${field.type}`)}
        </Text>
      </Pressable>
      {fieldCount > 1 && (
        <>
          <IconButton
            variant="muted"
            icon={CaretUpIcon}
            label={t('previousField')}
            isDisabled={index === 0}
            onPress={() => onSelect(index - 1)}
          />
          <IconButton
            variant="muted"
            icon={CaretDownIcon}
            label={t('nextField')}
            isDisabled={index === fieldCount - 1}
            onPress={() => onSelect(index + 1)}
          />
        </>
      )}
    </View>
  )
}
