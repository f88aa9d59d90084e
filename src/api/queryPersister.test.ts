import { createMemoryStorage } from '@/adapters/storage'

import { createQueryClient } from './queryClient'
import { createQueryPersister, MAX_PERSISTED_DOCUMENT_QUERY_COUNT } from './queryPersister'

jest.useFakeTimers()

function createCache() {
  const storage = createMemoryStorage()
  const queryClient = createQueryClient()
  const persister = createQueryPersister(queryClient, storage)
  function restore() {
    jest.runOnlyPendingTimers()
    const restored = createQueryClient()
    createQueryPersister(restored, storage)
    return restored
  }
  return { persister, queryClient, restore, storage }
}

it('keeps the last data, and its time, of a query whose refetch failed', async () => {
  const { queryClient, restore } = createCache()
  queryClient.setQueryData(['documents'], 'list', { updatedAt: 1000 })
  await queryClient.prefetchQuery({
    queryKey: ['documents'],
    queryFn: () => Promise.reject(new Error('Offline')),
  })

  expect(restore().getQueryState(['documents'])).toMatchObject({
    data: 'list',
    dataUpdatedAt: 1000,
    error: null,
  })
})

it('stores no staff data', () => {
  const { queryClient, restore } = createCache()
  queryClient.setQueryData(['staff', 'cases'], 'cases')

  expect(restore().getQueryData(['staff', 'cases'])).toBeUndefined()
})

it('drops the oldest document queries over the limit', () => {
  const { queryClient, restore } = createCache()
  for (let index = 0; index <= MAX_PERSISTED_DOCUMENT_QUERY_COUNT; index += 1) {
    queryClient.setQueryData(['documents', index], index, { updatedAt: index + 1 })
  }

  const restored = restore()
  expect([0, 1].map((index) => restored.getQueryData(['documents', index]))).toEqual([undefined, 1])
})

it('writes nothing that was waiting when the cache is removed', () => {
  const { persister, queryClient, restore } = createCache()
  queryClient.setQueryData(['documents'], 'list')

  persister.clear()

  expect(restore().getQueryData(['documents'])).toBeUndefined()
})

it('writes nothing for the progress of a download', () => {
  const { queryClient, storage } = createCache()
  const setItem = jest.spyOn(storage, 'setItem')

  queryClient.setQueryData(['files', 'progress'], 0.5)
  jest.runOnlyPendingTimers()

  expect(setItem).not.toHaveBeenCalled()
})

it('starts empty when the stored text is damaged', () => {
  const { restore, storage } = createCache()

  storage.setItem('absah.queries', '{"version":1,"quer')

  expect(restore().getQueryCache().getAll()).toEqual([])
})
