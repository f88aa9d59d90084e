import '@dev/testing/nativeLibraries'

import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'

import type { DownloadRequest } from '../files'
import { nativeFiles } from './files'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('../cacheEviction', () => ({
  // A cap of two entries, since the real one needs 200 MiB of files.
  selectEvictedKeys: (entries: { cacheKey: string }[]) =>
    entries.slice(2).map(({ cacheKey }) => cacheKey),
}))

function downloadFile(overrides: Partial<DownloadRequest> = {}) {
  return nativeFiles.download({
    url: 'https://absah.test/file',
    headers: { Authorization: 'Bearer token' },
    cacheKey: 'first',
    fileName: 'Sewa.pdf',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  })
}

function createPickedFile(content: string) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.pdf')
  file.create({ intermediates: true })
  file.write(content)
  return file
}

afterEach(() => jest.restoreAllMocks())

it('returns the copy of a picked file under its original name', async () => {
  const { uri } = createPickedFile('%PDF-')
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Sewa.PDF', lastModified: 0 }] })

  expect(await nativeFiles.pickPdf()).toEqual({ uri, name: 'Sewa.PDF', sizeBytes: 5 })
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true }),
  )
})

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await nativeFiles.pickPdf()).toBeNull()
})

it('hashes the bytes of a file', async () => {
  const { uri } = createPickedFile('abc')

  expect(await nativeFiles.computeSha256(uri)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  )
})

it('appends a file to a form by its URI', async () => {
  const append = jest.fn()

  await nativeFiles.appendToForm({ append } as never, {
    partName: 'card',
    uri: 'file:///card.jpg',
    mimeType: 'image/jpeg',
  })

  expect(append).toHaveBeenCalledWith('card', {
    uri: 'file:///card.jpg',
    name: 'card',
    type: 'image/jpeg',
  })
})

it('finds a downloaded file in the cache', async () => {
  const file = await downloadFile()

  expect(file.name).toBe('Sewa.pdf')
  expect(nativeFiles.findCached('first')).toEqual(file)
})

it('reports a finished download as complete', async () => {
  const onProgress = jest.fn()

  await downloadFile({ onProgress })

  expect(onProgress).toHaveBeenLastCalledWith(1)
})

it('evicts the oldest download', async () => {
  for (const cacheKey of ['first', 'second', 'third']) await downloadFile({ cacheKey })

  expect(['first', 'second', 'third'].filter((key) => nativeFiles.findCached(key))).toEqual([
    'second',
    'third',
  ])
})

it.each([
  ['iOS', 'Unable to download a file: response has status 401', 401],
  ['Android', 'Unable to download a file: response has status: 404', 404],
  ['a lost connection', 'Unable to resolve host "absah.test"', null],
])('reads the HTTP status from the error of %s', async (_, message, status) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message))

  await expect(downloadFile()).rejects.toMatchObject({ status })
})

it('keeps the cached file, and no partial one, when a download fails', async () => {
  const cached = await downloadFile()
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, destination) => {
    ;(destination as File).write('partial')
    throw new Error('Connection reset')
  })

  await expect(downloadFile()).rejects.toThrow()

  expect(nativeFiles.findCached('first')).toEqual(cached)
  expect(new Directory(Paths.cache, 'downloads').list()).toEqual([])
})

it('removes downloads and picked copies together', async () => {
  const picked = createPickedFile('%PDF-')
  await downloadFile()

  nativeFiles.removeAll()

  expect(nativeFiles.findCached('first')).toBeNull()
  expect(picked.exists).toBe(false)
})
