import { UPLOAD_MIME_TYPES } from '@sonbit/contract/files';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { LocalFile, Permission } from '@/lib/device';

export type FileSource = 'camera' | 'library' | 'files';

export const CAMERA_PERMISSION: Permission = {
  getStatus: () => getCameraPermissionsAsync(),
  request: () => requestCameraPermissionsAsync(),
};

function toLocalFile({ assets }: ImagePickerResult): LocalFile | undefined {
  const [asset] = assets ?? [];
  return (
    asset && { uri: asset.uri, name: asset.fileName ?? 'photo.jpg', mime: asset.mimeType ?? 'image/jpeg' }
  );
}

/** Returns `undefined` when the user cancels. The system's photo and file pickers need no permission. */
export async function pickFile(source: FileSource): Promise<LocalFile | undefined> {
  if (source === 'files') {
    const [asset] = (await getDocumentAsync({ type: [...UPLOAD_MIME_TYPES, 'image/heic'] })).assets ?? [];
    return asset && { uri: asset.uri, name: asset.name, mime: asset.mimeType ?? '' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return toLocalFile(await launchPicker({ mediaTypes: 'images' }));
}

/** Returns the photo that arrived after Android had killed the app, once. */
export async function takePendingPhoto(): Promise<LocalFile | undefined> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? toLocalFile(result) : undefined;
}
