import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

const MIN_BOTTOM_PADDING = 8
// Four labels share the width of the screen.
const MAX_LABEL_SCALE = 1.2

const indicatorStyles = tv({
  base: 'h-8 w-14 items-center justify-center rounded-2xl',
  variants: { isSelected: { true: 'bg-accent-subtle', false: 'bg-surface' } },
})

type TabBarProps = BottomTabBarProps & {
  /** The icon of each tab, by route name. */
  icons: Record<string, IconComponent>
}

/** The `tabBar` of the tab navigator. It reads the `title` and `tabBarBadge` options. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: TabBarProps): ReactElement {
  const { t } = useTranslation('ui')
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-1 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {state.routes.map((route, index) => {
        const { title: label = route.name, tabBarBadge: badge } =
          descriptors[route.key]?.options ?? {}
        const icon = icons[route.name]
        const isSelected = index === state.index

        const handlePress = (): void => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          })
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name)
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={badge ? t('tabWithBadge', { label, badge }) : label}
            aria-selected={isSelected}
            onPress={handlePress}
            className="flex-1 items-center gap-1 active:opacity-60"
          >
            <View className={indicatorStyles({ isSelected })}>
              {icon && (
                <Icon
                  icon={icon}
                  size={22}
                  color={isSelected ? 'accent' : 'foregroundMuted'}
                  weight={isSelected ? 'fill' : 'regular'}
                />
              )}
              {badge ? (
                <View className="absolute -top-0.5 left-8 min-w-4 items-center rounded-full bg-danger px-1">
                  <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
                    {badge}
                  </Text>
                </View>
              ) : null}
            </View>
            <Text
              variant="captionStrong"
              color={isSelected ? 'accent' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
