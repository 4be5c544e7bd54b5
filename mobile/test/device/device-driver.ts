import type { Device, LocalNotification } from '@/lib/device';

export interface TestFile {
  name: string;
  mime: string;
  text: string;
}

/** Acts as the user and the operating system around one implementation of `Device`. */
export interface DeviceDriver {
  device: Device;
  readFileText(uri: string): Promise<string>;
  /** Sets what the user picks in the next system picker. Null cancels it. */
  setNextPick(file: TestFile | null): void;
  /** The file that another app last received. */
  getSharedFile(): Promise<Omit<TestFile, 'mime'>>;
  getPrintedDocument(): Promise<{ title: string; html: string }>;
  listShownNotifications(): Pick<LocalNotification, 'title' | 'body'>[];
  tapNotification(): void;
  listReminders(): { title: string; date: Date }[];
  isBrightnessMaximized(): boolean;
}

/** It has no assertion of its own, so that it runs both under Jest and inside a browser page. */
export interface DeviceCase {
  title: string;
  getActual(driver: DeviceDriver): Promise<unknown>;
  expected: unknown;
}

export async function getSettledStatus(promise: Promise<unknown>): Promise<'fulfilled' | 'rejected'> {
  const [{ status }] = await Promise.allSettled([promise]);
  return status;
}
