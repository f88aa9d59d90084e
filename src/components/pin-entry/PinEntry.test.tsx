import { buildMe } from '@dev/testing/builders'
import { enterPin } from '@dev/testing/interactions'
import { renderComponent } from '@dev/testing/renderScreen'
import { act, screen } from '@testing-library/react-native'

import { ApiError } from '@/core/errors'

import { NewPinEntry, PinEntry } from '.'

jest.useFakeTimers()

function createRefusing(code: string, message: string, details = {}) {
  return jest.fn().mockRejectedValue(new ApiError({ status: 422, code, message, details }))
}

describe('PinEntry', () => {
  it('submits six digits, without a deleted one', async () => {
    const onSubmit = jest.fn()
    const { user } = renderComponent(<PinEntry onSubmit={onSubmit} />)

    await enterPin(user, '249')
    await user.press(screen.getByRole('button', { name: 'Delete last digit' }))
    await enterPin(user, '6813')

    expect(onSubmit.mock.calls).toEqual([['246813']])
  })

  it('shows a refusal and clears the digits', async () => {
    const { adapters, user } = renderComponent(
      <PinEntry onSubmit={createRefusing('wrong_pin', 'Wrong PIN.')} />,
    )

    await enterPin(user, '000000')

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong PIN.')
    expect(screen.getByLabelText('0 of 6 digits entered')).toBeVisible()
    expect(adapters.haptics.playError).toHaveBeenCalled()
  })

  it('replaces the pad with a countdown at a lockout', async () => {
    const onSubmit = createRefusing('pin_locked', 'Locked.', { retryAfterSeconds: 1800 })
    const { user } = renderComponent(<PinEntry onSubmit={onSubmit} />)

    await enterPin(user, '000000')

    expect(await screen.findByRole('timer')).toHaveTextContent(/30:00|29:59/)
    expect(screen.queryByRole('button', { name: '0' })).toBeNull()
  })

  it('brings the pad back when the lockout ends', async () => {
    renderComponent(<PinEntry onSubmit={jest.fn()} />, { me: buildMe({ pinLockedForSeconds: 5 }) })
    await screen.findByRole('timer')

    await act(() => jest.advanceTimersByTimeAsync(5500))

    expect(screen.getByRole('button', { name: '0' })).toBeVisible()
  })
})

describe('NewPinEntry', () => {
  it.each(['111111', '123456', '890123', '654321', '121212', '123123', '112233'])(
    'refuses %s',
    async (pin) => {
      const { user } = renderComponent(<NewPinEntry onSubmit={jest.fn()} />)

      await enterPin(user, pin)

      expect(await screen.findByRole('alert')).toHaveTextContent(/easy to guess/)
    },
  )

  it('starts again when the two entries differ', async () => {
    const onSubmit = jest.fn()
    const { user } = renderComponent(<NewPinEntry onSubmit={onSubmit} />)

    await enterPin(user, '246813')
    await enterPin(user, '246814')

    expect(await screen.findByRole('alert')).toHaveTextContent(/were different/)
    expect(onSubmit).not.toHaveBeenCalled()
  })
})
