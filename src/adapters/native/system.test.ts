import { phone } from '@dev/testing/nativeLibraries'
import NetInfo from '@react-native-community/netinfo'
import { waitFor } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import * as Haptics from 'expo-haptics'
import * as Linking from 'expo-linking'
import * as MailComposer from 'expo-mail-composer'
import { preventScreenCaptureAsync } from 'expo-screen-capture'
import { Platform } from 'react-native'

import {
  nativeAppState,
  nativeClipboard,
  nativeConnectivity,
  nativeDevice,
  nativeHaptics,
  nativeLinks,
  nativeMailComposer,
} from './system'

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }))
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Error: 'error' },
  notificationAsync: jest.fn(),
}))
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }))

const DRAFT = { recipient: 'help@example.com', subject: 'Q&A', body: 'Line 1\nLine 2' }

describe('app state', () => {
  it('reports changes until unsubscribed', () => {
    const listener = jest.fn()
    const unsubscribe = nativeAppState.subscribe(listener)

    phone.setAppState('unknown')
    phone.setAppState('background')
    unsubscribe()
    phone.setAppState('active')

    expect(listener.mock.calls).toEqual([['inactive'], ['background']])
  })

  it.each([
    ['android', 1],
    ['ios', 0],
  ] as const)('on %s, sets FLAG_SECURE %i times', async (platform, callCount) => {
    const replacement = jest.replaceProperty(Platform, 'OS', platform)

    await nativeAppState.preventSnapshots()

    replacement.restore()
    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(callCount)
  })
})

describe('connectivity', () => {
  it('treats an unknown network as connected', () => {
    const listener = jest.fn()
    const unsubscribe = nativeConnectivity.subscribe(listener)

    phone.setConnected(false)
    phone.setConnected(null)
    unsubscribe()

    expect(listener.mock.calls).toEqual([[true], [false], [true]])
  })

  it('polls no third party', () => {
    nativeConnectivity.subscribe(jest.fn())()

    expect(jest.mocked(NetInfo.configure).mock.calls[0]?.[0].reachabilityShouldRun?.()).toBe(false)
  })
})

describe('links', () => {
  it('reports the link that started the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('absah://app/verify')
    const listener = jest.fn()

    nativeLinks.subscribe(listener)

    await waitFor(() => expect(listener).toHaveBeenCalledWith('absah://app/verify'))
  })

  it('reports a link that arrives while the app runs', () => {
    const listener = jest.fn()
    nativeLinks.subscribe(listener)

    jest.mocked(Linking.addEventListener).mock.calls[0]?.[1]({ url: 'absah://app/verify' })

    expect(listener).toHaveBeenCalledWith('absah://app/verify')
  })
})

describe('mail composer', () => {
  it("uses the system's composer", async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true)

    expect(await nativeMailComposer.compose(DRAFT)).toBe(true)
    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      recipients: ['help@example.com'],
      subject: 'Q&A',
      body: DRAFT.body,
    })
  })

  it('opens another mail app when the composer is unavailable', async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false)

    await nativeMailComposer.compose(DRAFT)

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:help@example.com?subject=Q%26A&body=Line%201%0ALine%202',
    )
  })

  it('reports a phone without any mail app', async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false)
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'))

    expect(await nativeMailComposer.compose(DRAFT)).toBe(false)
  })
})

it('creates version 4 UUIDs', () => {
  expect(nativeDevice.createUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  )
})

it('reads the clipboard', async () => {
  jest.mocked(Clipboard.getStringAsync).mockResolvedValue('123 456')

  expect(await nativeClipboard.readText()).toBe('123 456')
})

it("plays the system's error feedback", () => {
  nativeHaptics.playError()

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error')
})
