import { buildMe, buildOtpDelivery } from '@dev/testing/builders'
import { createRefusal } from '@dev/testing/FakeApi'
import { enterCode, enterPin } from '@dev/testing/interactions'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import { AddContactScreen } from './AddContactScreen'

jest.useFakeTimers()

it('verifies a known contact with the PIN and its code', async () => {
  const { api, getCurrentRoute, user } = renderScreen(AddContactScreen, {
    params: { contact: '+6281234567890' },
    routes: { 'POST /me/contacts': buildOtpDelivery(), 'POST /me/contacts/verify': buildMe() },
  })

  await enterPin(user, '246813')
  await enterCode('123456')

  await waitFor(() => expect(getCurrentRoute().name).toBe('(back)'))
  expect(api.findRequests('POST /me/contacts/verify')[0]?.body).toEqual({
    contact: '+6281234567890',
    code: '123456',
  })
})

it('returns to the typed contact when the server refuses it', async () => {
  const refusal = createRefusal(422, 'landline_not_supported', 'Use a mobile number.', {
    field: 'contact',
  })
  const { user } = renderScreen(AddContactScreen, { routes: { 'POST /me/contacts': refusal } })
  await user.paste(screen.getByLabelText('Phone number or e-mail'), '021 5550123')
  await user.press(screen.getByRole('button', { name: 'Continue' }))

  await enterPin(user, '246813')

  expect(await screen.findByText('Use a mobile number.')).toBeVisible()
  expect(screen.getByLabelText('Phone number or e-mail')).toHaveDisplayValue('021 5550123')
})
