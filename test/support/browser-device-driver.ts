// Runs inside a page. `device.spec.ts` bundles it.
import { browserDevice } from '../../dev/entry/browser-device';
import { getScheduledReminders } from '../../dev/entry/browser-notifications';
import { CASES_BY_SERVICE } from '../../mobile/test/device/cases';
import type { DeviceDriver, TestFile } from '../../mobile/test/device/device-driver';

let downloadLink: HTMLAnchorElement;
HTMLAnchorElement.prototype.click = function recordDownload() {
  downloadLink = this;
};

const readFileText = async (uri: string) => (await fetch(uri)).text();
const listNotificationButtons = () => [...document.querySelectorAll('[data-testid=system-notification]')];

/** Expo's web pickers dispatch a click on a file input, which would open the browser's file chooser. */
function setNextPick(file: TestFile | null): void {
  HTMLInputElement.prototype.dispatchEvent = function answerFileChooser() {
    // Removing the override restores the inherited method.
    Reflect.deleteProperty(HTMLInputElement.prototype, 'dispatchEvent');
    const transfer = new DataTransfer();
    if (file) transfer.items.add(new File([file.text], file.name, { type: file.mime }));
    this.files = transfer.files;
    return this.dispatchEvent(new Event(file ? 'change' : 'cancel'));
  };
}

const browserDriver: DeviceDriver = {
  device: browserDevice,
  readFileText,
  setNextPick,
  getSharedFile: async () => ({ name: downloadLink.download, text: await readFileText(downloadLink.href) }),
  async getPrintedDocument() {
    const { title, srcdoc } = document.querySelector('iframe');
    return { title, html: srcdoc };
  },
  listShownNotifications: () =>
    listNotificationButtons().map(({ textContent }) => {
      const [title, body] = textContent.split('\n');
      return { title, body };
    }),
  tapNotification: () => listNotificationButtons()[0].click(),
  listReminders: () => getScheduledReminders().map(({ title, date }) => ({ title, date })),
  isBrightnessMaximized: () => document.documentElement.dataset.brightness === 'maximum',
};

async function resetDevice(): Promise<void> {
  const { brightness, fileStore, notifications } = browserDevice;
  localStorage.clear();
  await brightness.restoreBrightness();
  await fileStore.removeAllFiles();
  await notifications.dismissNotifications();
  await notifications.replaceReminders([]);
}

export async function runCases() {
  const results = [];
  for (const [service, cases] of Object.entries(CASES_BY_SERVICE)) {
    for (const { title, getActual, expected } of cases) {
      const actual = await getActual(browserDriver).catch((error) => `Threw ${error}`);
      results.push({ title: `${service}: ${title}`, actual, expected });
      await resetDevice();
    }
  }
  return results;
}
