import type { Directory, File } from 'expo-file-system';

export function createDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export function removeEntry(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

/** Keeps the extension, and stays within the 255-byte file name limit in any script. */
export function toSafeFileName(name: string): string {
  return Array.from(name.replace(/^\.|[/\\:*?"<>|%#[\]{}^`]/g, '_'))
    .slice(-60)
    .join('');
}
