import { Directory, File, Paths } from 'expo-file-system';
import type { KeyValueStore } from '@/lib/storage/storage-area';
import { createDirectory, removeEntry } from './file-entries';

// Stands for "/" in a file name. A key has only letters, digits, "-", "_" and "/".
const SEPARATOR = '~';

export function getValueDirectory(): Directory {
  return new Directory(Paths.document, 'saved-values');
}

function getValueFile(key: string): File {
  return new File(getValueDirectory(), key.replaceAll('/', SEPARATOR));
}

async function readValue(key: string): Promise<string | null> {
  const file = getValueFile(key);
  return file.exists ? file.text() : null;
}

export const fileKeyValueStore: KeyValueStore = {
  async getAllKeys() {
    const directory = getValueDirectory();
    return directory.exists ? directory.list().map(({ name }) => name.replaceAll(SEPARATOR, '/')) : [];
  },

  getItem: readValue,

  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await readValue(key)] as const)),

  async setItem(key, value) {
    // Written elsewhere first, so that a crash or a full disk cannot leave half a value.
    const temporaryFile = new File(Paths.cache, 'pending-value');
    temporaryFile.write(value);
    createDirectory(getValueDirectory());
    temporaryFile.moveSync(getValueFile(key), { overwrite: true });
  },

  async multiRemove(keys) {
    for (const key of keys) removeEntry(getValueFile(key));
  },
};
