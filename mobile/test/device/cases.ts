import { BRIGHTNESS_CASES } from './brightness.cases';
import { FILE_STORE_CASES } from './file-store.cases';
import { NOTIFICATION_CASES } from './notifications.cases';
import { PICKER_CASES } from './pickers.cases';
import { PRINTER_CASES } from './printer.cases';
import { SECRET_STORE_CASES } from './secret-store.cases';

/** `phone.test.ts` runs these against `src/native`, and `test/journeys/device.spec.ts` against `dev/entry`. */
export const CASES_BY_SERVICE = {
  brightness: BRIGHTNESS_CASES,
  'file store': FILE_STORE_CASES,
  notifications: NOTIFICATION_CASES,
  pickers: PICKER_CASES,
  printer: PRINTER_CASES,
  'secret store': SECRET_STORE_CASES,
};
