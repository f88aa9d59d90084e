import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import type { StaffCase } from '@/api/types'

import { StaffCaseScreen } from './StaffCaseScreen'
import { StaffCasesScreen } from './StaffCasesScreen'
import { StaffInboxScreen } from './StaffInboxScreen'

const DECISION_ROUTE = 'POST /staff/cases/case-1/decision'
const STAFF_CASE: StaffCase = {
  id: 'case-1',
  type: 'enrollment',
  userName: 'Sukarni',
  createdAt: '2027-01-06T02:00:00Z',
  nationalId: '3273 •••• •••• 0004',
  dob: '1990-08-05',
  isNationalIdRequired: false,
  reason: null,
  scores: [{ name: 'Distance', value: 0.4871 }],
  images: [{ index: 0, label: 'ID card' }],
  existingUserName: null,
}

async function renderCase(overrides: Partial<StaffCase> = {}) {
  const routes = {
    'GET /staff/cases/case-1': { ...STAFF_CASE, ...overrides },
    [DECISION_ROUTE]: null,
  }
  const context = renderScreen(StaffCaseScreen, { params: { caseId: 'case-1' }, routes })
  await screen.findByText('Sukarni')
  await waitFor(() => expect(context.dependencies.queryClient.isFetching()).toBe(0))
  // An open sheet precedes the footer, whose button has the same name.
  const pressButton = (name: string) =>
    context.user.press(screen.getAllByRole('button', { name })[0]!)
  return { ...context, pressButton }
}

it('opens a case from the queue', async () => {
  const { user, getCurrentRoute } = renderScreen(StaffCasesScreen, {
    routes: { 'GET /staff/cases': [STAFF_CASE] },
  })

  await user.press(await screen.findByText('Sukarni'))

  expect(getCurrentRoute()).toEqual({ name: 'StaffCase', params: { caseId: 'case-1' } })
})

it('needs a reason to reject', async () => {
  const { pressButton } = await renderCase()
  await pressButton('Reject')

  await pressButton('Reject')

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen()
})

it('sends the number from the card when the check could not confirm it', async () => {
  const { user, api, pressButton } = await renderCase({ isNationalIdRequired: true })
  await pressButton('Approve')
  await user.paste(screen.getByLabelText('Reason'), 'Same person')
  await user.paste(screen.getByLabelText('ID number on the card'), '3273014508900004')

  await pressButton('Approve')

  await screen.findByText('Case approved')
  expect(api.findRequests(DECISION_ROUTE)[0]?.body).toEqual({
    decision: 'approve',
    reason: 'Same person',
    nationalId: '3273014508900004',
  })
})

it('warns that a recovery hands over an existing account', async () => {
  await renderCase({ type: 'recovery', existingUserName: 'Sukarni Lama' })

  expect(screen.getByText(/hands over the account of Sukarni Lama/)).toBeOnTheScreen()
})

it('deletes the images of a case from the device on leaving', async () => {
  const { adapters } = await renderCase()

  screen.unmount()

  expect(adapters.files.removeCached).toHaveBeenCalledWith('case-case-1-0')
})

it('shows the unread count of each conversation', async () => {
  const lastMessage = {
    id: 'm',
    body: 'Halo',
    isFromStaff: false,
    authorName: 'Budi',
    createdAt: STAFF_CASE.createdAt,
  }
  const routes = {
    'GET /staff/conversations': [{ userId: 'budi', userName: 'Budi', lastMessage, unreadCount: 3 }],
  }
  renderScreen(StaffInboxScreen, { routes })

  expect(await screen.findByText('3 new')).toBeOnTheScreen()
})
