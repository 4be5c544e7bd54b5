import { Platform } from 'react-native';

/**
 * Keeps saved courses and handouts out of iCloud backups, as Apple requires of content that can be downloaded
 * again. expo-file-system cannot set this attribute. Android has backups off in its manifest.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    // Imported here, because the library throws where it is not linked, which includes Android.
    const { DocumentDirectoryPath, mkdir } = await import('@dr.pogodin/react-native-fs');
    await mkdir(DocumentDirectoryPath, { NSURLIsExcludedFromBackupKey: true });
  }
}
