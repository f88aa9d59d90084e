import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { string } from 'yup'

import { useDecideCase } from '@/api/staffCases'
import type { StaffCase, StaffDecision } from '@/api/types'
import { PromptSheet } from '@/components/PromptSheet'
import { showToast, TextField } from '@/ui'

interface DecisionSheetProps {
  staffCase: StaffCase
  decision: StaffDecision['decision']
  isOpen: boolean
  onClose: () => void
  onDecided: () => void
}

export function DecisionSheet({
  staffCase,
  decision,
  onDecided,
  ...sheetProps
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('staff')
  const decideCase = useDecideCase(staffCase.id)
  const [nationalId, setNationalId] = useState('')
  const needsNationalId = decision === 'approve' && staffCase.isNationalIdRequired

  async function submitDecision(reason: string): Promise<void> {
    await decideCase({ decision, reason, ...(needsNationalId && { nationalId }) })
    showToast(t(`case.${decision}.done`))
    onDecided()
  }

  return (
    <PromptSheet
      {...sheetProps}
      title={t(`case.${decision}.title`, { name: staffCase.userName })}
      message={t(`case.${decision}.message`)}
      confirmLabel={t(`case.${decision}.action`)}
      isDestructive={decision === 'reject'}
      field={{ label: t('case.reason'), multiline: true }}
      schema={string().trim().required(t('case.reasonRequired'))}
      onSubmit={submitDecision}
    >
      {needsNationalId && (
        <TextField
          label={t('case.typedNationalId')}
          hint={t('case.typedNationalIdHint')}
          inputMode="numeric"
          autoComplete="off"
          value={nationalId}
          onChangeText={setNationalId}
        />
      )}
    </PromptSheet>
  )
}
