import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { Icon } from '@/ui'

export function NewDocumentButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('home')
  return (
    <Pressable
      role="button"
      aria-label={t('newDocument')}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-15 w-15 items-center justify-center rounded-[20px] bg-accent active:opacity-70"
      style={{ boxShadow: '0 8px 20px rgba(11, 95, 176, 0.32)' }}
    >
      <Icon icon={PlusIcon} color="onAccent" size={26} weight="bold" />
    </Pressable>
  )
}
