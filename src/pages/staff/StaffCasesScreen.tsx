import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useCaseListQuery } from '@/api/staffCases'
import type { ScreenProps } from '@/core/routeTypes'

import { QueueScreen } from './components/QueueScreen'

export function StaffCasesScreen({ navigation }: ScreenProps<'StaffCases'>): ReactElement {
  const { t } = useTranslation('staff')
  const query = useCaseListQuery()
  return (
    <QueueScreen
      title={t('cases.title')}
      emptyTitle={t('cases.emptyTitle')}
      emptyMessage={t('cases.emptyMessage')}
      query={query}
      describeItem={({ id, type, userName, createdAt }) => ({
        userName,
        description: t(`cases.types.${type}`),
        time: createdAt,
        status: null,
        onPress: () => navigation.navigate('StaffCase', { caseId: id }),
      })}
    />
  )
}
