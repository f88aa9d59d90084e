import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed'
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium'
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil'
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question'
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import { SealQuestionIcon } from 'phosphor-react-native/src/icons/SealQuestion'
import { SealWarningIcon } from 'phosphor-react-native/src/icons/SealWarning'
import { ShieldWarningIcon } from 'phosphor-react-native/src/icons/ShieldWarning'
import { WarningOctagonIcon } from 'phosphor-react-native/src/icons/WarningOctagon'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Verdict, Verification } from '@/api/types'
import { type Tone, toneTokens, useTheme } from '@/theme'
import { Icon, type IconComponent, StatusChip, Text } from '@/ui'

const verdictAppearances: Record<Verdict, { icon: IconComponent; tone: Tone }> = {
  valid: { icon: SealCheckIcon, tone: 'success' },
  tampered: { icon: WarningOctagonIcon, tone: 'danger' },
  invalid: { icon: SealWarningIcon, tone: 'danger' },
  modified: { icon: NotePencilIcon, tone: 'warning' },
  untrusted: { icon: ShieldWarningIcon, tone: 'warning' },
  indeterminate: { icon: SealQuestionIcon, tone: 'warning' },
  incomplete: { icon: HourglassMediumIcon, tone: 'accent' },
  unsigned: { icon: FileDashedIcon, tone: 'neutral' },
  unsupported: { icon: QuestionIcon, tone: 'neutral' },
}

export function VerdictCard({ verification }: { verification: Verification }): ReactElement {
  const { t } = useTranslation('verify')
  const { colors } = useTheme()
  const { verdict, reason, signatures, emptyFieldCount } = verification
  const { icon, tone } = verdictAppearances[verdict]
  const count = signatures.filter((signature) => signature.type === 'signature').length
  const values = { count, totalCount: count + emptyFieldCount }
  const addedFieldNames = [...new Set(signatures.flatMap((entry) => entry.modifiedFieldNames))]

  return (
    <View
      testID="verdict"
      aria-live="polite"
      className="gap-3 rounded-3xl p-4"
      style={{ backgroundColor: colors[toneTokens[tone].background] }}
    >
      <View className="flex-row items-center gap-3">
        <Icon icon={icon} color={toneTokens[tone].foreground} weight="fill" size={44} />
        <View className="flex-1 items-start gap-0.5">
          {verdict === 'tampered' && (
            <StatusChip
              icon={XIcon}
              tone="danger"
              label={t('signatureStatus.fail')}
              className="mb-1 bg-surface"
            />
          )}
          <Text variant="heading" color={tone === 'neutral' ? 'foreground' : tone}>
            {t(`verdicts.${verdict}.title`, values)}
          </Text>
          <Text>{t(`verdicts.${verdict}.message`, values)}</Text>
        </View>
      </View>
      {verdict !== 'valid' && (
        <View className="gap-2 rounded-2xl bg-surface p-3">
          {reason ? <Text variant="label">{reason}</Text> : null}
          {verdict === 'modified' && addedFieldNames.length > 0 && (
            <Text variant="label">{t('addedFields', { names: addedFieldNames.join(', ') })}</Text>
          )}
          <Text color="muted">{t(`verdicts.${verdict}.advice`)}</Text>
        </View>
      )}
    </View>
  )
}
