import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf'
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { usePreferences } from '@/dependencies'
import { ChoiceRow, type IconComponent, ListRow, Sheet } from '@/ui'

interface PreferenceRowProps<Value extends string> {
  icon: IconComponent
  title: string
  /** Each option's label, in the order shown. */
  labels: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
}

/** A row that shows a setting, and opens a sheet of its options. */
function PreferenceRow<Value extends string>({
  icon,
  title,
  labels,
  value,
  onChange,
}: PreferenceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false)

  function selectOption(option: Value): void {
    setIsOpen(false)
    onChange(option)
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={labels[value]} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View role="radiogroup" aria-label={title} className="gap-1">
          {(Object.keys(labels) as Value[]).map((option) => (
            <ChoiceRow
              key={option}
              title={labels[option]}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('profile')
  return (
    <PreferenceRow
      icon={GlobeIcon}
      title={t('language')}
      // Each language goes by its own name, so that it can be found from the other.
      labels={{ id: 'Bahasa Indonesia', en: 'English' }}
      value={usePreferences((state) => state.locale)}
      onChange={usePreferences((state) => state.setLocale)}
    />
  )
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('profile')
  return (
    <PreferenceRow
      icon={CircleHalfIcon}
      title={t('appearance.title')}
      labels={{
        system: t('appearance.system'),
        light: t('appearance.light'),
        dark: t('appearance.dark'),
      }}
      value={usePreferences((state) => state.appearance)}
      onChange={usePreferences((state) => state.setAppearance)}
    />
  )
}
