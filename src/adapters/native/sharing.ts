import { Directory, File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import type { LocalFile, SharingAdapter } from '../files'

function share(file: LocalFile, mimeType: string): Promise<void> {
  return shareAsync(file.uri, { mimeType, dialogTitle: file.name })
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync()
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null
    throw error
  }
}

export const nativeSharing: SharingAdapter = {
  share,

  async save(file, mimeType) {
    if (Platform.OS === 'ios') {
      // "Save to Files" is in the share sheet, which does not report the user's choice.
      await share(file, mimeType)
      return false
    }
    // The Storage Access Framework needs no permission, and renames instead of overwriting.
    const directory = await pickDirectory()
    directory?.createFile(file.name, mimeType).write(await new File(file.uri).bytes())
    return directory !== null
  },
}
