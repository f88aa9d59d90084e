import { renderComponent } from '@dev/testing/renderScreen'
import { useQuery } from '@tanstack/react-query'
import { screen } from '@testing-library/react-native'

import { Text } from '@/ui'

import { ErrorBoundary } from './ErrorBoundary'

function Title({ fetchTitle }: { fetchTitle: () => Promise<string> }) {
  const title = useQuery({ queryKey: ['title'], queryFn: fetchTitle }).data
  if (title === 'malformed') throw new Error('The title cannot be rendered')
  return <Text>{title}</Text>
}

afterEach(() => jest.restoreAllMocks())

it('loads again the data that a screen failed to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const fetchTitle = jest.fn().mockResolvedValueOnce('malformed').mockResolvedValue('Lease')
  const { user } = renderComponent(
    <ErrorBoundary>
      <Title fetchTitle={fetchTitle} />
    </ErrorBoundary>,
  )

  await user.press(await screen.findByRole('button', { name: 'Try again' }))

  expect(await screen.findByText('Lease')).toBeOnTheScreen()
})
