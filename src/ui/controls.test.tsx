import { renderComponent } from '@dev/testing/renderScreen'
import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'

import { Banner, Button, SwitchRow, Text, TextField } from '@/ui'

describe('Button', () => {
  it('is disabled by a reason, and shows it', () => {
    renderComponent(<Button label="Send" disabledReason="Needs connection" onPress={jest.fn()} />)

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
    expect(screen.getByText('Needs connection')).toBeOnTheScreen()
  })

  it('ignores a press while loading', async () => {
    const onPress = jest.fn()
    const { user } = renderComponent(<Button label="Send" isLoading onPress={onPress} />)

    await user.press(screen.getByRole('button', { name: 'Send' }))

    expect(onPress).not.toHaveBeenCalled()
  })
})

describe('TextField', () => {
  it('applies the mask to pasted text', () => {
    const onChangeText = jest.fn()
    const mask = [/\d/, /\d/, '/', /\d/, /\d/]
    renderComponent(<TextField label="Day" value="" mask={mask} onChangeText={onChangeText} />)

    fireEvent.changeText(screen.getByLabelText('Day'), '0508')

    expect(onChangeText).toHaveBeenCalledWith('05/08')
  })

  it('announces the error in place of the hint', () => {
    renderComponent(
      <TextField
        label="Name"
        value=""
        hint="As on your ID"
        error="Required"
        onChangeText={jest.fn()}
      />,
    )

    expect(screen.getByRole('alert')).toHaveTextContent('Required')
    expect(screen.queryByText('As on your ID')).toBeNull()
  })
})

describe('SwitchRow', () => {
  it('reports the opposite value when pressed', async () => {
    const onValueChange = jest.fn()
    const { user } = renderComponent(
      <SwitchRow title="Biometrics" value onValueChange={onValueChange} />,
    )

    await user.press(screen.getByRole('switch', { name: 'Biometrics', checked: true }))

    expect(onValueChange).toHaveBeenCalledWith(false)
  })
})

describe('an error', () => {
  const message = 'Wrong PIN.'

  it.each([
    [
      'Text',
      <Text key="text" role="alert">
        {message}
      </Text>,
    ],
    ['Banner', <Banner key="banner" tone="danger" message={message} />],
    [
      'TextField',
      <TextField key="field" label="PIN" value="" error={message} onChangeText={jest.fn()} />,
    ],
  ])('in a %s is announced on iOS', (_, element) => {
    renderComponent(element)

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message)
  })

  it('in a Text is a live region on Android', () => {
    const replacement = jest.replaceProperty(Platform, 'OS', 'android')

    renderComponent(<Text aria-live="assertive">{message}</Text>)

    replacement.restore()
    expect(screen.getByText(message)).toHaveProp('accessibilityLiveRegion', 'assertive')
  })
})
