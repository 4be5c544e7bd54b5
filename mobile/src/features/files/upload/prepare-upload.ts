import {
  MAX_IMAGE_DIMENSION,
  MAX_UPLOAD_BYTES,
  UPLOAD_MESSAGES,
  type UPLOAD_MIME_TYPES,
} from '@sonbit/contract/files';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getDevice, type LocalFile } from '@/lib/device';
import { LocalizedError } from '@/lib/error-message';
import { getLocale } from '@/lib/i18n';
import { removeExtension } from '../file-name';

const JPEG_QUALITY = 0.85;

type UploadableFile = LocalFile & { mime: (typeof UPLOAD_MIME_TYPES)[number] };

/** A picked file that is resized, within the limits, and ready to send. */
export type PreparedUpload = UploadableFile & { form: FormData; sizeBytes: number };

/** A form's edit to a file: an upload replaces the saved file, null deletes it, and `undefined` keeps it. */
export type FileChange = PreparedUpload | null | undefined;

/** Limits the long side, and converts every format but PNG, such as HEIC, to JPEG. */
async function resizeImage({ uri, name, mime }: LocalFile): Promise<UploadableFile> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_IMAGE_DIMENSION) {
    const size =
      image.width >= image.height ? { width: MAX_IMAGE_DIMENSION } : { height: MAX_IMAGE_DIMENSION };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const isPng = mime === 'image/png';
  const saved = await image.saveAsync({
    format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A decoded camera photo holds tens of megabytes of native memory until it is released.
  image.release();
  context.release();
  return {
    uri: saved.uri,
    name: `${removeExtension(name)}.${isPng ? 'png' : 'jpg'}`,
    mime: isPng ? 'image/png' : 'image/jpeg',
  };
}

function rejectFormat(cause: unknown): never {
  throw new LocalizedError(UPLOAD_MESSAGES.unsupportedFormat[getLocale()], { cause });
}

/** Throws a `LocalizedError` that names the limit or the accepted formats. */
export async function prepareUpload(pickedFile: LocalFile): Promise<PreparedUpload> {
  const source = { ...pickedFile, name: pickedFile.name.normalize('NFC') };
  const file: UploadableFile =
    source.mime === 'application/pdf'
      ? { ...source, mime: source.mime }
      : await resizeImage(source).catch(rejectFormat);
  const { form, sizeBytes } = await getDevice().fileStore.createUploadForm(file);
  if (sizeBytes > MAX_UPLOAD_BYTES) throw new LocalizedError(UPLOAD_MESSAGES.tooLarge[getLocale()]);
  return { ...file, form, sizeBytes };
}
