import { Directory, File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

import type { LocalFile, SharingAdapter } from '../files'

/** Android 10, from which an app can add a file to Downloads without a permission. */
const MEDIA_STORE_API_LEVEL = 29

function share(file: LocalFile, mimeType: string): Promise<void> {
  return shareAsync(file.uri, { mimeType, dialogTitle: file.name })
}

async function saveToDownloads({ name, uri }: LocalFile, mimeType: string): Promise<void> {
  // The library takes a path, and does not decode the escapes of a URI.
  const path = decodeURIComponent(uri.replace('file://', ''))
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name, parentFolder: '', mimeType },
    'Download',
    path,
  )
}

/** Resolves to false when the user cancels the picker. */
async function saveToPickedDirectory({ name, uri }: LocalFile, mimeType: string): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync()
    directory.createFile(name, mimeType).write(await new File(uri).bytes())
    return true
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return false
    throw error
  }
}

export const nativeSharing: SharingAdapter = {
  share,

  async save(file, mimeType) {
    if (Platform.OS !== 'android') {
      // "Save to Files" is in the share sheet, which does not report the user's choice.
      await share(file, mimeType)
      return false
    }
    // From Android 11, the directory picker does not let the user choose Downloads.
    if (Platform.Version < MEDIA_STORE_API_LEVEL) return saveToPickedDirectory(file, mimeType)
    await saveToDownloads(file, mimeType)
    return true
  },
}
