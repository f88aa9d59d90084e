import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'

import { createMemoryStorage } from '@/adapters/storage'

import { createQueryClient } from './queryClient'
import {
  createQueryPersister,
  MAX_PERSISTED_DOCUMENT_QUERY_COUNT,
  PERSIST_OPTIONS,
} from './queryPersister'

jest.useFakeTimers()

function createCache() {
  const persister = createQueryPersister(createMemoryStorage())
  const queryClient = createQueryClient()
  const save = () => persistQueryClientSave({ ...PERSIST_OPTIONS, persister, queryClient })
  async function restore() {
    jest.runOnlyPendingTimers()
    const restored = createQueryClient()
    await persistQueryClientRestore({ ...PERSIST_OPTIONS, persister, queryClient: restored })
    return restored
  }
  return { persister, queryClient, restore, save }
}

it('keeps the last data, and its time, of a query whose refetch failed', async () => {
  const { queryClient, restore, save } = createCache()
  queryClient.setQueryData(['documents'], 'list', { updatedAt: 1000 })
  await queryClient.prefetchQuery({
    queryKey: ['documents'],
    queryFn: () => Promise.reject(new Error('Offline')),
  })

  await save()

  expect((await restore()).getQueryState(['documents'])).toMatchObject({
    data: 'list',
    dataUpdatedAt: 1000,
    error: null,
  })
})

it('stores no staff data', async () => {
  const { queryClient, restore, save } = createCache()
  queryClient.setQueryData(['staff', 'cases'], 'cases')

  await save()

  expect((await restore()).getQueryData(['staff', 'cases'])).toBeUndefined()
})

it('drops the oldest document queries over the limit', async () => {
  const { queryClient, restore, save } = createCache()
  for (let index = 0; index <= MAX_PERSISTED_DOCUMENT_QUERY_COUNT; index += 1) {
    queryClient.setQueryData(['documents', index], index, { updatedAt: index + 1 })
  }

  await save()

  const restored = await restore()
  expect([0, 1].map((index) => restored.getQueryData(['documents', index]))).toEqual([undefined, 1])
})

it('writes nothing that was waiting when the cache is removed', async () => {
  const { persister, queryClient, restore, save } = createCache()
  queryClient.setQueryData(['documents'], 'list')
  await save()

  await persister.removeClient()

  expect((await restore()).getQueryData(['documents'])).toBeUndefined()
})
