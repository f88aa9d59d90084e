import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from './Text'
import { useBackHandler } from './useBackHandler'

const MIN_BOTTOM_PADDING = 16
const TOP_MARGIN = 24

export type SheetProps = {
  isOpen: boolean
  /** Called on a swipe down, a press on the backdrop and Android's back button. */
  onClose: () => void
  title: string
  description?: string
  /** Unmounted while the sheet is closed, so the parent holds the state of a form. */
  children: ReactNode
}

/** A modal bottom sheet as tall as its content, which stays above the keyboard. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  // BottomSheetModal plays its closing animation when it unmounts.
  return isOpen ? <OpenSheet {...props} /> : null
}

function OpenSheet({
  onClose,
  title,
  description,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null)
  const isMountedRef = useRef(false)
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  useBackHandler(onClose)

  useEffect(() => {
    isMountedRef.current = true
    Keyboard.dismiss()
    modalRef.current?.present()
    return () => {
      isMountedRef.current = false
    }
  }, [])

  // onDismiss also fires after an unmount, when the parent may have opened another sheet.
  const handleDismiss = (): void => {
    if (isMountedRef.current) onClose()
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableOverDrag={false}
      overDragResistanceFactor={0}
      topInset={insets.top + TOP_MARGIN}
      accessible={false}
      accessibilityRole="none"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4"
          style={{ paddingBottom: Math.max(keyboardHeight, insets.bottom) + MIN_BOTTOM_PADDING }}
        >
          <View className="gap-1">
            <Text variant="heading">{title}</Text>
            {description ? <Text color="muted">{description}</Text> : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation('ui')
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('close')}
      accessibilityHint=""
    />
  )
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="pointer-events-none rounded-t-3xl bg-surface" style={style} />
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-[5px] w-10 rounded-full bg-border" />
    </View>
  )
}
