import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Text as SvgText } from 'react-native-svg'

import { fontFamilies, SIGNATURE_INK_COLOR } from '@/theme'
import { TextField } from '@/ui'

const MAX_TEXT_LENGTH = 100

// In the preview's own units, which scale down as the text grows.
const FONT_SIZE = 48
const AVERAGE_GLYPH_WIDTH = 22
const MIN_PREVIEW_WIDTH = 300
const PREVIEW_HEIGHT = 96
const BASELINE_Y = 62

interface TypedSignatureProps {
  text: string
  onChangeText: (text: string) => void
}

/** A name input under its preview in the script font from which the server takes the outlines. */
export function TypedSignature({ text, onChangeText }: TypedSignatureProps): ReactElement {
  const { t } = useTranslation('signature')
  const width = Math.max(MIN_PREVIEW_WIDTH, text.length * AVERAGE_GLYPH_WIDTH)

  return (
    <>
      <View aria-hidden className="h-32 rounded-3xl border border-border bg-white px-4">
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${PREVIEW_HEIGHT}`}>
          <SvgText
            x={width / 2}
            y={BASELINE_Y}
            textAnchor="middle"
            fontFamily={fontFamilies.script}
            fontSize={FONT_SIZE}
            fill={SIGNATURE_INK_COLOR}
          >
            {text}
          </SvgText>
        </Svg>
      </View>
      <TextField
        label={t('textLabel')}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  )
}
