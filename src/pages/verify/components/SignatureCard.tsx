import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown'
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle'
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock'
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question'
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning'
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { VerifiedSignature } from '@/api/types'
import { useFormatters } from '@/core/formatting'
import { type Tone, toneTokens } from '@/theme'
import { Avatar, Card, Divider, Icon, type IconComponent, IconTile, StatusChip, Text } from '@/ui'

import { describeSignature, type FactOutcome } from '../signatureFacts'

const outcomeAppearances: Record<
  FactOutcome,
  { chipIcon: IconComponent; factIcon: IconComponent; tone: Tone }
> = {
  pass: { chipIcon: CheckIcon, factIcon: CheckCircleIcon, tone: 'success' },
  warning: { chipIcon: WarningIcon, factIcon: WarningCircleIcon, tone: 'warning' },
  unknown: { chipIcon: QuestionIcon, factIcon: QuestionIcon, tone: 'neutral' },
  fail: { chipIcon: XIcon, factIcon: XCircleIcon, tone: 'danger' },
}

interface SignatureCardProps {
  signature: VerifiedSignature
  color: string
  isInitiallyExpanded: boolean
}

export function SignatureCard({
  signature,
  color,
  isInitiallyExpanded,
}: SignatureCardProps): ReactElement {
  const { t } = useTranslation('verify')
  const { formatDate, formatDateTime } = useFormatters()
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  const { outcome, facts } = describeSignature(signature, t, formatDate)
  const { chipIcon, tone } = outcomeAppearances[outcome]
  const isTimestamp = signature.type === 'timestamp'

  return (
    <Card testID="signature">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-m-4 flex-row items-center gap-3 p-4 active:opacity-60"
      >
        {isTimestamp ? (
          <IconTile icon={ClockIcon} tone="neutral" size="small" className="h-10 w-10" />
        ) : (
          <Avatar name={signature.signerName ?? ''} color={color} />
        )}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text variant="subheading">
              {isTimestamp ? t('timestamp') : (signature.signerName ?? t('unknownSigner'))}
            </Text>
            <Text variant="caption" color="muted">
              {signature.signedAt ? formatDateTime(signature.signedAt) : t('unknownTime')}
            </Text>
          </View>
          <StatusChip icon={chipIcon} tone={tone} label={t(`signatureStatus.${outcome}`)} />
        </View>
        <Icon icon={isExpanded ? CaretUpIcon : CaretDownIcon} color="foregroundMuted" size={16} />
      </Pressable>
      {isExpanded && (
        <View className="mt-3 gap-3">
          <Divider />
          {facts.map((fact) => {
            const { factIcon, tone: factTone } = outcomeAppearances[fact.outcome]
            return (
              <View key={fact.title} accessible className="flex-row gap-2.5">
                <Icon icon={factIcon} color={toneTokens[factTone].foreground} weight="fill" />
                <View className="flex-1">
                  <Text variant="label">{fact.title}</Text>
                  {fact.detail ? (
                    <Text variant="caption" color="muted">
                      {fact.detail}
                    </Text>
                  ) : null}
                </View>
              </View>
            )
          })}
        </View>
      )}
    </Card>
  )
}
