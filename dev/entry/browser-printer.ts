import type { Printer } from '@/lib/device';

const FRAME_ID = 'print-frame';

/** A page cannot write a PDF, so this opens the browser's print dialog, which can save one. */
export const browserPrinter: Printer = {
  async sharePdf({ html, title }) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      title,
      srcdoc: html,
      hidden: true,
    });
    const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
    document.body.append(frame);
    await loaded;
    frame.contentWindow?.print();
  },
};
