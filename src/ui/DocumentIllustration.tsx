import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import {
  palettes,
  PAPER_COLOR,
  SIGNATURE_INK_COLOR,
  type Tone,
  toneTokens,
  useTheme,
} from '@/theme'

import { Icon, type IconComponent } from './Icon'

const VIEW_BOX_SIZE = 200
const BADGE = { x: 158, y: 157, radius: 26, iconSize: 26 }
const TEXT_LINES_PATH = 'M73 48h58M73 61h70M73 74h64M73 87h36'
const SIGNATURE_PATH =
  'M72 143c9-6 19-20 17-28-2-7-9-2-9 10 0 9 2 17 6 17 5 0 7-13 12-13 4 0 2 11 7 11s7-11 12-11c4 0 2 9 7 9 6 0 10-7 19-8'

type DocumentIllustrationProps = {
  badgeIcon?: IconComponent
  tone?: Tone
  size?: number
  className?: string
}

/** A signed page on a tinted disc, with a badge that shows `badgeIcon`. */
export function DocumentIllustration({
  badgeIcon = CheckIcon,
  tone = 'accent',
  size = 184,
  className,
}: DocumentIllustrationProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, background } = toneTokens[tone]
  const scale = size / VIEW_BOX_SIZE

  return (
    <View aria-hidden className={className} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle cx={100} cy={100} r={97} fill={colors[background]} />
        <G transform="rotate(-9 96 102)">
          <Rect x={42} y={36} width={104} height={136} rx={14} fill={colors.border} />
        </G>
        <G transform="rotate(4 108 98)">
          <Rect x={54} y={31} width={110} height={142} rx={15} fill="#07182E" opacity={0.06} />
          <Rect x={54} y={27} width={108} height={142} rx={14} fill={PAPER_COLOR} />
          <Path
            d={TEXT_LINES_PATH}
            stroke={palettes.light.border}
            strokeWidth={5.5}
            strokeLinecap="round"
          />
          <Path
            d={SIGNATURE_PATH}
            fill="none"
            stroke={SIGNATURE_INK_COLOR}
            strokeWidth={2.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
        <Circle
          cx={BADGE.x}
          cy={BADGE.y}
          r={BADGE.radius}
          fill={colors[foreground]}
          stroke={colors.background}
          strokeWidth={4}
        />
      </Svg>
      <View
        className="absolute"
        style={{
          left: (BADGE.x - BADGE.iconSize / 2) * scale,
          top: (BADGE.y - BADGE.iconSize / 2) * scale,
        }}
      >
        <Icon icon={badgeIcon} color="onAccent" weight="bold" size={BADGE.iconSize * scale} />
      </View>
    </View>
  )
}
