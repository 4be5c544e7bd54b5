import type { Directory, File } from 'expo-file-system';

export function createDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export function removeEntry(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
