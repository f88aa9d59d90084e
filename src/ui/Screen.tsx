import { type ReactElement, type ReactNode, useState } from 'react'
import { type RefreshControlProps, View } from 'react-native'
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { tv } from 'tailwind-variants'

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'
import { Text } from './Text'

const BOTTOM_PADDING = 16
/** The space kept below the focused input, which fits its error message. */
const FOCUSED_INPUT_MARGIN = 64
const FOOTER_SHADOW = '0 -2px 16px rgba(7, 24, 46, 0.07)'

const screenStyles = tv({
  slots: { content: 'gap-3 px-4', footer: 'gap-2 px-4 pt-3' },
  variants: {
    isScrollable: { true: { content: 'grow' }, false: { content: 'flex-1' } },
    footerVariant: {
      surface: { footer: 'rounded-t-3xl bg-surface' },
      plain: { footer: 'bg-background' },
    },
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
  const [footerHeight, setFooterHeight] = useState(0)
  const styles = screenStyles({ isScrollable, footerVariant })
  const bottomInset = isTabScreen ? 0 : insets.bottom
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

  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      className={styles.footer()}
      style={{
        paddingBottom: Math.max(bottomInset + 8, BOTTOM_PADDING),
        boxShadow: footerVariant === 'surface' ? FOOTER_SHADOW : undefined,
      }}
    >
      {footer}
    </View>
  ) : null

  // An open keyboard covers the bottom safe area, so each offset takes `bottomInset` back.
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header ?? (hasStandardHeader && <ScreenHeader {...headerProps} />)}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight - bottomInset : 0) + FOCUSED_INPUT_MARGIN}
            contentContainerStyle={{ flexGrow: 1 }}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            // A keyboard must be able to scroll content that has no controls.
            tabIndex={0}
          >
            {content}
          </KeyboardAwareScrollView>
          <KeyboardStickyView enabled={!isTabScreen} offset={{ opened: bottomInset }}>
            {footerView}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          {content}
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  )
}
