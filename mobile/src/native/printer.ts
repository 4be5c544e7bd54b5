import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from '@/lib/device';
import { toSafeFileName } from './file-entries';

// The default is US Letter.
const A4_POINTS = { width: 595, height: 842 };

export const nativePrinter: Printer = {
  async sharePdf({ html, title }) {
    // Without `textZoom`, Android's WebView applies the system font scale, which can add a page.
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
    const printedFile = new File(uri);
    // expo-print names the file with a UUID, and the receiving app shows the name.
    const namedFile = new File(printedFile.parentDirectory, toSafeFileName(`${title}.pdf`));
    await printedFile.move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', dialogTitle: title });
  },
};
