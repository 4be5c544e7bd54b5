import { type FileSource, pickFile } from '@/features/files/upload/pick-file';
import type { DeviceCase, TestFile } from './device-driver';

const PDF_FILE = { name: '면허증.pdf', mime: 'application/pdf', text: '%PDF-1.7' };
const PHOTO_FILE = { name: 'photo.png', mime: 'image/png', text: 'PNG' };

function buildSourceCases(source: FileSource, file: TestFile): DeviceCase[] {
  return [
    {
      title: `returns the name, type and content of a file from the ${source} source`,
      async getActual({ setNextPick, readFileText }) {
        setNextPick(file);
        const { name, mime, uri } = await pickFile(source);
        return { name, mime, text: await readFileText(uri) };
      },
      expected: file,
    },
    {
      title: `returns undefined when the ${source} source is cancelled`,
      getActual({ setNextPick }) {
        setNextPick(null);
        return pickFile(source);
      },
      expected: undefined,
    },
  ];
}

/** In a browser, the web versions of Expo's pickers are the stand-ins. */
export const PICKER_CASES: DeviceCase[] = [
  ...buildSourceCases('files', PDF_FILE),
  ...buildSourceCases('library', PHOTO_FILE),
  ...buildSourceCases('camera', PHOTO_FILE),
  {
    title: 'measures a picked file for its upload',
    async getActual({ device: { fileStore }, setNextPick }) {
      setNextPick(PDF_FILE);
      return (await fileStore.createUploadForm(await pickFile('files'))).sizeBytes;
    },
    expected: 8,
  },
];
