import { MAX_FILE_CACHE_BYTES, selectEvictedKeys } from './cacheEviction'

it('evicts the oldest entries beyond the cap', () => {
  const entries = ['newest', 'older', 'oldest'].map((cacheKey) => ({
    cacheKey,
    sizeBytes: MAX_FILE_CACHE_BYTES / 2,
  }))

  expect(selectEvictedKeys(entries)).toEqual(['oldest'])
})

it('keeps the newest entry whatever its size', () => {
  expect(selectEvictedKeys([{ cacheKey: 'newest', sizeBytes: MAX_FILE_CACHE_BYTES + 1 }])).toEqual(
    [],
  )
})
