import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { pickFile } from '@/features/files/upload/pick-file';
import { nativeDevice } from '@/native/device';
import { CASES_BY_SERVICE } from './cases';
import { mockBrightnessLibrary } from './phone-brightness';
import { mockFileLibraries } from './phone-files';
import { mockNotificationLibrary } from './phone-notifications';

jest.mock('expo-brightness');
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

const { brightness, fileStore, printer } = nativeDevice;

function createPhoneDriver() {
  return {
    device: nativeDevice,
    ...mockBrightnessLibrary(),
    ...mockFileLibraries(),
    ...mockNotificationLibrary(),
  };
}

let driver: ReturnType<typeof createPhoneDriver>;
beforeEach(() => {
  driver = createPhoneDriver();
});
afterEach(() => Promise.all([fileStore.removeAllFiles(), brightness.restoreBrightness()]));

describe.each(Object.entries(CASES_BY_SERVICE))('%s', (_service, cases) => {
  test.each(cases)('$title', async ({ getActual, expected }) => {
    expect(await getActual(driver)).toEqual(expected);
  });
});

describe('only on a phone', () => {
  const DOCUMENT = { html: '<p>Text</p>', title: 'Certificate' };

  test('restoring the brightness returns control to the system, at the user’s level', async () => {
    await brightness.maximizeBrightness();

    await brightness.restoreBrightness();

    expect(driver.brightnessLevels).toEqual({ system: 0.3, window: undefined });
  });

  test('a second restore keeps the level that the user has set since the first', async () => {
    await brightness.maximizeBrightness();
    await brightness.restoreBrightness();
    driver.brightnessLevels.system = 0.6;

    await brightness.restoreBrightness();

    expect(driver.brightnessLevels.system).toBe(0.6);
  });

  test('a PDF is printed on A4, without the system font scale', async () => {
    await printer.sharePdf(DOCUMENT);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: DOCUMENT.html,
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test('removeAllFiles removes a printed PDF', async () => {
    await printer.sharePdf(DOCUMENT);
    const [uri] = jest.mocked(shareAsync).mock.lastCall;

    await fileStore.removeAllFiles();

    expect(new File(uri).exists).toBe(false);
  });

  test.each(['files', 'library'])('removeAllFiles removes a copy from the %s source', async (source) => {
    driver.setNextPick({ name: 'proof.png', mime: 'image/png', text: 'PNG' });
    const { uri } = await pickFile(source);

    await fileStore.removeAllFiles();

    expect(new File(uri).exists).toBe(false);
  });

  test('an upload form has a part that React Native streams from disk', async () => {
    driver.setNextPick({ name: '면허증.pdf', mime: 'application/pdf', text: '%PDF-1.7' });
    const file = await pickFile('files');

    const { form } = await fileStore.createUploadForm(file);

    expect(form.getParts()).toMatchObject([
      {
        fieldName: 'file',
        uri: file.uri,
        name: '면허증.pdf',
        headers: { 'content-type': 'application/pdf' },
      },
    ]);
  });
});
