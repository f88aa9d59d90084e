import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from './IconButton'
import { Text } from './Text'

export type ScreenHeaderProps = {
  title?: string
  subtitle?: string
  /** Shows the back button. */
  onBack?: () => void
  headerRight?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerRight,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation('ui')
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <View className="min-h-11 min-w-11">
        {onBack && <IconButton icon={CaretLeftIcon} label={t('back')} onPress={onBack} />}
      </View>
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="subheading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1} className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 items-end">{headerRight}</View>
    </View>
  )
}
