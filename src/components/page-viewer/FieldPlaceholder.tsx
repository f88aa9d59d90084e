import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank'
import { SignatureIcon } from 'phosphor-react-native/src/icons/Signature'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { FieldType } from '@/api/types'
import { type IconComponent, Text } from '@/ui'

import type { Size } from './geometry'

export const FIELD_ICONS: Record<FieldType, IconComponent> = {
  signature: SignatureIcon,
  date: CalendarBlankIcon,
}

/** Alpha of the fill, as the last two digits of a hex color. */
const FILL_ALPHA = '17'
const MAX_LABEL_FONT_SIZE = 12
const MIN_LABEL_FONT_SIZE = 5

interface FieldFrameProps {
  /** `#RRGGBB`. */
  color: string
  isHighlighted?: boolean
  children?: ReactNode
}

/** The tinted outline of a field that is not signed yet. Fills its parent. */
export function FieldFrame({ color, isHighlighted, children }: FieldFrameProps): ReactElement {
  return (
    <View
      className="pointer-events-none flex-1 flex-row items-center justify-center gap-1 overflow-hidden rounded"
      style={{
        backgroundColor: `${color}${FILL_ALPHA}`,
        borderColor: color,
        borderWidth: isHighlighted ? 1.5 : 1,
        borderStyle: isHighlighted ? 'solid' : 'dashed',
      }}
    >
      {children}
    </View>
  )
}

interface FieldPlaceholderProps extends Omit<FieldFrameProps, 'children'> {
  icon: IconComponent
  label: string
  /** The field's size on screen, in points. A field too small for text shows none. */
  size: Size
}

export function FieldPlaceholder({
  icon: Glyph,
  label,
  size,
  ...frameProps
}: FieldPlaceholderProps): ReactElement {
  const { color } = frameProps
  const fontSize = Math.min(MAX_LABEL_FONT_SIZE, 0.62 * size.height, size.width / 6)
  return (
    <FieldFrame {...frameProps}>
      {fontSize >= MIN_LABEL_FONT_SIZE && (
        <>
          <View aria-hidden className="pl-1">
            <Glyph color={color} size={1.25 * fontSize} />
          </View>
          <Text
            variant="captionStrong"
            numberOfLines={1}
            allowFontScaling={false}
            className="shrink pr-1"
            style={{ color, fontSize, lineHeight: 1.35 * fontSize }}
          >
            {label}
          </Text>
        </>
      )}
    </FieldFrame>
  )
}
