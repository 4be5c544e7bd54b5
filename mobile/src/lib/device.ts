import type { Alert } from '@sonbit/contract/alerts';

type Unsubscribe = () => void;

export interface SecretStore {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

export interface StoredFile {
  id: string;
  uri: string;
  sizeBytes: number;
  savedAtMs: number;
}

interface FileDownload {
  id: string;
  /** The file name that other apps see when the file is shared. */
  name: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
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
  /** Stores nothing unless the whole file arrives. */
  downloadFile(accountId: string, download: FileDownload): Promise<StoredFile>;
  readBase64(file: StoredFile, range: { offset: number; length: number }): Promise<string>;
  shareFile(file: StoredFile, details: { name: string; mime: string }): Promise<void>;
  removeFile(accountId: string, fileId: string): Promise<void>;
  /** Removes the files of every account, and the copies that pickers left behind. */
  removeAllFiles(): Promise<void>;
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
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(handler: (target: NotificationTarget) => void): Unsubscribe;
}

export interface Brightness {
  maximizeBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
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
