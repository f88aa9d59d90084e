import '@dev/testing/nativeLibraries'

import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import { nativeSharing } from './sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

function createLocalFile() {
  const file = new File(Paths.cache, 'Sewa.pdf')
  file.write('%PDF-')
  return { uri: file.uri, name: file.name, sizeBytes: file.size }
}

afterEach(() => jest.restoreAllMocks())

it('saves through the share sheet on iOS, without claiming success', async () => {
  const file = createLocalFile()

  expect(await nativeSharing.save(file, 'application/pdf')).toBe(false)
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'Sewa.pdf',
  })
})

it('saves into the chosen directory on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document)

  expect(await nativeSharing.save(createLocalFile(), 'application/pdf')).toBe(true)
  expect(new File(Paths.document, 'Sewa.pdf').textSync()).toBe('%PDF-')
})

it("treats Android's cancelled directory picker as no error", async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' })

  expect(await nativeSharing.save(createLocalFile(), 'application/pdf')).toBe(false)
})
