import { buildOtpDelivery } from '@dev/testing/builders'
import { enterCode } from '@dev/testing/interactions'
import { renderComponent } from '@dev/testing/renderScreen'
import { act, screen, waitFor } from '@testing-library/react-native'

import { ApiError } from '@/core/errors'

import { CodeEntry } from '.'

jest.useFakeTimers()

function renderEntry(sentSecondsAgo = 0) {
  const onSubmit = jest.fn().mockResolvedValue(undefined)
  const onResend = jest.fn().mockResolvedValue(buildOtpDelivery())
  const sentAt = Date.now() - sentSecondsAgo * 1000
  const element = (
    <CodeEntry
      delivery={buildOtpDelivery()}
      sentAt={sentAt}
      onSubmit={onSubmit}
      onResend={onResend}
    />
  )
  return { ...renderComponent(element), onResend, onSubmit }
}

it.each(['123456', '123 456', '123-456', 'Absah 2027: 123456 is your code, valid 5 min'])(
  'submits the code in %j',
  async (text) => {
    const { onSubmit } = renderEntry()

    await enterCode(text)

    await waitFor(() => expect(onSubmit.mock.calls).toEqual([['123456']]))
  },
)

it('pastes from the clipboard', async () => {
  const { adapters, onSubmit, user } = renderEntry()
  adapters.clipboard.readText.mockResolvedValue('654 321')

  await user.press(screen.getByRole('button', { name: 'Paste code' }))

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('654321'))
})

it('clears a wrong code', async () => {
  const { onSubmit } = renderEntry()
  onSubmit.mockRejectedValue(
    new ApiError({ status: 422, code: 'wrong_code', message: 'Wrong code.' }),
  )

  await enterCode('000000')

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code.')
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
})

it('retries the same code after a timeout', async () => {
  const { onSubmit, user } = renderEntry()
  onSubmit.mockRejectedValueOnce(
    new ApiError({ status: null, code: 'timeout', message: 'Too slow.' }),
  )
  await enterCode('123456')

  await user.press(await screen.findByRole('button', { name: 'Try again' }))

  await waitFor(() => expect(onSubmit.mock.calls).toEqual([['123456'], ['123456']]))
})

it('stops asking for a connection once it is back', async () => {
  const { onSubmit, setOnline } = renderEntry()
  onSubmit.mockRejectedValueOnce(
    new ApiError({ status: null, code: 'needs_connection', message: 'Needs connection' }),
  )
  act(() => setOnline(false))
  await enterCode('123456')
  await screen.findByText('Needs connection')

  act(() => setOnline(true))

  expect(screen.getByRole('alert')).toHaveTextContent(/The connection dropped/)
})

it('allows a resend only after 60 seconds', async () => {
  renderEntry(58)
  expect(screen.getByRole('button', { name: 'Resend code in 0:02' })).toBeDisabled()

  await act(() => jest.advanceTimersByTimeAsync(2000))

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled()
})

it('replaces an expired code by a resend', async () => {
  const { user } = renderEntry(301)
  expect(screen.getByRole('alert')).toHaveTextContent(/expired/)

  await user.press(screen.getByRole('button', { name: 'Resend code' }))

  expect(await screen.findByText(/^Valid for (5:00|4:59)$/)).toBeVisible()
})
