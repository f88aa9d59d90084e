import { UserIcon } from 'phosphor-react-native/src/icons/User'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants'

import { getRecipientColor, PAPER_COLOR } from '@/theme'

import { getInitials } from './getInitials'
import { Text } from './Text'

const CORNER_RADIUS_FRACTIONS = { circle: 0.5, square: 0.32 }

const avatarStyles = tv({ base: 'items-center justify-center' })

type AvatarProps = {
  /** A name or a contact. A phone number has no initials, and gives a person icon. */
  name: string
  color?: string
  size?: number
  /** A circle for a person, a square for an organisation. */
  shape?: 'circle' | 'square'
  className?: string
}

export function Avatar({
  name,
  color = getRecipientColor(0),
  size = 40,
  shape = 'circle',
  className,
}: AvatarProps): ReactElement {
  const initials = getInitials(name)
  return (
    <View
      aria-hidden
      className={avatarStyles({ className })}
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RADIUS_FRACTIONS[shape],
        backgroundColor: color,
      }}
    >
      {initials ? (
        <Text
          color="white"
          allowFontScaling={false}
          className="font-bold"
          style={{ fontSize: Math.round(size * 0.36), lineHeight: Math.round(size / 2) }}
        >
          {initials}
        </Text>
      ) : (
        <UserIcon color={PAPER_COLOR} size={size / 2} weight="fill" />
      )}
    </View>
  )
}
