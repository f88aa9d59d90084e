import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { palettes, PAPER_COLOR, type Tone, toneTokens, useTheme } from '@/theme'
import { Icon, type IconComponent } from '@/ui'

/** An ID card on a tinted disc, with a badge that shows `icon`. */
export function IdCardIllustration({
  icon,
  tone,
}: {
  icon: IconComponent
  tone: Tone
}): ReactElement {
  const { colors } = useTheme()
  const { background, foreground } = toneTokens[tone]
  const paper = palettes.light

  return (
    <View aria-hidden className="h-46 w-46">
      <Svg viewBox="0 0 184 184" width="100%" height="100%">
        <Circle cx={92} cy={92} r={92} fill={colors[background]} />
        <Rect
          x={26}
          y={46}
          width={132}
          height={86}
          rx={14}
          fill={colors.border}
          transform="rotate(7 92 92)"
        />
        <G transform="rotate(-5 92 92)">
          <Rect x={22} y={46} width={140} height={90} rx={14} fill={PAPER_COLOR} />
          <Rect x={34} y={64} width={42} height={54} rx={9} fill={paper.accentSubtle} />
          <Circle cx={55} cy={84} r={9} fill={paper.accent} />
          <Path d="M40 112c0-20 30-20 30 0Z" fill={paper.accent} />
          <Path
            d="M89 70h58"
            stroke={paper.foregroundMuted}
            strokeWidth={6}
            strokeLinecap="round"
          />
          <Path
            d="M89 86h46M89 100h54M89 114h28"
            stroke={paper.border}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </G>
        <Circle
          cx={148}
          cy={140}
          r={26}
          fill={colors[foreground]}
          stroke={colors.background}
          strokeWidth={5}
        />
      </Svg>
      <View className="absolute left-34 top-32">
        <Icon icon={icon} color="onAccent" size={24} weight="bold" />
      </View>
    </View>
  )
}
