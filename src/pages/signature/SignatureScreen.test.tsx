import { buildMe } from '@dev/testing/builders'
import { createRefusal, type FakeResponse } from '@dev/testing/FakeApi'
import { drag, layOut } from '@dev/testing/gestures'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import { SignatureScreen } from './SignatureScreen'

const DIAGONAL = [
  { x: 30, y: 20 },
  { x: 150, y: 85 },
]

async function renderPad(response: FakeResponse = buildMe()) {
  const context = renderScreen(SignatureScreen, { routes: { 'PUT /me/signature': response } })
  await layOut('signature-pad-area', { width: 300, height: 300 })
  const save = () => context.user.press(screen.getByRole('button', { name: 'Save signature' }))
  const getSavedBody = () => context.api.findRequests('PUT /me/signature')[0]?.body
  return { ...context, save, getSavedBody }
}

it('saves the drawn strokes and goes back', async () => {
  const { save, getSavedBody, getCurrentRoute } = await renderPad()
  await drag('signature-pad', DIAGONAL)

  await save()

  await waitFor(() => expect(getCurrentRoute().name).toBe('(back)'))
  expect(getSavedBody()).toEqual({
    type: 'drawn',
    strokes: [
      [
        [60, 40],
        [300, 170],
      ],
    ],
  })
})

it('keeps the strokes when the phone rotates', async () => {
  const { save, getSavedBody } = await renderPad()
  await drag('signature-pad', DIAGONAL)

  await layOut('signature-pad-area', { width: 600, height: 400 })
  await drag(
    'signature-pad',
    DIAGONAL.map(({ x, y }) => ({ x: 2 * x, y: 2 * y })),
  )
  await save()

  const [portraitStroke, landscapeStroke] = getSavedBody().strokes
  expect(landscapeStroke).toEqual(portraitStroke)
})

it('removes the last stroke on Undo', async () => {
  const { user } = await renderPad()
  await drag('signature-pad', DIAGONAL)

  await user.press(screen.getByRole('button', { name: 'Undo' }))

  expect(screen.getByText('Draw your signature first')).toBeOnTheScreen()
})

it('does not accept a dot as a signature', async () => {
  await renderPad()

  await drag('signature-pad', [{ x: 30, y: 20 }])

  expect(screen.getByText('Draw your signature a little larger')).toBeOnTheScreen()
})

it('offers the name of the user as a typed signature', async () => {
  const { user, save, getSavedBody } = await renderPad()

  await user.press(screen.getByRole('radio', { name: 'Type' }))
  await save()

  expect(getSavedBody()).toEqual({ type: 'typed', text: 'Siti Rahmawati' })
})

it('keeps the drawing when saving fails', async () => {
  const { save } = await renderPad(createRefusal(503, 'server_busy', 'Absah is busy.'))
  await drag('signature-pad', DIAGONAL)

  await save()

  expect(await screen.findByText('Absah is busy.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled()
})
