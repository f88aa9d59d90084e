import { createMemoryStorage } from '@/adapters/storage'

import { createOfflinePin } from './offlinePin'

jest.useFakeTimers()

function createSavedPin(wrongAttemptCount = 0) {
  const storage = createMemoryStorage()
  const offlinePin = createOfflinePin(storage, () => 'salt')
  offlinePin.save('246813')
  for (let attempt = 0; attempt < wrongAttemptCount; attempt += 1) offlinePin.check('000000')
  return { offlinePin, storage }
}

it('does not store the PIN itself', () => {
  expect(createSavedPin().storage.getItem('absah.pin')).not.toContain('246813')
})

it('counts wrong PINs down', () => {
  expect(createSavedPin(1).offlinePin.check('000000')).toEqual({
    status: 'wrong',
    remainingAttemptCount: 3,
  })
})

it('refuses even the right PIN after five wrong ones', () => {
  expect(createSavedPin(5).offlinePin.check('246813')).toEqual({
    status: 'locked',
    retryAfterSeconds: 1800,
  })
})

it('accepts the PIN again after 30 minutes', () => {
  const { offlinePin } = createSavedPin(5)

  jest.advanceTimersByTime(30 * 60_000)

  expect(offlinePin.check('246813')).toEqual({ status: 'correct' })
})

it('locks for 2 hours the second time in a row', () => {
  const { offlinePin } = createSavedPin(5)
  jest.advanceTimersByTime(30 * 60_000)

  const results = Array.from({ length: 5 }, () => offlinePin.check('000000'))

  expect(results.at(-1)).toEqual({ status: 'locked', retryAfterSeconds: 7200 })
})

it('checks nothing once cleared', () => {
  const { offlinePin } = createSavedPin()

  offlinePin.clear()

  expect(offlinePin.check('246813')).toEqual({ status: 'unavailable' })
})
