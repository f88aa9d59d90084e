import '@dev/testing/nativeLibraries'

import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

import { nativeSharing } from './sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

function createLocalFile() {
  const file = new File(Paths.cache, 'Sewa.pdf')
  file.write('%PDF-')
  return { uri: file.uri, name: file.name, sizeBytes: file.size }
}

function setAndroidApiLevel(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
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

it('saves into Downloads from Android 10, by the decoded path', async () => {
  setAndroidApiLevel(29)
  const file = { uri: 'file:///cache/Sewa%20Ruko.pdf', name: 'Sewa Ruko.pdf', sizeBytes: 5 }

  expect(await nativeSharing.save(file, 'application/pdf')).toBe(true)
  expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
    { name: 'Sewa Ruko.pdf', parentFolder: '', mimeType: 'application/pdf' },
    'Download',
    '/cache/Sewa Ruko.pdf',
  )
})

it('saves into the chosen directory on Android 9', async () => {
  setAndroidApiLevel(28)
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document)

  expect(await nativeSharing.save(createLocalFile(), 'application/pdf')).toBe(true)
  expect(new File(Paths.document, 'Sewa.pdf').textSync()).toBe('%PDF-')
})

it("treats Android's cancelled directory picker as no error", async () => {
  setAndroidApiLevel(28)
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' })

  expect(await nativeSharing.save(createLocalFile(), 'application/pdf')).toBe(false)
})
