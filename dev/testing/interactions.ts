import { fireEventAsync, screen, type userEvent } from '@testing-library/react-native'

type User = ReturnType<typeof userEvent.setup>

export async function enterPin(user: User, pin: string) {
  for (const digit of pin) await user.press(await screen.findByRole('button', { name: digit }))
}

export async function enterCode(code: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code)
}
