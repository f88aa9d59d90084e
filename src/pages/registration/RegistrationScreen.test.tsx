import { buildMe } from '@dev/testing/builders'
import { createRefusal, type FakeResponse } from '@dev/testing/FakeApi'
import { renderScreen } from '@dev/testing/renderScreen'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { EditRegistrationScreen } from './EditRegistrationScreen'
import { RegistrationScreen } from './RegistrationScreen'

jest.useFakeTimers()

const NATIONAL_ID = 'National ID number (NIK)'
const VALID_VALUES = {
  'Full name': " Siti Nur'aini ",
  [NATIONAL_ID]: '9171.0145.0890.0005',
  'Date of birth': '05-08-1990',
  'Phone number': '(+62) 812 3456 7890',
}

async function renderRegistration(response: FakeResponse = buildMe()) {
  const context = renderScreen(RegistrationScreen, { routes: { 'POST /auth/register': response } })
  await screen.findByDisplayValue('siti@example.com')
  async function submitForm(overrides = {}) {
    for (const [label, text] of Object.entries({ ...VALID_VALUES, ...overrides })) {
      fireEvent.changeText(screen.getByLabelText(label), text)
    }
    await context.user.press(screen.getByRole('button', { name: 'Continue' }))
  }
  return { ...context, submitForm }
}

it('submits normalized values', async () => {
  const { api, submitForm } = await renderRegistration()

  await submitForm()

  await waitFor(() =>
    expect(api.findRequests('POST /auth/register')[0]?.body).toEqual({
      name: "Siti Nur'aini",
      nationalId: '9171014508900005',
      dob: '1990-08-05',
      email: 'siti@example.com',
      phone: '+6281234567890',
    }),
  )
})

it.each([15, 17])(
  'keeps the form and names the error for an ID of %i digits',
  async (digitCount) => {
    const { api, submitForm } = await renderRegistration()

    await submitForm({ [NATIONAL_ID]: '3'.repeat(digitCount) })

    expect(await screen.findByRole('alert')).toHaveTextContent(
      new RegExp(`16 digits. You entered ${digitCount}`),
    )
    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('05-08-1990')
    expect(api.findRequests('POST /auth/register')).toEqual([])
  },
)

it.each(['5/8/1990', '05-08-1990', '05081990'])(
  'echoes the date %s, typed key by key, in words',
  async (text) => {
    const { user } = await renderRegistration()

    await user.type(screen.getByLabelText('Date of birth'), text)

    expect(screen.getByText('5 August 1990')).toBeVisible()
  },
)

it.each(['31/02/1990', '05/08/90', '05/08/2999'])('refuses the date %s', async (text) => {
  const { submitForm } = await renderRegistration()

  await submitForm({ 'Date of birth': text })

  expect(await screen.findByRole('alert')).toHaveTextContent(/day, month and year/)
})

it("shows the server's refusal beside its field", async () => {
  const { submitForm } = await renderRegistration(
    createRefusal(422, 'landline_not_supported', 'Use a mobile number.', { field: 'phone' }),
  )

  await submitForm({ 'Phone number': '021 5550123' })

  await waitFor(() =>
    expect(screen.getByLabelText('Phone number')).toHaveProp(
      'accessibilityHint',
      'Use a mobile number.',
    ),
  )
})

it('corrects a registration, asking only for the masked number again', async () => {
  const { api, user } = renderScreen(EditRegistrationScreen, {
    routes: { 'PUT /me/registration': buildMe() },
  })

  await user.paste(screen.getByLabelText(NATIONAL_ID), '3273 0145 0890 0004')
  await user.press(screen.getByRole('button', { name: 'Save' }))

  await waitFor(() =>
    expect(api.findRequests('PUT /me/registration')[0]?.body).toEqual({
      name: 'Siti Rahmawati',
      nationalId: '3273014508900004',
      dob: '1990-08-05',
    }),
  )
})
