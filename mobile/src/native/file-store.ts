import { MAX_DOCUMENT_MEGABYTES } from '@sonbit/contract/files';
import { Directory, File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileStore, StoredFile } from '@/lib/device';
import { StorageFullError } from '@/lib/storage/account-storage';

const LARGEST_DOWNLOAD_BYTES = MAX_DOCUMENT_MEGABYTES * 1024 ** 2;
const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// The pickers and the image manipulator keep their copies in these cache subdirectories.
const TEMPORARY_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

/** The layout is `files/<accountId>/<fileId>/<name>`. */
function getDirectory(...segments: string[]): Directory {
  // iOS copies its document directory to iCloud backups. Android has backups off, and purges a running app's cache.
  const root = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  return new Directory(root, 'files', ...segments);
}

function createDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function removeDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function toStoredFile(id: string, file: File): StoredFile {
  return { id, uri: file.uri, sizeBytes: file.size, savedAtMs: file.lastModified ?? 0 };
}

/** Keeps the extension, and stays within the 255-byte file name limit in any script. */
function toSafeFileName(name: string): string {
  return Array.from(name.replace(/^\.|[/\\:*?"<>|%#[\]{}^`]/g, '_'))
    .slice(-60)
    .join('');
}

export const nativeFileStore: FileStore = {
  async createUploadForm({ uri, name, mime }) {
    const form = new FormData();
    // React Native's XMLHttpRequest streams a part of this shape from disk.
    form.append('file', { uri, name, type: mime } as unknown as Blob);
    return { form, sizeBytes: new File(uri).size };
  },

  async listFiles(accountId) {
    const accountDirectory = getDirectory(accountId);
    if (!accountDirectory.exists) return [];
    return accountDirectory.list().flatMap((entry) => {
      const file = entry instanceof Directory ? entry.list()[0] : undefined;
      return file instanceof File ? [toStoredFile(entry.name, file)] : [];
    });
  },

  async downloadFile(accountId, { id, name, url, headers, signal, onProgress }) {
    // Android leaves a partial file when a download fails, so the file is moved in only once complete.
    const file = new File(createDirectory(new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME)), id);
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    }).catch((cause: unknown) => {
      const isDiskFull = Paths.availableDiskSpace < LARGEST_DOWNLOAD_BYTES;
      throw isDiskFull ? new StorageFullError(`No disk space for file ${id}`, { cause }) : cause;
    });
    const destination = new File(createDirectory(getDirectory(accountId, id)), toSafeFileName(name));
    await file.move(destination, { overwrite: true });
    return toStoredFile(id, destination);
  },

  // Only the legacy API reads a byte range as base64 without copying it through JavaScript.
  readBase64: (file, { offset, length }) =>
    readAsStringAsync(file.uri, { encoding: 'base64', position: offset, length }),

  shareFile: (file, { name, mime }) => shareAsync(file.uri, { mimeType: mime, dialogTitle: name }),

  async removeFile(accountId, fileId) {
    removeDirectory(getDirectory(accountId, fileId));
  },

  async removeAllFiles() {
    removeDirectory(getDirectory());
    for (const name of TEMPORARY_DIRECTORY_NAMES) removeDirectory(new Directory(Paths.cache, name));
  },
};
