import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle'
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useCaseQuery } from '@/api/staffCases'
import type { StaffCase, StaffDecision } from '@/api/types'
import { QueryListStates } from '@/components/QueryListStates'
import { useOfflineReason } from '@/components/useOfflineReason'
import { hasErrorCode } from '@/core/errors'
import { useFormatters } from '@/core/formatting'
import type { ScreenProps } from '@/core/routeTypes'
import { Banner, Button, Card, DisabledReason, EmptyState, ListRow, Screen, Text } from '@/ui'

import { CaseImages } from './components/CaseImages'
import { DecisionSheet } from './components/DecisionSheet'

const DECISIONS = ['approve', 'reject'] as const

export function StaffCaseScreen({ navigation, route }: ScreenProps<'StaffCase'>): ReactElement {
  const { t } = useTranslation(['staff', 'common'])
  const offlineReason = useOfflineReason()
  const query = useCaseQuery(route.params.caseId)
  const [openDecision, setOpenDecision] = useState<StaffDecision['decision'] | null>(null)
  const staffCase = query.data

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title={t('case.title')} onBack={navigation.goBack}>
        <EmptyState
          icon={CheckCircleIcon}
          title={t('case.closed')}
          actionLabel={t('common:done')}
          onAction={navigation.goBack}
        />
      </Screen>
    )
  }

  const isDisabled = offlineReason !== null
  const actions = (
    <>
      {offlineReason && <DisabledReason text={offlineReason} />}
      <View className="flex-row gap-3">
        <Button
          variant="dangerTonal"
          className="flex-1"
          label={t('case.reject.action')}
          isDisabled={isDisabled}
          onPress={() => setOpenDecision('reject')}
        />
        <Button
          icon={CheckIcon}
          className="flex-1"
          label={t('case.approve.action')}
          isDisabled={isDisabled}
          onPress={() => setOpenDecision('approve')}
        />
      </View>
    </>
  )

  return (
    <Screen
      title={t('case.title')}
      subtitle={staffCase && t(`cases.types.${staffCase.type}`)}
      onBack={navigation.goBack}
      footer={staffCase && actions}
    >
      <QueryListStates query={query} />
      {staffCase && (
        <>
          <CaseDetails staffCase={staffCase} />
          {DECISIONS.map((decision) => (
            <DecisionSheet
              key={decision}
              staffCase={staffCase}
              decision={decision}
              isOpen={decision === openDecision}
              onClose={() => setOpenDecision(null)}
              onDecided={navigation.goBack}
            />
          ))}
        </>
      )}
    </Screen>
  )
}

function CaseDetails({ staffCase }: { staffCase: StaffCase }): ReactElement {
  const { t } = useTranslation('staff')
  const { formatCalendarDate, formatDateTime } = useFormatters()
  return (
    <>
      {staffCase.existingUserName ? (
        <Banner
          tone="danger"
          icon={WarningIcon}
          title={t('case.recoveryTitle')}
          message={t('case.recoveryMessage', { name: staffCase.existingUserName })}
        />
      ) : null}
      {staffCase.reason ? (
        <Banner tone="warning" title={t('case.checkResult')} message={staffCase.reason} />
      ) : null}
      <Card title={staffCase.userName}>
        <View className="gap-2">
          <Fact label={t('case.nationalId')} value={staffCase.nationalId} />
          <Fact label={t('case.dateOfBirth')} value={formatCalendarDate(staffCase.dob)} />
          <Fact label={t('case.submittedAt')} value={formatDateTime(staffCase.createdAt)} />
        </View>
      </Card>
      {staffCase.images.length > 0 && <CaseImages staffCase={staffCase} />}
      {staffCase.scores.length > 0 && (
        <Card title={t('case.scores')} className="pb-2">
          {staffCase.scores.map(({ name, value }) => (
            <ListRow key={name} title={name} value={String(Number(value.toFixed(2)))} />
          ))}
        </Card>
      )}
    </>
  )
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="bodyLarge">{value}</Text>
    </View>
  )
}
