import type { DeviceCase } from './device-driver';

const DOCUMENT = { title: '과정 수료증 7KQ2-M9XD-41PB', html: '<p>김서연</p>' };

export const PRINTER_CASES: DeviceCase[] = [
  {
    title: 'prints the HTML under its title',
    async getActual({ device: { printer }, getPrintedDocument }) {
      await printer.sharePdf(DOCUMENT);
      return getPrintedDocument();
    },
    expected: DOCUMENT,
  },
  {
    title: 'replaces an earlier document with the same title',
    async getActual({ device: { printer }, getPrintedDocument }) {
      await printer.sharePdf({ ...DOCUMENT, html: '<p>Earlier</p>' });
      await printer.sharePdf(DOCUMENT);
      return getPrintedDocument();
    },
    expected: DOCUMENT,
  },
];
