import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Text } from './Text'

const cardStyles = tv({
  base: 'rounded-3xl bg-surface p-4',
  variants: { isPressable: { true: 'active:opacity-70' } },
})

type CardProps = {
  title?: string
  /** Shown at the end of the title row. */
  action?: ReactNode
  onPress?: () => void
  className?: string
  testID?: string
  children: ReactNode
}

export function Card({
  title,
  action,
  onPress,
  className,
  testID,
  children,
}: CardProps): ReactElement {
  const content = (
    <>
      {title ? (
        <View className="mb-3 flex-row items-center justify-between gap-3">
          <Text role="heading" variant="subheading" className="shrink">
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      {children}
    </>
  )
  const props = { testID, className: cardStyles({ isPressable: Boolean(onPress), className }) }

  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} {...props}>
      {content}
    </Pressable>
  ) : (
    <View {...props}>{content}</View>
  )
}
