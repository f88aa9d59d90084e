import { useNavigation } from '@react-navigation/native'
import { screen } from '@testing-library/react-native'
import { Button } from 'react-native'

import { renderScreen } from './renderScreen'

function LinkScreen() {
  const navigation = useNavigation()
  return <Button title="Sign" onPress={() => navigation.navigate('Sign', { documentId: '1' })} />
}

it('records navigation to a screen that is not rendered', async () => {
  const { getCurrentRoute, user } = renderScreen(LinkScreen)

  await user.press(screen.getByRole('button'))

  expect(getCurrentRoute()).toEqual({ name: 'Sign', params: { documentId: '1' } })
})
