import 'react-native-gesture-handler/jestSetup'

import { notifyManager } from '@tanstack/react-query'
import { act, configure } from '@testing-library/react-native'

configure({ asyncUtilTimeout: 15_000 })

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  }
})

require('react-native-reanimated').setUpTests()

// React Query updates components in a timer, and FlashList in an animation frame. No test starts
// either, so they enter `act` here.
notifyManager.setNotifyFunction((notify) => void act(notify))
const requestFrame = requestAnimationFrame
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((time) => void act(() => callback(time)))
