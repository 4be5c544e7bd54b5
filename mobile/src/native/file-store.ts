import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileArea, FileStore, StoredFile } from '@/lib/device';
import { createDirectory, removeEntry, toSafeFileName } from './file-entries';
import { fileKeyValueStore, getValueDirectory } from './file-key-value-store';

const FILE_AREAS: FileArea[] = ['cached', 'saved'];
const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// The pickers, the image manipulator and the printer keep their copies in these cache subdirectories.
const TEMPORARY_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];

/** The layout of an area is `<accountId>/<fileId>/<name>`. */
function getAreaDirectory(area: FileArea, ...segments: string[]): Directory {
  // Both systems empty the cache directory when space is low.
  if (area === 'saved') return new Directory(Paths.document, 'saved-files', ...segments);
  // iOS copies its document directory to iCloud backups. Android has backups off, and purges a running app's cache.
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'files', ...segments);
}

function getDownloadFile(fileId: string, extension: 'partial' | 'chunk'): File {
  return new File(
    createDirectory(new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME)),
    `${fileId}.${extension}`,
  );
}

function toStoredFile(id: string, area: FileArea, file: File): StoredFile {
  return { id, area, uri: file.uri, sizeBytes: file.size, savedAtMs: file.lastModified ?? 0 };
}

function listAreaFiles(accountId: string, area: FileArea): StoredFile[] {
  const accountDirectory = getAreaDirectory(area, accountId);
  if (!accountDirectory.exists) return [];
  return accountDirectory.list().flatMap((entry) => {
    const file = entry instanceof Directory ? entry.list()[0] : undefined;
    return file instanceof File ? [toStoredFile(entry.name, area, file)] : [];
  });
}

/** Uses a handle because, on a full iOS disk, `File.write` with `append` raises a native exception. */
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export const nativeFileStore: FileStore = {
  async createUploadForm({ uri, name, mime }) {
    const form = new FormData();
    // React Native's XMLHttpRequest streams a part of this shape from disk.
    form.append('file', { uri, name, type: mime } as unknown as Blob);
    return { form, sizeBytes: new File(uri).size };
  },

  listFiles: async (accountId) => FILE_AREAS.flatMap((area) => listAreaFiles(accountId, area)),

  getFreeBytes: async () => Paths.availableDiskSpace,

  async getPartialSize(fileId) {
    const partialFile = getDownloadFile(fileId, 'partial');
    return partialFile.exists ? partialFile.size : 0;
  },

  async downloadChunk({ fileId, isContinuation, url, ...options }) {
    // Android leaves what it has received when a download fails, so a chunk has a file of its own.
    const chunkFile = getDownloadFile(fileId, 'chunk');
    await File.downloadFileAsync(url, chunkFile, { ...options, idempotent: true });
    const partialFile = getDownloadFile(fileId, 'partial');
    if (isContinuation) {
      appendBytes(partialFile, await chunkFile.bytes());
      chunkFile.delete();
    } else {
      await chunkFile.move(partialFile, { overwrite: true });
    }
  },

  async completeDownload(accountId, { id, name }, area) {
    const destination = new File(
      createDirectory(getAreaDirectory(area, accountId, id)),
      toSafeFileName(name),
    );
    await getDownloadFile(id, 'partial').move(destination, { overwrite: true });
    return toStoredFile(id, area, destination);
  },

  async moveToSavedArea(accountId, file) {
    const { id, area, uri } = file;
    // Moving a file onto itself with `overwrite` deletes it.
    if (area === 'saved') return file;
    const source = new File(uri);
    const destination = new File(createDirectory(getAreaDirectory('saved', accountId, id)), source.name);
    await source.move(destination, { overwrite: true });
    removeEntry(getAreaDirectory(area, accountId, id));
    return toStoredFile(id, 'saved', destination);
  },

  // Only the legacy API reads a byte range as base64 without copying it through JavaScript.
  readBase64: (file, { offset, length }) =>
    readAsStringAsync(file.uri, { encoding: 'base64', position: offset, length }),

  shareFile: (file, { name, mime }) => shareAsync(file.uri, { mimeType: mime, dialogTitle: name }),

  async removeFile(accountId, fileId) {
    for (const area of FILE_AREAS) removeEntry(getAreaDirectory(area, accountId, fileId));
    removeEntry(getDownloadFile(fileId, 'partial'));
    removeEntry(getDownloadFile(fileId, 'chunk'));
  },

  async removeAllFiles() {
    for (const area of FILE_AREAS) removeEntry(getAreaDirectory(area));
    removeEntry(getValueDirectory());
    for (const name of TEMPORARY_DIRECTORY_NAMES) removeEntry(new Directory(Paths.cache, name));
  },

  keyValueStore: fileKeyValueStore,
};
