import { randomUUID } from 'node:crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { TestFile } from './device-driver';
import { buildFileResponse } from './file-server';

// expo-file-system ships an in-memory mock of its native module, which jest-expo loads.

const CANCELLED_RESULT = { canceled: true, assets: null };

/** Each library writes its output to a cache subdirectory of its own, under a random name. */
function writeCacheFile(directoryName: string, text: string): string {
  const file = new File(Paths.cache, directoryName, randomUUID());
  file.create({ intermediates: true });
  file.write(text);
  return file.uri;
}

function setNextPick(file: TestFile | null): void {
  const pickAsset = async (directoryName, nameField) => {
    if (!file) return CANCELLED_RESULT;
    const uri = writeCacheFile(directoryName, file.text);
    return { canceled: false, assets: [{ uri, [nameField]: file.name, mimeType: file.mime }] };
  };
  jest.mocked(getDocumentAsync).mockImplementation(() => pickAsset('DocumentPicker', 'name'));
  for (const launchPicker of [launchCameraAsync, launchImageLibraryAsync])
    jest.mocked(launchPicker).mockImplementation(() => pickAsset('ImagePicker', 'fileName'));
}

async function getSharedFile() {
  const file = new File(jest.mocked(shareAsync).mock.lastCall[0]);
  return { name: file.name, text: await file.text() };
}

/** Mocks the libraries that download, pick, print and share files. A mock PDF holds its HTML. */
export function mockFileLibraries() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination, { headers }) => {
    const { status, body, isInterrupted } = buildFileResponse(url, headers.Authorization);
    if (status !== 200) throw new Error(`Response has status ${status}`);
    // Android streams into the destination, and leaves what it has received.
    destination.write(body);
    if (isInterrupted) throw new Error('Connection reset');
  });
  jest
    .mocked(readAsStringAsync)
    .mockImplementation(async (uri, { encoding, position, length }) =>
      Buffer.from(await new File(uri).bytes()).toString(encoding, position, position + length),
    );
  jest
    .mocked(printToFileAsync)
    .mockImplementation(async ({ html }) => ({ uri: writeCacheFile('Print', html), numberOfPages: 1 }));

  return {
    setNextPick,
    getSharedFile,
    readFileText: (uri) => new File(uri).text(),
    async getPrintedDocument() {
      const { name, text } = await getSharedFile();
      return { title: name.match(/^(.*)\.pdf$/)?.[1], html: text };
    },
  };
}
