import type { ReactElement, ReactNode } from 'react'
import { type RefreshControlProps, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { tv } from 'tailwind-variants'

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'
import { Text } from './Text'

const BOTTOM_PADDING = 16

const screenStyles = tv({
  slots: { content: 'gap-3 px-4', footer: 'gap-2 px-4 pt-3' },
  variants: {
    isScrollable: { true: { content: 'grow' }, false: { content: 'flex-1' } },
    footerVariant: { surface: { footer: 'rounded-t-3xl bg-surface' }, plain: {} },
  },
})

type ScreenProps = ScreenHeaderProps & {
  /** A large title at the start of the content. */
  largeTitle?: string
  /** Replaces the standard header. */
  header?: ReactNode
  /** Pinned above the keyboard and the bottom safe area. */
  footer?: ReactNode
  footerVariant?: 'surface' | 'plain'
  /** False for content that scrolls or fills the screen by itself. */
  isScrollable?: boolean
  /** True above the tab bar, which covers the bottom safe area. */
  isTabScreen?: boolean
  refreshControl?: ReactElement<RefreshControlProps>
  contentClassName?: string
  children?: ReactNode
}

/** The layout of every screen: safe areas, header, content and footer. */
export function Screen({
  largeTitle,
  header,
  footer,
  footerVariant = 'surface',
  isScrollable = true,
  isTabScreen = false,
  refreshControl,
  contentClassName,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const styles = screenStyles({ isScrollable, footerVariant })
  const bottomInset = isTabScreen || isKeyboardVisible ? 0 : insets.bottom
  const contentInset = footer ? 0 : bottomInset
  const hasStandardHeader = Boolean(headerProps.title ?? headerProps.onBack)

  const content = (
    <View
      className={styles.content({ className: contentClassName })}
      style={{ paddingBottom: contentInset + (isScrollable ? BOTTOM_PADDING : 0) }}
    >
      {largeTitle ? (
        <Text variant="title" className={hasStandardHeader || header ? undefined : 'pt-3'}>
          {largeTitle}
        </Text>
      ) : null}
      {children}
    </View>
  )

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {header ?? (hasStandardHeader && <ScreenHeader {...headerProps} />)}
        {isScrollable ? (
          <ScrollView
            className="flex-1"
            contentContainerClassName="grow"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {content}
          </ScrollView>
        ) : (
          content
        )}
        {footer ? (
          <View
            className={styles.footer()}
            style={{ paddingBottom: Math.max(bottomInset + 4, BOTTOM_PADDING) }}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  )
}
