import type { Alert } from '@sonbit/contract/alerts';
import type { KeyValueStore } from './storage/storage-area';

type Unsubscribe = () => void;

export interface SecretStore {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

/** A `cached` file can be evicted at any time. A `saved` file stays until it is removed. */
export type FileArea = 'cached' | 'saved';

export interface StoredFile {
  id: string;
  area: FileArea;
  uri: string;
  sizeBytes: number;
  savedAtMs: number;
}

interface ChunkDownload {
  fileId: string;
  /** Whether the response continues the partial file. Otherwise it replaces it. */
  isContinuation: boolean;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(progress: { bytesWritten: number; totalBytes: number }): void;
}

/** A file that the user picked. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

export interface FileStore {
  /** Returns a multipart form that holds `file` in the field `file`. */
  createUploadForm(file: LocalFile): Promise<{ form: FormData; sizeBytes: number }>;
  listFiles(accountId: string): Promise<StoredFile[]>;
  getFreeBytes(): Promise<number>;
  /** The size of an unfinished download, or 0. */
  getPartialSize(fileId: string): Promise<number>;
  /** Streams a response into the partial file, which changes only if the whole response arrives. */
  downloadChunk(download: ChunkDownload): Promise<void>;
  /** Turns the partial file into a stored one. Other apps see `name` when the file is shared. */
  completeDownload(
    accountId: string,
    file: { id: string; name: string },
    area: FileArea,
  ): Promise<StoredFile>;
  moveToSavedArea(accountId: string, file: StoredFile): Promise<StoredFile>;
  readBase64(file: StoredFile | LocalFile, range: { offset: number; length: number }): Promise<string>;
  shareFile(file: StoredFile, details: { name: string; mime: string }): Promise<void>;
  /** Also removes the partial file. */
  removeFile(accountId: string, fileId: string): Promise<void>;
  /** Removes the files of every account, `keyValueStore`, and the copies that pickers and the printer left behind. */
  removeAllFiles(): Promise<void>;
  /** Keeps each value in a file of its own, so AsyncStorage's size limits do not apply. */
  keyValueStore: KeyValueStore;
}

interface PermissionStatus {
  granted: boolean;
  canAskAgain: boolean;
}

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export interface NotificationTarget {
  targetRoute: string;
  alertId?: string;
}

export interface LocalNotification {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Reminder extends LocalNotification {
  date: Date;
}

export interface LocalNotifications {
  permission: Permission;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Cancels every scheduled reminder, then schedules those of `reminders` that are not past. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(handler: (target: NotificationTarget) => void): Unsubscribe;
}

export interface Brightness {
  maximizeBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
}

export interface Printer {
  /** Renders `html` on A4 paper, and offers the PDF to other apps as `<title>.pdf`. */
  sharePdf(document: { html: string; title: string }): Promise<void>;
}

export interface PushChannel {
  register(): Promise<void>;
  onReceive(handler: (alert: Alert) => void): Unsubscribe;
  unregister(): Promise<void>;
}

/** The platform services that an entry point passes to `start`. */
export interface Device {
  secretStore: SecretStore;
  fileStore: FileStore;
  notifications: LocalNotifications;
  brightness: Brightness;
  printer: Printer;
  openSettings(): Promise<void>;
  pushChannel?: PushChannel;
  /** The URLs of pdf.js's files by name, where they are not those in the app's `public/` directory. */
  pdfjsUrls?: Record<string, string>;
}

let currentDevice: Device | undefined;

export function setDevice(device: Device): void {
  currentDevice = device;
}

export function getDevice(): Device {
  if (!currentDevice) throw new Error('getDevice() was called before start()');
  return currentDevice;
}
