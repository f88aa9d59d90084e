import { buildDocument } from '@dev/testing/documentBuilders'
import { layOutViewer } from '@dev/testing/gestures'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen } from '@testing-library/react-native'

import { BulkSignScreen } from './BulkSignScreen'

const INCLUDE = 'Include and continue'
const SKIP = 'Skip this document'

function renderBulkSign() {
  const context = renderScreen(BulkSignScreen, {
    params: { documentIds: ['lease', 'invoice'] },
    routes: {
      'GET /documents/lease': buildDocument({ id: 'lease', title: 'Lease' }),
      'GET /documents/invoice': buildDocument({ id: 'invoice', title: 'Invoice' }),
    },
  })
  const press = async (name: string | RegExp) =>
    context.user.press(await screen.findByRole('button', { name }))
  const decide = async (title: string, buttonName: string) => {
    await screen.findByText(title)
    await layOutViewer()
    await press(buttonName)
  }
  return { ...context, press, decide }
}

it('confirms the documents after each has been shown', async () => {
  const { decide, press, getCurrentRoute } = renderBulkSign()

  await decide('Lease', INCLUDE)
  await decide('Invoice', INCLUDE)
  await press('Confirm')

  expect(getCurrentRoute().params).toMatchObject({
    documents: [{ id: 'lease' }, { id: 'invoice' }],
  })
})

it('leaves out a skipped document', async () => {
  const { decide, press, getCurrentRoute } = renderBulkSign()

  await decide('Lease', SKIP)
  await decide('Invoice', INCLUDE)
  await press('Confirm')

  expect(getCurrentRoute().params).toMatchObject({ documents: [{ id: 'invoice' }] })
})

it('includes a skipped document that is opened again from the list', async () => {
  const { decide, press } = renderBulkSign()
  await decide('Lease', SKIP)
  await decide('Invoice', INCLUDE)

  await press(/Lease/)
  await decide('Lease', INCLUDE)

  expect(await screen.findByText('Ready to sign 2 documents')).toBeOnTheScreen()
})

it('has nothing to confirm when every document is skipped', async () => {
  const { decide } = renderBulkSign()

  await decide('Lease', SKIP)
  await decide('Invoice', SKIP)

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
})
